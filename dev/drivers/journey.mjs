import { MINUTE, SECOND, secondsBetween } from "@payana/common/durations.js";
import { decodePath, movedBy } from "@payana/common/geo.js";
import { waypointsOf } from "@payana/common/rides.js";
import { along } from "./along.mjs";

const APPROACH_METRES = 400;
const APPROACH_SECONDS = 30;
const FIX_EVERY = { driving: 3 * SECOND, parked: MINUTE };

/** The fixes of legs driven one after another. A leg with a single point is a wait. */
function fixesOf(legs, setOff) {
  const fixes = [];
  let legStart = setOff.getTime();
  for (const { path, seconds } of legs) {
    const position = along(path);
    const ms = Math.max(0, seconds) * SECOND;
    const steps = Math.ceil(ms / FIX_EVERY[path.length > 1 ? "driving" : "parked"]) || 1;
    for (let step = 0; step <= steps; step++) {
      fixes.push({ ...position(step / steps), at: new Date(legStart + (ms * step) / steps) });
    }
    legStart += ms;
  }
  return fixes;
}

async function legBetween(router, from, to) {
  const { polyline, seconds } = await router.route([from, to], { live: true });
  return { path: decodePath(polyline), seconds };
}

/** The shortest drive to `place` from `metres` away, so that one direction off the map does not matter. */
async function legTowards(router, place, metres) {
  const starts = [{ east: metres }, { north: metres }, { east: -metres }, { north: -metres }];
  const tries = await Promise.allSettled(
    starts.map((start) => legBetween(router, movedBy(place, start), place))
  );
  const legs = tries.map(({ value }) => value).filter((leg) => leg?.seconds > 0);
  return legs.sort((a, b) => a.seconds - b.seconds)[0] ?? { path: [place], seconds: 0 };
}

export async function approachFixes({ clock, router }, { pickup }) {
  const { path } = await legTowards(router, pickup, APPROACH_METRES);
  return fixesOf([{ path, seconds: APPROACH_SECONDS }], clock.now());
}

/** The whole trip at its true pace, with the wait that a round trip or a booking by the hour has. */
export async function tripFixes({ router }, ride) {
  const { pickup, startedAt, returnAt, estimate, hours, rentalPackage } = ride;
  const places = [pickup, ...waypointsOf(ride)];
  if (places.length === 1) places.push((await legTowards(router, pickup, 3000)).path[0], pickup);
  const legs = await Promise.all(
    places.slice(1).map((place, index) => legBetween(router, places[index], place))
  );

  const waitAfterFirstLeg = (seconds) => legs.splice(1, 0, { path: legs[0].path.slice(-1), seconds });
  if (returnAt) waitAfterFirstLeg(secondsBetween(startedAt, returnAt) - legs[0].seconds);
  if (hours || rentalPackage)
    waitAfterFirstLeg(legs.reduce((left, { seconds }) => left - seconds, estimate.seconds));
  return fixesOf(legs, startedAt);
}
