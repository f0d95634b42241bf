import { router } from "expo-router";

let asked = null;

/**
 * Opens place search. Gives `{label, locality, lat, lng}`, or null if the rider goes back. Results are
 * ranked from `near`, or else from the device, and the pin starts on `current`.
 */
export function choosePlace({ title, near, current }) {
  // A double tap must not stack two searches.
  if (asked) return Promise.resolve(null);
  return new Promise((resolve) => {
    const question = {
      title,
      near,
      current,
      answer(place) {
        if (asked === question) asked = null;
        resolve(place && { label: place.label, locality: place.locality, lat: place.lat, lng: place.lng });
      }
    };
    asked = question;
    router.push("/place");
  });
}

/** What place search was opened for, with its `answer(place)`. Null if a link opened it. */
export const openQuestion = () => asked;
