import { found, Refusal } from "../../refusal.mjs";
import { findUser } from "../accounts/queries.mjs";
import { assignDriver } from "../dispatch/assignment.mjs";
import { completeRide, lowerFare, meterRide } from "../rides/completion.mjs";
import { lockRide } from "../rides/queries.mjs";
import { checkAllowed, moveRide, releaseDriver } from "../rides/transitions.mjs";
import { audit } from "../staff/audit.mjs";
import { trackRideNow } from "../tracking/progress.mjs";
import { chooseEnd } from "./ending.mjs";
import { deskRideView } from "./view.mjs";

const by = "staff";

/** Runs `change` on the locked ride, and audits it with the details that it gives. */
const changeRide = (services, { rideId, member }, action, change) =>
  services.db.transaction(async (tx) => {
    const ride = found(await lockRide(tx, rideId));
    if (!ride.userId) throw new Refusal(409, "staff:riderErased");
    await audit(services, tx, member, action, rideId, await change(tx, ride));
  });

export async function assign(services, { rideId, member, driverId }) {
  await services.db.transaction(async (tx) => {
    await assignDriver(services, tx, { rideId, driverId, by });
    await audit(services, tx, member, "ride.assign", rideId);
  });
  await trackRideNow(services, rideId);
}

/** Takes the driver whom staff saw, so that a second press cannot remove the replacement. */
export const replaceDriver = (services, call) =>
  changeRide(services, call, "ride.replaceDriver", async (tx, ride) => {
    checkAllowed(ride, "release");
    if (ride.driverId !== call.driverId) throw new Refusal(409, "staff:driverChanged");
    await releaseDriver(services, tx, ride, by);
  });

export const cancel = (services, call) =>
  changeRide(services, call, "ride.cancel", async (tx, ride) => {
    await moveRide(services, tx, ride, { action: "cancel", by });
    const { id: userId, phone, language } = await findUser(tx, ride.userId);
    const values = { time: services.zone.time(language).dateTime(ride.startAt) };
    await services.outbox.sms(tx, { to: phone, template: "staff:rideCancelled", values, language, userId });
  });

export async function end(services, call) {
  const seen = await deskRideView(services, call.rideId);
  checkAllowed(seen, "complete");
  const metered = await meterRide(services, seen, chooseEnd(services, seen, call));
  await changeRide(services, call, "ride.end", async (tx, ride) => {
    const { finalFare } = await completeRide(services, tx, ride, { ...metered, by });
    return { to: { total: finalFare } };
  });
}

export const lower = (services, call) =>
  changeRide(services, call, "ride.lowerFare", async (tx, ride) => {
    const { finalFare } = await lowerFare(services, tx, ride, call.total);
    return { from: { total: ride.finalFare }, to: { total: finalFare } };
  });
