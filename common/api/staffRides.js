/** For the support and admin roles. The change topic is "rides". */
export const staffRidesApi = (http) => ({
  /** `{bookings, next}`: rides and travel by phone, email or reference. With no text, the newest rides. */
  search: (text, cursor) => http.post("/staff/bookings/search", { text, cursor }),
  unassigned: (cursor) => http.get("/staff/rides/unassigned", { params: { cursor } }),
  stuck: (cursor) => http.get("/staff/rides/stuck", { params: { cursor } }),
  candidates: (id) => http.get(`/staff/rides/${id}/drivers`),

  /** Gives the ride in full with the `actions` that it allows, as do the calls below. */
  ride: (id) => http.get(`/staff/rides/${id}`),
  assign: (id, driverId) => http.post(`/staff/rides/${id}/assign`, { driverId }),
  replaceDriver: (id, driverId) => http.post(`/staff/rides/${id}/replace-driver`, { driverId }),
  cancel: (id) => http.post(`/staff/rides/${id}/cancel`),
  end: (id, endedAt) => http.post(`/staff/rides/${id}/end`, { endedAt }),
  lowerFare: (id, total) => http.post(`/staff/rides/${id}/lower-fare`, { total })
});
