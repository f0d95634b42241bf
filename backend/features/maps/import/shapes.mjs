// A shape is `{type, tags, coords, holes?}`, of type point, line or area. To keep a large map small in
// memory, `coords` and each hole are flat lists: lng, lat, lng, lat…
import { metresBetween } from "@payana/common/geo.js";

export function pointsOf(coords) {
  const points = [];
  for (let at = 0; at < coords.length; at += 2) points.push({ lat: coords[at + 1], lng: coords[at] });
  return points;
}

export function boundsOf(shapes) {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const { coords } of shapes) {
    for (let at = 0; at < coords.length; at += 2) {
      west = Math.min(west, coords[at]);
      east = Math.max(east, coords[at]);
      south = Math.min(south, coords[at + 1]);
      north = Math.max(north, coords[at + 1]);
    }
  }
  return { south, west, north, east };
}

export const middleOf = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2
});

export const metresAcross = ({ south, west, north, east }) =>
  metresBetween({ lat: south, lng: west }, { lat: north, lng: east });

/** The line's own points, with more between them wherever they are over `metres` apart. */
export function pointsAlong(points, metres) {
  return points.flatMap((to, index) => {
    if (index === 0) return to;
    const from = points[index - 1];
    const steps = Math.ceil(metresBetween(from, to) / metres);
    return Array.from({ length: steps }, (_, step) => ({
      lat: to.lat - ((to.lat - from.lat) * (steps - step - 1)) / steps,
      lng: to.lng - ((to.lng - from.lng) * (steps - step - 1)) / steps
    }));
  });
}

/** Joins lists of node ids end to end into closed rings. What does not close is dropped. */
export function joinRings(pieces) {
  const loose = new Set(pieces);
  const byEnd = new Map();
  for (const piece of pieces) {
    for (const end of [piece[0], piece.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), piece]);
  }
  const rings = [];
  for (const first of loose) {
    const ring = [first[0]];
    let piece = first;
    while (piece) {
      loose.delete(piece);
      ring.push(...(piece[0] === ring.at(-1) ? piece : piece.toReversed()).slice(1));
      piece = ring[0] !== ring.at(-1) && byEnd.get(ring.at(-1)).find((next) => loose.has(next));
    }
    if (ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}
