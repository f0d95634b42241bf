import { metresBetween } from "@payana/common/geo.js";
import { bridgeGaps } from "./gaps.mjs";
import { emptyMeter, isUsable, readMeter, stepMeter } from "./step.mjs";

const PATH_STEP_METRES = 30;

export { emptyMeter };

/** The next meter, as plain JSON. A fix that is no newer than the last is passed over. */
export const feedMeter = (meter, fix) => stepMeter(meter, fix);

export const meteredMetres = (meter) => Math.round(readMeter(meter));

function thinned(points) {
  const path = [];
  for (const [index, { lat, lng }] of points.entries()) {
    const isEnd = index === 0 || index === points.length - 1;
    if (isEnd || metresBetween(path.at(-1), { lat, lng }) >= PATH_STEP_METRES) path.push({ lat, lng });
  }
  return path;
}

/** Meters a whole trip, whatever order its fixes came in. `firstAt` and `lastAt` are null without good fixes. */
export async function meterTrace(fixes, { router } = {}) {
  const trusted = [];
  const watcher = (fix, previous) => trusted.push({ fix, previous });
  const inOrder = fixes.filter(isUsable).sort((a, b) => a.at - b.at || a.lat - b.lat || a.lng - b.lng);
  const meter = inOrder.reduce((next, fix) => stepMeter(next, fix, watcher), emptyMeter());
  const measured = readMeter(meter, watcher);

  const steps = trusted.filter(({ previous }, index) => previous || trusted[index + 1]?.previous);
  const bridges = router ? await bridgeGaps(router, steps, measured) : new Map();
  return {
    metres: Math.round([...bridges.values()].reduce((sum, { extraMetres }) => sum + extraMetres, measured)),
    path: thinned(steps.flatMap(({ fix }, index) => [...(bridges.get(index)?.path ?? []), fix])),
    goodFixes: steps.length,
    firstAt: steps[0]?.fix.at ?? null,
    lastAt: steps.at(-1)?.fix.at ?? null
  };
}
