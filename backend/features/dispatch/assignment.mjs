import { withDriverStatuses } from "@payana/common/rides.js";
import { found, Refusal } from "../../refusal.mjs";
import { lockDriver } from "../drivers/queries.mjs";
import { driverOnRide } from "../rides/assignedDriver.mjs";
import { newOtp } from "../rides/otp.mjs";
import { lockRide } from "../rides/queries.mjs";
import { allows, moveRide } from "../rides/transitions.mjs";
import { trackRideNow } from "../tracking/progress.mjs";
import { findStanding } from "./queries.mjs";

/** The first eligible driver wins. Staff may also assign one who is off duty or far away. */
export async function assignDriver(services, tx, { rideId, driverId, by }) {
  const driver = found(await lockDriver(tx, driverId));
  const ride = found(await lockRide(tx, rideId));
  const now = services.clock.now();
  if (ride.driverId === driverId && withDriverStatuses.includes(ride.status)) return ride;
  if (!allows(ride, "accept") || ride.searchUntil <= now) throw new Refusal(409, "dispatch:offerGone");

  const { eligible, near } = await findStanding(tx, { rideId, driverId }, now);
  if (!eligible) throw new Refusal(403, "dispatch:notEligible");
  if (!near && by === "driver") throw new Refusal(403, "dispatch:notNear");
  const changes = { driverId, driver: driverOnRide(driver, ride), otp: newOtp(), assignedAt: now };
  return moveRide(services, tx, ride, { action: "accept", by, changes });
}

export async function acceptOffer(services, { rideId, driverId }) {
  const ride = await services.db.transaction((tx) =>
    assignDriver(services, tx, { rideId, driverId, by: "driver" })
  );
  await trackRideNow(services, rideId);
  return ride;
}
