import { withDriverStatuses } from "@payana/common/rides.js";
import { liveView } from "../tracking/liveView.mjs";
import { paymentView } from "./paymentQr.mjs";

/** A row of `findRideInFull` as the `booking` schema takes it. */
export const bookingView = (services, ride) => ({
  ...ride,
  ...paymentView(services, ride),
  driver: ride.driver && {
    ...ride.driver,
    phone: withDriverStatuses.includes(ride.status) ? ride.driver.phone : null
  },
  vehicle: ride.driver?.vehicle ?? null,
  polyline: ride.polyline ?? null,
  live: liveView(ride, services.clock.now())
});
