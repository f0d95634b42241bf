import { cancellableStatuses, withDriverStatuses } from "@payana/common/rides.js";
import { tellRider } from "../../realtime.mjs";
import { Refusal } from "../../refusal.mjs";
import { updateRide } from "./queries.mjs";
import { searchFrom, timersOf } from "./schedule.mjs";

const beforeStart = ["assigned", "arriving"];

/** Everything that can happen to a ride. An action without `to` leaves the status as it is. */
export const transitions = {
  accept: { from: ["searching"], to: "assigned" },
  depart: { from: ["assigned"], to: "arriving" },
  arrive: { from: beforeStart, to: "arriving" },
  start: { from: beforeStart, to: "started" },
  complete: { from: ["started"], to: "completed" },
  cancel: { from: cancellableStatuses, to: "cancelled" },
  release: { from: beforeStart, to: "searching" },
  expire: { from: ["searching"], to: "noDriver" },

  warn: { from: ["searching"] },
  remind: { from: beforeStart },
  replaceOtp: { from: beforeStart },
  updateDriver: { from: withDriverStatuses },
  reportEnded: { from: ["started"] },
  choosePayment: { from: ["completed"] },
  confirmPayment: { from: ["completed"] },
  lowerFare: { from: ["completed"] },
  rate: { from: ["completed"] }
};

export const allows = (ride, action) => transitions[action].from.includes(ride.status);

export function checkAllowed(ride, action) {
  if (!allows(ride, action)) throw new Refusal(409, `rides:${ride.status}Ride`);
}

/**
 * The one way in which a locked ride changes. `by` is "rider", "driver", "staff" or "system".
 * Other features follow through `ride.changed`, in the same transaction.
 */
export async function moveRide({ clock, events }, tx, previous, { action, by, changes }) {
  checkAllowed(previous, action);
  const { to } = transitions[action];
  // Only the last of a repeatable action is kept, so that a timeline cannot grow without end.
  const earlier = previous.timeline.filter((entry) => to || entry.action !== action);
  const timeline = [...earlier, { action, by, at: clock.now() }];
  const status = to ?? previous.status;

  const ride = await updateRide(tx, previous.id, {
    ...changes,
    ...(!withDriverStatuses.includes(status) && { otp: null }),
    status,
    version: previous.version + 1,
    timeline: JSON.stringify(timeline),
    timerAt: timersOf({ ...previous, ...changes, status, timeline })[0]?.at ?? null
  });
  await events.emit(tx, "ride.changed", { ride, previous, action, by });
  await tellRider(tx, ride.userId, "bookings", ride.id);
  return ride;
}

/** Searches again with the same quote, leaving this driver out. */
export const releaseDriver = (services, tx, ride, by) =>
  moveRide(services, tx, ride, {
    action: "release",
    by,
    changes: {
      ...searchFrom(ride, services.clock.now()),
      excludedDrivers: [...ride.excludedDrivers, ride.driverId],
      driverId: null,
      driver: null,
      assignedAt: null,
      arrivedAt: null,
      wrongOtps: 0,
      flags: {}
    }
  });
