import { withKey } from "./client.js";

/**
 * For the support and admin roles. The change topics are "emergencies" (with Ride watch), "tickets"
 * and "holidays"; the forms' rules are in ../support.js.
 *
 * A ticket is `{id, reference, type, status, text, bookingId, awaitsStaff, createdAt, closedAt,
 * rider: {name, phone, email}}`. In full it also has `replies: [{id, sender, text, at}]` and the `driver`
 * and `trip` below.
 *
 * - `driver`: null or `{id, name, phone, photoUrl, rating, faceVerifiedAt, vehicle, suspendedByStaff}`
 * - `trip`: null or `{reference, status, kind, pickup, stops, destination, polyline, etaSeconds}`
 * - `position`: null or `{lat, lng, heading, at, ageSeconds, source: "rider" | "driver"}`
 */
export const staffSupportApi = (http) => ({
  /**
   * `{emergencies, next}`: open ones oldest first, closed ones newest first. Each is a full ticket with
   * `{cause, position, contacts: [{name, phone}], contactsTold, waitingSince, escalatedAt, acknowledgedAt,
   * acknowledgedBy}`. A `cause` is "sos" or one of `watchReasons`. Reply to it and close it as a ticket.
   */
  emergencies: ({ status, cursor } = {}) => http.get("/staff/emergencies", { params: { status, cursor } }),
  acknowledge: (id) => http.post(`/staff/emergencies/${id}/acknowledge`),

  /** Unanswered: `{questions: [{id, reason, askedAt, bookingId, rider, driver, trip, position}], next}`. */
  questions: (cursor) => http.get("/staff/ride-watch", { params: { cursor } }),
  /** After phoning the rider. Not `ok` raises an emergency. */
  answerQuestion: (id, ok) => http.post(`/staff/ride-watch/${id}/answer`, { ok }),

  /** For badges: `{waiting: {general: 2, …}}`, the open tickets of each type that await staff. */
  waiting: () => http.get("/staff/tickets/waiting"),
  /** `{tickets, next}`, in the order of `emergencies`. With no `type`, all but emergencies. */
  tickets: ({ type, status, cursor } = {}) =>
    http.get("/staff/tickets", { params: { type, status, cursor } }),
  /** Gives the full ticket, as do `reply` and `close`. */
  ticket: (id) => http.get(`/staff/tickets/${id}`),
  reply: (id, text, key) => http.post(`/staff/tickets/${id}/replies`, { text }, withKey(key)),
  close: (id) => http.post(`/staff/tickets/${id}/close`),

  listSuspendedDrivers: (cursor) => http.get("/staff/drivers/suspended", { params: { cursor } }),
  setSuspension: (driverId, suspended) => http.put(`/staff/drivers/${driverId}/suspension`, { suspended }),

  /** From today on: `{holidays: [{day: "2027-01-26", name}]}`. */
  holidays: () => http.get("/staff/holidays"),
  saveHoliday: ({ day, name }) => http.put(`/staff/holidays/${day}`, { name }),
  removeHoliday: (day) => http.delete(`/staff/holidays/${day}`)
});
