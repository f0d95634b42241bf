import { SECOND } from "@payana/common/durations.js";
import { movedBy } from "@payana/common/geo.js";

const SPIKE_SHARE = 0.02;
const GAP_SHARE = 0.008;

/** Numbers between 0 and 1, the same for the same seed. */
export function seededRandom(seed) {
  let state = (seed * 7_654_321) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function thrown(fix, metres, random) {
  const angle = 2 * Math.PI * random();
  return { ...fix, ...movedBy(fix, { east: metres * Math.cos(angle), north: metres * Math.sin(angle) }) };
}

/** Adds normal noise of `metres` along each axis. */
export const withJitter = (fixes, metres, random) =>
  fixes.map((fix) => thrown(fix, metres * Math.sqrt(-2 * Math.log(random())), random));

/** Throws one fix in fifty between 100 m and 1.5 km away. */
export const withSpikes = (fixes, random) =>
  fixes.map((fix) => (random() < SPIKE_SHARE ? thrown(fix, 100 * 15 ** random(), random) : fix));

/** Now and then loses the signal for half a minute to two minutes. */
export function withGaps(fixes, random) {
  let backAt = 0;
  return fixes.filter((fix, index) => {
    if (fix.at < backAt) return index === fixes.length - 1;
    if (random() < GAP_SHARE) backAt = fix.at + (30 + 90 * random()) * SECOND;
    return true;
  });
}
