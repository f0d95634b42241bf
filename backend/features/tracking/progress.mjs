// Routes, ETAs and the running meter are worked out here in batches, so that neither a poll nor a
// location write has to.
import { before, SECOND } from "@payana/common/durations.js";
import { isUnderWay } from "@payana/common/rides.js";
import { emptyMeter, feedMeter, meteredMetres } from "../../metering/meter.mjs";
import { tellRider } from "../../realtime.mjs";
import { Refusal } from "../../refusal.mjs";
import { guide } from "./guidance.mjs";
import {
  claimMovedRides,
  deleteProgress,
  insertProgress,
  listMovedRideIds,
  saveProgress
} from "./queries.mjs";

const BATCH_SIZE = 100;
// The ETA is shown in minutes, so it need not follow every fix. The marker does not depend on this.
const TRACKING_INTERVAL = 15 * SECOND;

const legOf = (ride) =>
  ride.driverId && isUnderWay(ride) && (ride.status === "started" ? "trip" : "approach");

export async function followLegs(tx, { ride, previous }) {
  if (legOf(ride) === legOf(previous)) return;
  if (legOf(previous)) await deleteProgress(tx, ride.id);
  if (legOf(ride)) await insertProgress(tx, ride);
}

async function workOut({ clock, log, router }, ride) {
  // One driver off the map must not hold up the rest of the batch.
  const findRoute = (points) =>
    router.route(points, { live: true }).catch((err) => {
      if (!(err instanceof Refusal)) log.warn({ err }, "routing a live ride failed");
    });
  const meter = ride.fixes.reduce((next, fix) => feedMeter(next, fix), ride.meter ?? emptyMeter());
  return {
    id: ride.id,
    leg: ride.leg,
    fixAt: ride.fixAt,
    meter,
    metres: meteredMetres(meter),
    meteredUntil: ride.fixes.length ? new Date(ride.fixes.at(-1).at) : ride.meteredUntil,
    ...(await guide(ride, { now: clock.now(), findRoute }))
  };
}

async function trackBatch(services, rideIds) {
  const rides = await claimMovedRides(services.db, rideIds);
  if (!rides.length) return;
  const figures = await Promise.all(rides.map((ride) => workOut(services, ride)));

  await services.db.transaction(async (tx) => {
    const saved = new Set((await saveProgress(tx, figures)).map(({ id }) => id));
    const tracked = [];
    for (const [index, ride] of rides.entries()) {
      if (!saved.has(ride.id)) continue;
      if (figures[index].routeVersion !== ride.routeVersion)
        await tellRider(tx, ride.userId, "bookings", ride.id);
      tracked.push({ ...ride, ...figures[index] });
    }
    await services.events.emit(tx, "rides.tracked", { rides: tracked });
  });
}

export async function trackMovedRides(services) {
  const rideIds = await listMovedRideIds(services.db, before(services.clock.now(), TRACKING_INTERVAL));
  while (rideIds.length) await trackBatch(services, rideIds.splice(0, BATCH_SIZE));
}

/** Gives a new leg its route without waiting for the next batch, which still serves if this fails. */
export const trackRideNow = (services, rideId) =>
  trackBatch(services, [rideId]).catch((err) => services.log.warn({ err }, "tracking a ride failed"));
