import { metresBetween } from "@payana/common/geo.js";

const MOST_RECENT = 6;
const SAME_SPOT_METRES = 50;
// Two gates of one mall share a name. So do two branches of one shop, but across town.
const SAME_NAME_METRES = 500;

const samePlace = (a, b) => metresBetween(a, b) < (a.label === b.label ? SAME_NAME_METRES : SAME_SPOT_METRES);

/** The newest destinations, each once, without those that the rider has saved. */
export function pickRecent(destinations, savedPlaces) {
  const offered = [...savedPlaces];
  for (const destination of destinations) {
    if (!offered.some((place) => samePlace(place, destination))) offered.push(destination);
  }
  return offered.slice(savedPlaces.length, savedPlaces.length + MOST_RECENT);
}
