import { attachCab } from "./cabs.mjs";
import { reconcileUntilSettled } from "./orders.mjs";
import { allBookings, deleteBookings, hasBookings, listBookings } from "./queries.mjs";
import { addBookingRoutes, addSearchRoutes } from "./routes.mjs";
import { addStaffRoutes } from "./staffRoutes.mjs";
import { bookingView } from "./views.mjs";

export function createFeature(services) {
  const views = (bookings) => bookings.map((booking) => bookingView(services, booking));

  return {
    async routes(api) {
      await addSearchRoutes(api, services);
      addBookingRoutes(api, services);
      addStaffRoutes(api, services);
    },
    listeners: {
      "bookings.listing": async (db, page) => views(await listBookings(db, page)),
      "ride.booked": attachCab,
      "account.inUse": (db, { userId }) => hasBookings(db, userId),
      "account.exporting": async (db, { userId }) => ({
        travelBookings: views(await allBookings(db, userId))
      }),
      // Only our copy goes. What the rider paid for stays valid with the partner.
      "account.erasing": (tx, { userId }) => deleteBookings(tx, userId)
    },
    jobs: { reconcileTravelOrder: { work: ({ id }) => reconcileUntilSettled(services, id) } }
  };
}
