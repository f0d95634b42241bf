import { SECOND } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";

const TOP_METRES_PER_SECOND = 50;
const HARD_ACCELERATION = 1.5;
const SLACK_METRES = 200;
const SPIKE_NOISES = 8;
const CATCH_UP_SECONDS = 15;

export const secondsApart = (from, to) => (to.at - from.at) / SECOND;

/** A receiver that has lost the sky repeats its last position, and then catches up in one leap. */
export function canReach(from, to) {
  const seconds = secondsApart(from, to) + Math.min(from.frozenSeconds, CATCH_UP_SECONDS);
  return metresBetween(from, to) <= TOP_METRES_PER_SECOND * seconds + SLACK_METRES;
}

export const frozenSeconds = (previous, fix) =>
  previous?.lat === fix.lat && previous.lng === fix.lng
    ? previous.frozenSeconds + secondsApart(previous, fix)
    : 0;

/** Whether `fix` darts away from its neighbours and back more sharply than a car can. */
export function isSpike(before, fix, next, noise) {
  const direct = metresBetween(before, next);
  const detour = metresBetween(before, fix) + metresBetween(fix, next) - direct;
  const drivable = HARD_ACCELERATION * Math.min(secondsApart(before, fix), secondsApart(fix, next)) ** 2;
  return detour > Math.max(direct / 2, drivable, SPIKE_NOISES * noise.atMost);
}

/** The same for a trace's first or last fix, which has its two neighbours on one side. */
export function isEndSpike(end, neighbour, inner, noise) {
  const speed = metresBetween(neighbour, inner) / Math.abs(secondsApart(neighbour, inner));
  const seconds = Math.abs(secondsApart(end, neighbour));
  const drivable = speed * seconds + HARD_ACCELERATION * seconds ** 2;
  return metresBetween(end, neighbour) > drivable + SPIKE_NOISES * noise.atMost;
}
