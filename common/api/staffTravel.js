export const staffTravelApi = (http) => ({
  /**
   * Gives `{orders, next}`, longest wait first. An order has `id` (which the partner knows it by), `mode`,
   * `title`, `partnerName`, `reference`, `price`, `startAt`, `status`, `waitingFor` (confirmation, payment,
   * cancellation or null), `waitingSince`, `answeredAt` and `rider: {id, name, phone}`.
   */
  stuckOrders: (cursor) => http.get("/staff/travel/orders", { params: { cursor } }),
  /** Asks the partner now and gives the order, or refuses with `partnerSilent`. */
  reconcile: (id) => http.post(`/staff/travel/orders/${id}/reconcile`)
});
