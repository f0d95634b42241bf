import { isDeepStrictEqual } from "node:util";
import { before, DAY } from "@payana/common/durations.js";
import { lockRidesOfDriver } from "./queries.mjs";
import { allows, moveRide, releaseDriver } from "./transitions.mjs";

export const faceCheckedSince = (now) => before(now, DAY);

/** What a ride keeps of its driver. A hired driver drives the rider's car, so has no vehicle. */
export const driverOnRide = (
  { name, phone, photoUrl, rating, faceVerifiedAt, paymentQrPayload, vehicle },
  ride
) => ({
  name,
  phone,
  photoUrl,
  rating,
  faceVerifiedAt: faceVerifiedAt?.toISOString() ?? null,
  paymentQrPayload,
  vehicle: ride.kind === "taxi" ? vehicle : null
});

const stillServes = (driver, ride) =>
  !driver.suspended &&
  !driver.suspendedByStaff &&
  driver.serves.includes(ride.vehicleClass ?? ride.transmission);

/** Keeps a driver's rides true to their record. */
export async function followDriver(services, tx, { driver }) {
  for (const ride of await lockRidesOfDriver(tx, driver.id)) {
    const changes = { driver: driverOnRide(driver, ride) };
    if (!stillServes(driver, ride)) {
      if (allows(ride, "release")) await releaseDriver(services, tx, ride, "system");
    } else if (!isDeepStrictEqual(changes.driver, ride.driver)) {
      await moveRide(services, tx, ride, { action: "updateDriver", by: "system", changes });
    }
  }
}
