import { after, before, DAY, MINUTE } from "@payana/common/durations.js";
import { Refusal } from "../../refusal.mjs";
import { findUntimedTrips, insertPace, readSlowdowns, sumUpPaces } from "./queries.mjs";
import { hourOfWeek, slowdownAt } from "./slowdowns.mjs";

const TRIPS_PER_RUN = 100;
const FRESH_FOR = 2 * DAY;
const REMEMBERED_FOR = 8 * 7 * DAY;
const SAME_ROAD_WITHIN = 0.2;
const BELIEVABLE = { least: 0.6, most: 6 };

/** The slowdown at which the route would have taken as long as the trip did, or null if it cannot tell. */
function slowdownShown(driven, route, assumed) {
  const lengthRatio = driven.metres / route.metres;
  const slowdown = (assumed * driven.seconds) / (route.seconds * lengthRatio);
  const isBelievable = slowdown >= BELIEVABLE.least && slowdown <= BELIEVABLE.most;
  return isBelievable && Math.abs(lengthRatio - 1) <= SAME_ROAD_WITHIN ? slowdown : null;
}

/** Times the newest completed trips against their routes, and takes each hour's median afresh. */
export async function learnTraffic({ clock, db, router, zone }) {
  const slowdowns = await readSlowdowns(db);
  const trips = await findUntimedTrips(db, before(clock.now(), FRESH_FOR), TRIPS_PER_RUN);

  for (const { id: rideId, pickup, destination, final, startedAt, endedAt } of trips) {
    // A trip that is shed at a busy moment is taken up by a later run.
    const route = await router.route([pickup, destination], { at: startedAt }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (!route) continue;
    const midway = hourOfWeek(after(startedAt, (endedAt - startedAt) / 2), zone.utcOffsetMinutes());
    const slowdown = slowdownShown(final, route, slowdownAt(slowdowns, midway));
    await insertPace(db, { rideId, hour: Math.floor(midway), slowdown, endedAt });
  }
  await db.transaction((tx) => sumUpPaces(tx, before(clock.now(), REMEMBERED_FOR)), { timeoutMs: MINUTE });
}
