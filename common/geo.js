import polyline from "@mapbox/polyline";

export const METRES_PER_DEGREE = 111_195;

const RADIAN = Math.PI / 180;
const POLYLINE_PRECISION = 6;

export function metresBetween(a, b) {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIAN) / 2) ** 2 +
    Math.cos(a.lat * RADIAN) * Math.cos(b.lat * RADIAN) * Math.sin(((b.lng - a.lng) * RADIAN) / 2) ** 2;
  return (2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * METRES_PER_DEGREE) / RADIAN;
}

/** Metres east and north of `origin`. True enough across a city. */
export const offsetFrom = (origin, point) => ({
  east: (point.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIAN),
  north: (point.lat - origin.lat) * METRES_PER_DEGREE
});

export const movedBy = (origin, { east = 0, north = 0 }) => ({
  lat: origin.lat + north / METRES_PER_DEGREE,
  lng: origin.lng + east / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIAN))
});

export function headingBetween(from, to) {
  const { east, north } = offsetFrom(from, to);
  return Math.round(Math.atan2(east, north) / RADIAN + 360) % 360;
}

export const formatPoint = ({ lat, lng }) => `${lat},${lng}`;

export const decodePath = (text) =>
  polyline.decode(text, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));

export const encodePath = (points) =>
  polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION
  );

/** How far a point lies from a path, the index of the last corner `passed`, and the share of the path left. */
export function locateOnPath(path, point) {
  const corners = path.map((corner) => offsetFrom(point, corner));
  let nearest = { offMetres: Math.hypot(corners[0].east, corners[0].north), along: 0, passed: 0 };
  let travelled = 0;
  for (let index = 1; index < corners.length; index++) {
    const from = corners[index - 1];
    const east = corners[index].east - from.east;
    const north = corners[index].north - from.north;
    const length = Math.sqrt(east ** 2 + north ** 2);
    const share = Math.min(1, Math.max(0, -(from.east * east + from.north * north) / length ** 2 || 0));
    const offMetres = Math.sqrt((from.east + east * share) ** 2 + (from.north + north * share) ** 2);
    if (offMetres < nearest.offMetres)
      nearest = { offMetres, along: travelled + length * share, passed: index - 1 };
    travelled += length;
  }
  const { along, ...spot } = nearest;
  return { ...spot, shareLeft: travelled ? 1 - along / travelled : 0 };
}
