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
