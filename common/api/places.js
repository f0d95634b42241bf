import { formatPoint } from "../geo.js";

export const placesApi = (http) => ({
  /** Gives `{places: [{label, locality, category, lat, lng}]}`. A locality may be null. */
  search: (q, near) => http.get("/places", { params: { q, near: near ? formatPoint(near) : undefined } }),
  /** Gives `{label, locality, lat, lng}`, or refuses with `areaNotServed` off the map. */
  reverse: (point) => http.get("/places/reverse", { params: { at: formatPoint(point) } }),
  /** Gives the service's city: `{name, centre: {lat, lng}, bounds: {south, west, north, east}}`. */
  area: () => http.get("/map")
});
