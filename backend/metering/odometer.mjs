import { metresBetween } from "@payana/common/geo.js";
import { secondsApart } from "./motion.mjs";

const LEAST_NOISE_METRES = 4;
const PASSING_SPOT_NOISES = 3;
const PARKED_SPOT_NOISES = 5;
const PARKED_SECONDS = 120;
const SHORTEST_TRIP_METRES = 100;
const WANDER_METRES = 45;
const WANDER_SECONDS = 15;

const pointOf = ({ lat, lng, at }) => ({ lat, lng, at });
const spotAt = (fix) => ({ ...pointOf(fix), fixes: 1 });

function joined(spot, fix) {
  const fixes = spot.fixes + 1;
  return {
    lat: spot.lat + (fix.lat - spot.lat) / fixes,
    lng: spot.lng + (fix.lng - spot.lng) / fixes,
    at: spot.at,
    fixes
  };
}

/** A narrow spot follows a moving car round corners. It widens as the car stands, to hold all its drift. */
function spotRadius(secondsThere, noise) {
  const parked = Math.min(1, secondsThere / PARKED_SECONDS);
  const noises = PASSING_SPOT_NOISES + (PARKED_SPOT_NOISES - PASSING_SPOT_NOISES) * parked;
  return noises * Math.max(LEAST_NOISE_METRES, noise.atMost);
}

/** Sideways noise lengthens every leg, by an amount that is known on average and taken off here. */
function legMetres(from, to, noise) {
  const sideways = noise ** 2 * (1 / from.fixes + 1 / to.fixes);
  return Math.sqrt(Math.max(0, metresBetween(from, to) ** 2 - sideways));
}

/**
 * Averages fixes that lie within the noise of each other into a spot, and measures from spot to spot.
 * `mark` is the last spot passed and `anchor` the last that was clear progress, each with the metres
 * up to it. `spot` is still gathering, and `leaver` is a fix outside it.
 */
export function startOdometer(fix) {
  const mark = { ...spotAt(fix), metres: 0 };
  return { anchor: mark, mark, spot: spotAt(fix), leaver: null, moved: false };
}

/** A car that lingers near its anchor is billed only for the straight line from it. */
function pass({ anchor, mark }, spot, noise) {
  const from = secondsApart(anchor, spot) > WANDER_SECONDS ? anchor : mark;
  const passed = { ...spot, metres: from.metres + legMetres(from, spot, noise.likely) };
  return { anchor: metresBetween(anchor, spot) > WANDER_METRES ? passed : anchor, mark: passed };
}

export function rollOdometer(odometer, fix, noise) {
  const { spot, leaver, moved } = odometer;
  const radius = spotRadius(moved ? secondsApart(spot, fix) : PARKED_SECONDS, noise);
  if (metresBetween(spot, fix) <= radius) return { ...odometer, spot: joined(spot, fix), leaver: null };
  // One fix outside may be drift. The car has left when the next is outside too.
  if (!leaver) return { ...odometer, leaver: pointOf(fix) };

  const passed = moved && pass(odometer, spot, noise);
  const next = { ...odometer, ...passed, spot: spotAt(leaver), leaver: null, moved: true };
  return rollOdometer(next, fix, noise);
}

/** The distance, were the trace to end at `lastFix`. */
export function readOdometer(odometer, lastFix, noise) {
  const { spot, leaver, moved } = odometer;
  if (!moved && (!leaver || metresBetween(spot, leaver) < SHORTEST_TRIP_METRES)) return 0;
  const soFar = moved && leaver ? pass(odometer, spot, noise) : odometer;
  return pass(soFar, spotAt(lastFix), noise).mark.metres;
}
