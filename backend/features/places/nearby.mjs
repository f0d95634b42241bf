import { metresBetween, METRES_PER_DEGREE } from "@payana/common/geo.js";
import Flatbush from "flatbush";

/** A spatial index of the points, or null when there are none. */
export function indexPoints(points) {
  if (!points.length) return null;
  const index = new Flatbush(points.length, 16, Float32Array);
  for (const { lat, lng } of points) index.add(lng, lat);
  index.finish();
  return index;
}

/** Up to `most` points within `metres`, as `{id, metres}`, nearest first. `pointOf(id)` gives a position. */
export function nearest(index, pointOf, { at, metres, most }) {
  const degrees = metres / (METRES_PER_DEGREE * Math.cos((at.lat * Math.PI) / 180));
  return (index?.neighbors(at.lng, at.lat, most, degrees) ?? [])
    .map((id) => ({ id, metres: metresBetween(at, pointOf(id)) }))
    .filter((found) => found.metres <= metres)
    .sort((a, b) => a.metres - b.metres);
}

/** How far from its point people still use a place's name to say where they are. */
export function reachOf(category, fame) {
  if (category === "town") return fame >= 0.95 ? 25_000 : 5000;
  if (category === "locality") return 3600 * fame ** 2;
  return fame >= 0.45 ? (category === "road" ? 1500 : 600) : 0;
}
