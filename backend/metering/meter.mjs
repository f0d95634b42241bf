import { metresBetween } from "@payana/common/geo.js";
import { bridgeGaps } from "./gaps.mjs";
import { secondsApart } from "./motion.mjs";
import { emptyMeter, isUsable, readMeter, stepMeter } from "./step.mjs";

const PATH_STEP_METRES = 30;

export { emptyMeter };

/** The next meter, as plain JSON. A fix that is no newer than the last is passed over. */
export const feedMeter = (meter, fix) => stepMeter(meter, fix);

export const meteredMetres = (meter) => Math.round(readMeter(meter));

/** The trusted fixes and the roads across their gaps, without points closer than PATH_STEP_METRES. */
function buildPath(steps, bridges) {
  const path = [];
  function addPoint({ lat, lng }, isLast) {
    if (isLast || !path.length || metresBetween(path.at(-1), { lat, lng }) >= PATH_STEP_METRES)
      path.push({ lat, lng });
  }
  steps.forEach(({ fix }, index) => {
    bridges.get(index)?.path.forEach((point) => addPoint(point, false));
    addPoint(fix, index === steps.length - 1);
  });
  return path;
}

const getLongestGapSeconds = (steps) =>
  steps.reduce(
    (longest, { fix }, index) => Math.max(longest, secondsApart(steps[index - 1]?.fix ?? fix, fix)),
    0
  );

/**
 * Meters a whole trip from `pages`, a sync or async iterable of fix arrays in time order.
 * `firstAt` and `lastAt` are null without good fixes.
 */
export async function meterPages(pages, { router } = {}) {
  const trusted = [];
  const watcher = (fix, previous) => trusted.push({ fix, previous });
  let meter = emptyMeter();
  for await (const page of pages) {
    for (const fix of page) meter = stepMeter(meter, fix, watcher);
  }
  const measured = readMeter(meter, watcher);
  const steps = trusted.filter(({ previous }, index) => previous || trusted[index + 1]?.previous);
  const bridges = router ? await bridgeGaps(router, steps, measured) : new Map();

  return {
    metres: Math.round([...bridges.values()].reduce((sum, { extraMetres }) => sum + extraMetres, measured)),
    path: buildPath(steps, bridges),
    goodFixes: steps.length,
    firstAt: steps[0]?.fix.at ?? null,
    lastAt: steps.at(-1)?.fix.at ?? null,
    longestGapSeconds: getLongestGapSeconds(steps)
  };
}

/** `meterPages` for one array of fixes in any order. */
export function meterTrace(fixes, options) {
  const sortedFixes = fixes.filter(isUsable).sort((a, b) => a.at - b.at || a.lat - b.lat || a.lng - b.lng);
  return meterPages([sortedFixes], options);
}
