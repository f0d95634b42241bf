import { metresBetween } from "@payana/common/geo.js";

const SMALLEST_SPOT_METRES = 20;
const SPOT_METRES_PER_NOISE = 5;

const pointOf = ({ lat, lng }) => ({ lat, lng });
const spotAt = (fix) => ({ ...pointOf(fix), fixes: 1 });

function joined(spot, fix) {
  const fixes = spot.fixes + 1;
  return {
    lat: spot.lat + (fix.lat - spot.lat) / fixes,
    lng: spot.lng + (fix.lng - spot.lng) / fixes,
    fixes
  };
}

/** Sideways noise lengthens every leg, by an amount that is known on average and taken off here. */
function legMetres(from, to, noise) {
  const sideways = noise ** 2 * (1 / from.fixes + 1 / to.fixes);
  return Math.sqrt(Math.max(0, metresBetween(from, to) ** 2 - sideways));
}

/**
 * Averages fixes that lie within the noise of each other into a spot, and measures from spot to
 * spot. `metres` reach as far as `mark`; `spot` is still gathering; `leaver` is a fix outside it.
 */
export const startOdometer = (fix) => ({
  metres: 0,
  mark: spotAt(fix),
  spot: spotAt(fix),
  leaver: null,
  moved: false
});

export function rollOdometer(odometer, fix, noise) {
  const { metres, mark, spot, leaver, moved } = odometer;
  const radius = Math.max(SMALLEST_SPOT_METRES, SPOT_METRES_PER_NOISE * noise.atMost);
  if (metresBetween(spot, fix) <= radius) return { ...odometer, spot: joined(spot, fix), leaver: null };
  // One fix outside may be drift. The car has left when the next is outside too.
  if (!leaver) return { ...odometer, leaver: pointOf(fix) };

  const passed = moved && { metres: metres + legMetres(mark, spot, noise.likely), mark: spot };
  return rollOdometer(
    { ...odometer, ...passed, spot: spotAt(leaver), leaver: null, moved: true },
    fix,
    noise
  );
}

/** The distance and the rest of the path, were the trace to end at `lastFix`. */
export function readOdometer({ metres, mark, spot, leaver, moved }, lastFix, noise) {
  if (!moved && (!leaver || metresBetween(spot, leaver) < 100)) return { metres: 0, rest: [] };
  const rest = [...(moved && leaver ? [spot] : []), spotAt(lastFix)];
  const legs = rest.map((to, index) => legMetres(rest[index - 1] ?? mark, to, noise.likely));
  return { metres: legs.reduce((sum, leg) => sum + leg, metres), rest };
}
