import { metresBetween } from "@payana/common/geo.js";
import { canReach, frozenSeconds, isEndSpike, isSpike } from "./motion.mjs";
import { observeNoise, unknownNoise } from "./noise.mjs";
import { readOdometer, rollOdometer, startOdometer } from "./odometer.mjs";

const WORST_ACCURACY_METRES = 50;
const STRAYS_TO_BELIEVE = 4;

/**
 * `held` is the newest fix, kept back until the next shows that it is no spike. `trusted` and `earlier`
 * are the two before it. `strays` are fixes that no car could have reached.
 */
export const emptyMeter = () => ({
  bankedMetres: 0,
  odometer: null,
  noise: unknownNoise(),
  earlier: null,
  trusted: null,
  held: null,
  strays: []
});

export const isUsable = (fix) =>
  [fix?.lat, fix?.lng, fix?.at].every(Number.isFinite) &&
  Math.abs(fix.lat) <= 90 &&
  Math.abs(fix.lng) <= 180 &&
  !(fix.accuracy > WORST_ACCURACY_METRES);

function trustHeld(meter, watcher) {
  const { held, noise } = meter;
  const odometer = meter.odometer ? rollOdometer(meter.odometer, held, noise) : startOdometer(held);
  watcher?.(held, meter.trusted);
  return { ...meter, odometer, earlier: meter.trusted, trusted: held, held: null };
}

/** The distance so far. `watcher` is told of the held fix, as in `stepMeter`. */
export function readMeter(meter, watcher) {
  // A lone fix has nothing to vouch for it.
  if (!meter.trusted) return meter.bankedMetres;
  const endsWell = !meter.earlier || !isEndSpike(meter.held, meter.trusted, meter.earlier, meter.noise);
  const { bankedMetres, odometer, trusted, noise } = endsWell ? trustHeld(meter, watcher) : meter;
  return bankedMetres + readOdometer(odometer, trusted, noise);
}

/** When strays agree with each other for long enough, the meter moves to them without billing the jump. */
function noteStray(meter, fix, watcher) {
  const previous = meter.strays.at(-1);
  const strays = previous && canReach(previous, fix) ? [...meter.strays, fix] : [fix];
  if (strays.length < (meter.trusted ? STRAYS_TO_BELIEVE : 2)) return { ...meter, strays };
  const moved = { ...emptyMeter(), bankedMetres: readMeter(meter, watcher) };
  return strays.reduce((next, stray) => stepMeter(next, stray, watcher), moved);
}

/** `watcher(fix, previous)` hears of each fix that comes to be trusted. */
export function stepMeter(meter, given, watcher) {
  const { trusted, held, noise } = meter;
  const stray = meter.strays.at(-1);
  if (!isUsable(given) || given.at <= (stray ?? held)?.at) return meter;

  const fix = { lat: given.lat, lng: given.lng, at: given.at, frozenSeconds: frozenSeconds(held, given) };
  if (!held) return { ...meter, held: fix };
  if (trusted && isSpike(trusted, held, fix, noise)) return { ...meter, held: fix, strays: [] };
  const followsStray = stray && metresBetween(stray, fix) < metresBetween(held, fix) / 2;
  if (followsStray || !canReach(held, fix)) return noteStray(meter, fix, watcher);
  if (trusted && !meter.earlier && isEndSpike(trusted, held, fix, noise)) {
    return stepMeter({ ...meter, odometer: null, trusted: null }, fix, watcher);
  }

  const seen = trusted ? { ...meter, noise: observeNoise(noise, trusted, held, fix) } : meter;
  return { ...trustHeld(seen, watcher), held: fix, strays: [] };
}
