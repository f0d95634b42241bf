import { metresBetween } from "@payana/common/geo.js";
import { bridgeGap, isGap } from "./gaps.mjs";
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
  const good = [];
  const watcher = (fix, previous) => good.push({ fix, previous });
  const inOrder = fixes.filter(isUsable).sort((a, b) => a.at - b.at || a.lat - b.lat || a.lng - b.lng);
  const meter = inOrder.reduce((next, fix) => stepMeter(next, fix, watcher), emptyMeter());
  let metres = readMeter(meter, watcher);

  const pieces = [];
  for (const { fix, previous } of good) {
    if (router && previous && isGap(previous, fix)) {
      const { extraMetres, path } = await bridgeGap(router, previous, fix);
      metres += extraMetres;
      pieces.push(path);
    }
    pieces.push(fix);
  }
  return {
    metres: Math.round(metres),
    path: thinned(pieces.flat()),
    goodFixes: good.length,
    firstAt: good[0]?.fix.at ?? null,
    lastAt: good.at(-1)?.fix.at ?? null
  };
}
