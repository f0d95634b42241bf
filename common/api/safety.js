import { withKey } from "./client.js";

/** The change topics are "safety" and, for the driver's chat, "messages". */
export const safetyApi = (http) => ({
  contacts: () => http.get("/me/contacts"),
  addContact: (contact, key) => http.post("/me/contacts", contact, withKey(key)),
  removeContact: (id) => http.delete(`/me/contacts/${id}`),

  /** Gives `{token, url}`, the same until sharing is stopped. */
  share: (rideId) => http.post(`/bookings/${rideId}/share`),
  /** Gives `{link}`, which is null unless the trip is shared. */
  sharedLink: (rideId) => http.get(`/bookings/${rideId}/share`),
  stopSharing: (rideId) => http.delete(`/bookings/${rideId}/share`),

  messages: (rideId) => http.get(`/bookings/${rideId}/messages`),
  sendMessage: (rideId, text, key) => http.post(`/bookings/${rideId}/messages`, { text }, withKey(key)),
  markRead: (rideId, upTo) => http.post(`/bookings/${rideId}/messages/read`, { upTo }),

  /** Gives `{question}`: Ride watch's unanswered "Are you OK?", or null. */
  question: () => http.get("/me/ride-watch"),
  answer: (questionId, ok) => http.post(`/me/ride-watch/${questionId}/answer`, { ok }),

  /** Gives `{shareAtNight, checkInAtNight, checkIns}`, as do the three calls after it. */
  homeSafe: () => http.get("/me/home-safe"),
  setHomeSafe: (settings) => http.patch("/me/home-safe", settings),
  /** Asks for a check-in on this trip, or for more time on one that is nearly due. */
  expectCheckIn: (rideId) => http.put(`/bookings/${rideId}/check-in`),
  checkIn: (rideId) => http.post(`/bookings/${rideId}/check-in`)
});
