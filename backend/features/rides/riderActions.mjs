import { before, HOUR } from "@payana/common/durations.js";
import { isUnderWay } from "@payana/common/rides.js";
import { found } from "../../refusal.mjs";
import { findOpenRides, findRideInFull, findUnpaidRide, lockRide } from "./queries.mjs";
import { moveRide } from "./transitions.mjs";

const PAYING_TIME = HOUR;

export const ridersOwn = (ride, userId) => found(ride?.userId === userId && ride);

/** Takes an action on the rider's own ride, unless it `isDone` already. */
const act = (services, { rideId, userId }, { action, changes, isDone }) =>
  services.db.transaction(async (tx) => {
    const ride = ridersOwn(await lockRide(tx, rideId), userId);
    if (!isDone?.(ride)) await moveRide(services, tx, ride, { action, by: "rider", changes });
    return findRideInFull(tx, rideId);
  });

export const cancel = (services, call) =>
  act(services, call, { action: "cancel", isDone: ({ status }) => status === "cancelled" });

export const reportEnded = (services, call) =>
  act(services, call, {
    action: "reportEnded",
    changes: { reportedEndedAt: services.clock.now() },
    isDone: ({ reportedEndedAt, endedAt }) => reportedEndedAt ?? endedAt
  });

export const choosePayment = (services, call) =>
  act(services, call, {
    action: "choosePayment",
    changes: { paymentMethod: call.method },
    isDone: ({ paidAt }) => paidAt
  });

export const rate = (services, { stars, comment = null, ...call }) =>
  act(services, call, { action: "rate", changes: { rating: { stars, comment } } });

/** The ride that a reopened app returns to: one under way, or one just ended and not yet paid. */
export async function findCurrentRide({ clock, db }, userId) {
  const ride =
    (await findOpenRides(db, userId)).find(isUnderWay) ??
    (await findUnpaidRide(db, userId, before(clock.now(), PAYING_TIME)));
  return ride && findRideInFull(db, ride.id);
}
