// A driver on a weak signal sends an action twice. A repeat changes nothing and is no error.
import { limits } from "@payana/common/limits.js";
import { isUnderWay } from "@payana/common/rides.js";
import { found, Refusal } from "../../refusal.mjs";
import { lockDriver } from "../drivers/queries.mjs";
import { recordFixes } from "../tracking/fixes.mjs";
import { trackRideNow } from "../tracking/progress.mjs";
import { faceCheckedSince } from "./assignedDriver.mjs";
import { completeRide, meterRide } from "./completion.mjs";
import { newOtp } from "./otp.mjs";
import { findRide, findRidesOfDriver, lockRide, updateRide } from "./queries.mjs";
import { expectedEnd, opensAt } from "./schedule.mjs";
import { checkAllowed, moveRide, releaseDriver } from "./transitions.mjs";

// Past this a driver is guessing, and each new OTP costs the rider a message.
const MOST_WRONG_OTPS = 5 * limits.otpTries;

export const driversOwn = (ride, driverId) => found(ride?.driverId === driverId && ride);

/** Runs `act` on the driver's locked ride. A Refusal that it gives back is thrown after its work commits. */
async function onOwnRide(services, { rideId, driverId }, act) {
  const outcome = await services.db.transaction(async (tx) => {
    const driver = await lockDriver(tx, driverId);
    const ride = driversOwn(await lockRide(tx, rideId), driverId);
    const move = (action, changes) => moveRide(services, tx, ride, { action, by: "driver", changes });
    return act({ tx, driver, ride, move, now: services.clock.now() });
  });
  if (outcome instanceof Refusal) throw outcome;
  if (outcome.driverId && isUnderWay(outcome)) await trackRideNow(services, rideId);
  return outcome;
}

/** Departing, arriving and starting all mean that the driver has set off, so each has its checks. */
async function settingOffRefusal(services, { tx, driver, ride, now }, action) {
  checkAllowed(ride, action);
  const opening = opensAt(ride, action);
  if (opening > now)
    return new Refusal(409, "rides:tooEarly", { from: services.zone.time().dateTime(opening) });
  if (ride.status !== "assigned") return null;

  if (!(driver.faceVerifiedAt > faceCheckedSince(now))) {
    await releaseDriver(services, tx, ride, "system");
    return new Refusal(403, "rides:faceCheckDue");
  }
  const rides = await findRidesOfDriver(tx, driver.id);
  return rides.some(({ status }) => status !== "assigned") ? new Refusal(409, "rides:onAnotherRide") : null;
}

async function countWrongOtp(services, { tx, ride, move }) {
  const wrongOtps = ride.wrongOtps + 1;
  if (wrongOtps >= MOST_WRONG_OTPS) await releaseDriver(services, tx, ride, "system");
  else if (wrongOtps % limits.otpTries === 0) await move("replaceOtp", { wrongOtps, otp: newOtp(ride.otp) });
  else await updateRide(tx, ride.id, { wrongOtps });
  return new Refusal(422, wrongOtps % limits.otpTries ? "rides:wrongOtp" : "rides:otpReplaced", {
    field: "otp"
  });
}

export const depart = (services, call) =>
  onOwnRide(services, call, async (turn) => {
    if (turn.ride.status === "arriving") return turn.ride;
    return (await settingOffRefusal(services, turn, "depart")) ?? turn.move("depart");
  });

export const arrive = (services, call) =>
  onOwnRide(services, call, async (turn) => {
    if (turn.ride.status === "arriving" && turn.ride.arrivedAt) return turn.ride;
    return (
      (await settingOffRefusal(services, turn, "arrive")) ?? turn.move("arrive", { arrivedAt: turn.now })
    );
  });

export const start = (services, call) =>
  onOwnRide(services, call, async (turn) => {
    const { ride, move, now } = turn;
    if (ride.status === "started" && call.otp === ride.otp) return ride;
    const refusal = await settingOffRefusal(services, turn, "start");
    if (refusal) return refusal;
    if (call.otp !== ride.otp) return countWrongOtp(services, turn);
    return move("start", { startedAt: now, expectedEndAt: expectedEnd(ride, now) });
  });

export async function complete(services, call) {
  const seen = driversOwn(await findRide(services.db, call.rideId), call.driverId);
  if (seen.status === "completed") return seen;
  await recordFixes(services, [{ driverId: call.driverId, points: call.points }]);
  const metered = await meterRide(services, seen, services.clock.now());
  return onOwnRide(services, call, ({ tx, ride }) =>
    ride.status === "completed" ? ride : completeRide(services, tx, ride, { ...metered, by: "driver" })
  );
}

export const dropRide = (services, call) =>
  onOwnRide(services, call, ({ tx, ride }) => releaseDriver(services, tx, ride, "driver"));

export const confirmPayment = (services, call) =>
  onOwnRide(services, call, ({ ride, move, now }) =>
    ride.paidAt ? ride : move("confirmPayment", { paymentMethod: call.method, paidAt: now })
  );
