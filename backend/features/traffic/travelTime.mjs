import { FREE_SPEEDS } from "./roads.mjs";
import { slowdownAt } from "./slowdowns.mjs";

const CITY_REACH_METRES = 5000;
const SUBURB_REACH_METRES = 10_000;
const STEP_METRES = 500;

// How much of the hour's congestion a road gets. Jams gather on a town's main roads.
const AREA_SHARES = { city: 1, suburb: 0.8, country: 0 };
const CLASS_SHARES = {
  motorway: 0.3,
  trunk: 1,
  primary: 1,
  secondary: 0.9,
  tertiary: 0.6,
  street: 0.3,
  lane: 0
};

// Trips begin and end in towns, even where the map shows too few streets to say so.
function areaOf({ area, roadClass }, metresFromEnd) {
  if (roadClass === "motorway") return area;
  if (metresFromEnd < CITY_REACH_METRES) return "city";
  return area === "country" && metresFromEnd < SUBURB_REACH_METRES ? "suburb" : area;
}

/** Seconds to drive `stretches` from an hour of the week. Each meets the traffic of the hour it is reached in. */
export function travelSeconds({ metres, stretches }, startHour, slowdowns) {
  let hours = 0;
  let driven = 0;
  for (const stretch of stretches) {
    for (let left = stretch.metres; left > 0; left -= STEP_METRES) {
      const step = Math.min(left, STEP_METRES);
      const middle = driven + step / 2;
      const area = areaOf(stretch, Math.min(middle, metres - middle));
      const share = AREA_SHARES[area] * CLASS_SHARES[stretch.roadClass];
      const slowdown = 1 + (slowdownAt(slowdowns, startHour + hours) - 1) * share;
      hours += (step / 1000 / FREE_SPEEDS[area][stretch.roadClass]) * slowdown;
      driven += step;
    }
  }
  return Math.round(hours * 3600);
}
