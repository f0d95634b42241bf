import { formatPoint } from "../geo.js";
import { tidyPlan } from "../ridePlan.js";
import { withKey } from "./client.js";

function estimateQuery(plan) {
  const { pickup, destination, stops, ...rest } = tidyPlan(plan);
  return {
    ...rest,
    pickup: formatPoint(pickup),
    destination: destination && formatPoint(destination),
    stops: stops.map(formatPoint).join(";") || undefined
  };
}

/** The labels that a booking adds to its quote. */
function labelsOf(plan) {
  const { pickup, destination, stops } = tidyPlan(plan);
  return {
    pickupLabel: pickup.label,
    destinationLabel: destination?.label,
    stopLabels: stops.map(({ label }) => label)
  };
}

export const ridesApi = (http) => ({
  fareRules: () => http.get("/fares"),
  estimate: (plan) => http.get("/estimate", { params: estimateQuery(plan) }),
  /** `order` is `{quote, partySize, riderCar?, travelBookingId?}`. */
  book: ({ plan, ...order }, key) => http.post("/bookings", { ...order, ...labelsOf(plan) }, withKey(key)),
  /** Rides and tickets together. `tab` is "upcoming" or "past". */
  list: (tab, cursor) => http.get("/bookings", { params: { tab, cursor } }),
  current: () => http.get("/bookings/current"),
  find: (id) => http.get(`/bookings/${id}`),
  /** A ride's `live` part. When its `version` or `routeVersion` moves on, `find` has news. */
  poll: (id) => http.get(`/bookings/${id}/location`),
  cancel: (id) => http.post(`/bookings/${id}/cancel`),
  reportEnded: (id) => http.post(`/bookings/${id}/ended`),
  choosePayment: (id, method) => http.post(`/bookings/${id}/payment`, { method }),
  rate: (id, rating) => http.post(`/bookings/${id}/rating`, rating)
});
