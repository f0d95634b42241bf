import { before, MINUTE } from "@payana/common/durations.js";
import { decodePath, METRES_PER_DEGREE } from "@payana/common/geo.js";
import { isNight } from "@payana/common/support.js";
import { findFixesSince, findLastFixes, findUnasked, findUnmovedRides } from "./queries.mjs";
import { ask, askDuringTrip, quietSince } from "./questions.mjs";
import { FAR_METRES, isFarFrom, isWatched, RUN, standsTooLong, STILL_METRES, usualStand } from "./signs.mjs";

const LOOK_BACK = usualStand.day.nearAnEnd + 5 * MINUTE;

/** Runs for each batch of moving trips, and costs a query only when one of them is off its route. */
export async function watchRoutes({ clock, jobs }, tx, rides) {
  const strays = rides.filter(
    (ride) => ride.offPlanMetres > FAR_METRES && ride.status === "started" && isWatched(ride)
  );
  if (!strays.length) return;

  const ids = strays.map(({ id }) => id);
  for (const { id } of await findUnasked(tx, ids, "offRoute", quietSince(clock.now()))) {
    const { plannedPolyline, route } = strays[ids.indexOf(id)];
    if (!isFarFrom(decodePath(plannedPolyline ?? route.polyline), await findLastFixes(tx, id, RUN))) continue;
    // Asking locks the ride, which could deadlock with its ending while this batch holds its progress.
    await jobs.add(tx, "askIfOk", { rideId: id, reason: "offRoute" });
  }
}

export async function watchStandstills(services) {
  const { clock, db, zone } = services;
  const now = clock.now();
  const night = isNight(zone.time().time(now));
  const unmoved = await findUnmovedRides(db, {
    then: before(now, usualStand[night ? "night" : "day"].onTheWay),
    degrees: (2 * STILL_METRES) / METRES_PER_DEGREE,
    unaskedSince: quietSince(now)
  });
  for (const ride of unmoved.filter(isWatched)) {
    const fixes = await findFixesSince(db, ride.id, before(now, LOOK_BACK));
    if (standsTooLong(ride, fixes, { night }))
      await askDuringTrip(services, { rideId: ride.id, reason: "standingStill" });
  }
}

export async function watchEnding(services, tx, { ride, action, by }) {
  if (action !== "complete" || by !== "driver" || !isWatched(ride)) return;
  if (isFarFrom([ride.destination], await findLastFixes(tx, ride.id, RUN)))
    await ask(services, tx, ride, "endedFar");
}
