import { openStatuses, withDriverStatuses } from "@payana/common/rides.js";
import { liveView } from "../tracking/liveView.mjs";
import { isFareDue, paymentView } from "./paymentQr.mjs";

/** Adds `shareToken` to a row of `listRides` or `findRideInFull`. The token expires when the ride ends. */
export function addShareToken({ secrets }, ride) {
  const isShared = ride.sealedShareToken && openStatuses.includes(ride.status);
  return { ...ride, shareToken: isShared ? secrets.unseal(ride.sealedShareToken) : null };
}

const buildDriverView = (ride) => ({
  ...ride.driver,
  id: ride.driverId,
  vehicleId: ride.driver.vehicle?.id ?? null,
  phone: withDriverStatuses.includes(ride.status) ? ride.driver.phone : null,
  // A UPI payload often contains the driver's phone number.
  paymentQrPayload: isFareDue(ride) ? ride.driver.paymentQrPayload : null
});

/** A row of `findRideInFull` as the `booking` schema takes it. */
export const bookingView = (services, ride) => ({
  ...addShareToken(services, ride),
  ...paymentView(services, ride),
  driver: ride.driver && buildDriverView(ride),
  vehicle: ride.driver?.vehicle ?? null,
  rating: ride.rating && { ...ride.rating, bookingId: ride.id },
  polyline: ride.polyline ?? null,
  live: liveView(ride, services.clock.now())
});
