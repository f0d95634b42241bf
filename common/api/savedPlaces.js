import { withKey } from "./client.js";

/** A `place` is `{lat, lng, label, locality?}`. */
export const savedPlacesApi = (http) => ({
  /**
   * Gives `{saved: [{id, kind, name, place}], recent: [place]}`. Home and Work come first and have no
   * name. Recent destinations are newest first, without those that are saved.
   */
  list: () => http.get("/me/places"),
  /** Takes `{kind, name?, place}`. A new Home or Work replaces the old one. */
  add: (saved, key) => http.post("/me/places", saved, withKey(key)),
  change: (id, { name, place }) => http.patch(`/me/places/${id}`, { name, place }),
  remove: (id) => http.delete(`/me/places/${id}`)
});
