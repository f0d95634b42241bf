import { SECOND } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";

const TOP_METRES_PER_SECOND = 50;
const HARD_ACCELERATION = 1.5;
const SLACK_METRES = 100;

export const secondsApart = (from, to) => (to.at - from.at) / SECOND;

export const canReach = (from, to) =>
  metresBetween(from, to) <= TOP_METRES_PER_SECOND * secondsApart(from, to) + SLACK_METRES;

/** Whether `fix` darts away from its neighbours and back more sharply than a car can. */
export function isSpike(before, fix, next, noise) {
  const direct = metresBetween(before, next);
  const detour = metresBetween(before, fix) + metresBetween(fix, next) - direct;
  const drivable = HARD_ACCELERATION * secondsApart(before, fix) * secondsApart(fix, next);
  return detour > Math.max(direct / 2, drivable, 10 * noise.atMost);
}
