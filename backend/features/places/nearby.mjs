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

const degreesOf = (metres, { lat }) => metres / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));

/** The ids of the points in a square that reaches at least `metres` from `at`. */
export function within(index, at, metres) {
  const degrees = degreesOf(metres, at);
  return index?.search(at.lng - degrees, at.lat - degrees, at.lng + degrees, at.lat + degrees) ?? [];
}

/** Up to `most` points within `metres`, as `{id, metres}`, nearest first. `pointOf(id)` gives a position. */
export function nearest(index, pointOf, { at, metres, most }) {
  return (index?.neighbors(at.lng, at.lat, most, degreesOf(metres, at)) ?? [])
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
