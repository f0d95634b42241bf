// The demo map is laid out with straight lines on a plane, as [east, north] in metres. A gentle ripple
// bends them on the way to the globe, and keeps every junction joined.
import { movedBy, offsetFrom } from "@payana/common/geo.js";

const ORIGIN = { lat: 12.9768, lng: 77.5901 };

const ripple = ([x, y]) => [
  55 * Math.sin(y / 610 + x / 1900) + 17 * Math.sin(y / 170 - x / 390) * Math.sin(x / 830),
  55 * Math.sin(x / 670 - y / 1700) + 17 * Math.sin(x / 160 + y / 410) * Math.sin(y / 770)
];

export function toGlobe([x, y]) {
  const [dx, dy] = ripple([x, y]);
  return movedBy(ORIGIN, { east: x + dx, north: y + dy });
}

/** Undoes `toGlobe`, by closing in on the point that the ripple carries here. */
export function toPlane(position) {
  const { east, north } = offsetFrom(ORIGIN, position);
  let point = [east, north];
  for (let round = 0; round < 6; round++) {
    const [dx, dy] = ripple(point);
    point = [east - dx, north - dy];
  }
  return point;
}

export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const between = (a, b, share) => [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];

export const towards = ([x, y], angle, metres) => [
  x + metres * Math.cos(angle),
  y + metres * Math.sin(angle)
];
