import { offsetFrom } from "@payana/common/geo.js";

const PHONE_NOISE_METRES = 15;
const DOUBT_FIXES = 10;
const MEMORY_FIXES = 40;
// How far, on average, one metre of noise in three fixes puts the middle one off the line.
const SWERVE_PER_NOISE = 0.98;

/** The receiver's noise along one axis, judged from the fixes themselves: reported accuracy is often absent. */
export const unknownNoise = () => ({ likely: 0, atMost: PHONE_NOISE_METRES, samples: 0 });

function swerveMetres(before, fix, next) {
  const middle = offsetFrom(before, fix);
  const end = offsetFrom(before, next);
  const span = Math.hypot(end.east, end.north);
  return span && Math.abs(middle.east * end.north - middle.north * end.east) / span;
}

export function observeNoise(noise, before, fix, next) {
  // The cap keeps a real corner from passing for noise.
  const sample = Math.min(swerveMetres(before, fix, next) / SWERVE_PER_NOISE, 3 * noise.likely + 5);
  const samples = noise.samples + 1;
  const likely = noise.likely + (sample - noise.likely) / Math.min((samples + 1) / 2, MEMORY_FIXES);
  const doubt = Math.exp(-samples / DOUBT_FIXES);
  return { likely, atMost: Math.max(likely, likely + (PHONE_NOISE_METRES - likely) * doubt), samples };
}
