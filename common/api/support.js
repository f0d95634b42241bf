import { withKey } from "./client.js";

/** The change topic is "support". */
export const supportApi = (http) => ({
  /** Needs no sign-in. Gives `{open, from, until, opensAt, holiday}`; `opensAt` is null while open. */
  hours: () => http.get("/support/hours"),
  tickets: (cursor) => http.get("/support/tickets", { params: { cursor } }),
  ticket: (id) => http.get(`/support/tickets/${id}`),
  /** Gives `{ticket}`: the open "emergency" or "general" one, which a new one would join, or null. */
  ongoing: (type) => http.get(`/support/ongoing/${type}`),
  /** `ticket` is `{type, text?, bookingId?, driverId?, position?}`. */
  open: (ticket, key) => http.post("/support/tickets", ticket, withKey(key)),
  reply: (id, text, key) => http.post(`/support/tickets/${id}/replies`, { text }, withKey(key)),
  markRead: (id) => http.post(`/support/tickets/${id}/read`),
  /** Where the rider's phone is, while an emergency is open: `{lat, lng, ageSeconds?}`. */
  reportPosition: (position) => http.post("/support/position", position)
});
