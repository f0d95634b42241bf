import { formatPoint } from "../geo.js";
import { withKey } from "./client.js";

export const travelApi = (http) => ({
  /** Gives `{modes}`: those that have a partner. */
  modes: () => http.get("/travel/modes"),
  /** Gives `{locations: [{code, name, city}]}`: the most used ones while `q` is empty. */
  locations: (mode, q) => http.get("/travel/locations", { params: { mode, q } }),
  /** Gives `{results, partial}`. Each result has `options` (fares or rooms), cheapest first, with a `quote`. */
  search: (search) => http.post("/travel/search", search),
  /** Takes `{quote, travellers}`. Refuses with `priceRose` and `{price, quote}`; booking that quote is consent. */
  book: (order, idempotencyKey) => http.post("/travel/book", order, withKey(idempotencyKey)),
  booking: (id) => http.get(`/travel/bookings/${id}`),
  /** Asks the partner now, as after a payment. */
  refresh: (id) => http.post(`/travel/bookings/${id}/refresh`),
  /** Gives `{refund}`, which `cancel` takes as the least that the rider accepts. */
  cancellation: (id) => http.get(`/travel/bookings/${id}/cancellation`),
  cancel: (id, refund) => http.post(`/travel/bookings/${id}/cancel`, { refund }),
  /** Gives `{destination, scheduledAt, partySize, driveSeconds, reachBy, late}`. A null time means now. */
  planCab: (id, pickup) => http.get(`/travel/bookings/${id}/cab`, { params: { pickup: formatPoint(pickup) } })
});
