import { decodePath, headingBetween, metresBetween } from "@payana/common/geo.js";
import { secondsApart } from "./motion.mjs";

const GAP_SECONDS = 45;
const GAP_METRES = 250;
const MOST_GAPS = 100;
const SURE_STRAIGHT_METRES = 2000;
const SAME_HEADING_DEGREES = 8;
const HEADING_METRES = 5;
const USUAL_DETOUR = 1.5;
const LONGEST_DETOUR = 2.5;
const PACE_MARGIN = 1.2;
const FAST_METRES_PER_SECOND = 33;
const OFF_ROAD_METRES = 80;

/** Whether the car was pointing straight across the gap on both sides of it. */
function wentStraight(before, from, to, after) {
  const across = headingBetween(from, to);
  const isAlong = ([a, b]) =>
    metresBetween(a, b) > HEADING_METRES &&
    Math.abs(((headingBetween(a, b) - across + 540) % 360) - 180) <= SAME_HEADING_DEGREES;
  const sides = [before && [before, from], after && [to, after]].filter(Boolean);
  return sides.length > 0 && sides.every(isAlong);
}

function longestGaps(steps) {
  const gaps = [];
  steps.forEach(({ previous: from, fix: to }, index) => {
    if (!from || secondsApart(from, to) <= GAP_SECONDS) return;
    const straight = metresBetween(from, to);
    const isPlain =
      straight < SURE_STRAIGHT_METRES &&
      wentStraight(steps[index - 1]?.previous, from, to, steps[index + 1]?.fix);
    if (straight > GAP_METRES && !isPlain) gaps.push({ index, from, to, straight });
  });
  return gaps.sort((a, b) => b.straight - a.straight).slice(0, MOST_GAPS);
}

/** A road that winds more than usual is believed only if the trip's own pace would have covered it. */
function longestBelievable({ from, to, straight }, pace) {
  const seconds = secondsApart(from, to);
  const winding = Math.min(LONGEST_DETOUR * straight, PACE_MARGIN * pace * seconds);
  return Math.min(Math.max(USUAL_DETOUR * straight, winding), FAST_METRES_PER_SECOND * seconds);
}

async function bridge(router, { from, to, straight }, longest) {
  // A trip must be billable off the map too, and there the straight line stands.
  const route = await router.route([from, to], { at: new Date(from.at), live: true }).catch(() => null);
  if (!route || route.metres > longest || route.metres < straight + 1) return null;
  const path = decodePath(route.polyline);
  const offRoad = Math.max(metresBetween(from, path[0]), metresBetween(to, path.at(-1)));
  return offRoad > OFF_ROAD_METRES ? null : { extraMetres: route.metres - straight, path };
}

/** What a believable road adds to the straight line across each gap, by the index of the step that ends it. */
export async function bridgeGaps(router, steps, tripMetres) {
  const bridges = new Map();
  for (const gap of longestGaps(steps)) {
    const pace = tripMetres / secondsApart(steps[0].fix, steps.at(-1).fix);
    const road = await bridge(router, gap, longestBelievable(gap, pace));
    if (road) bridges.set(gap.index, road);
  }
  return bridges;
}
