import { withKey } from "./client.js";

/** For the finance and admin roles. The forms' rules are in ../priceInputs.js; the change topic is "prices". */
export const staffPricesApi = (http) => ({
  saveRule: ({ id, bookingType }, amounts) => http.put(`/staff/fare-rules/${bookingType}/${id}`, amounts),

  promos: (cursor) => http.get("/staff/promos", { params: { cursor } }),
  addPromo: (promo, key) => http.post("/staff/promos", promo, withKey(key)),
  savePromo: (id, promo) => http.put(`/staff/promos/${id}`, promo),
  endPromo: (id) => http.post(`/staff/promos/${id}/end`)
});
