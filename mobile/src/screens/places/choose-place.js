import { router } from "expo-router";

let asked = null;

/** Opens place search. Gives `{label, locality, lat, lng}`, or null if the rider goes back. */
export function choosePlace({ title }) {
  // A double tap must not stack two searches.
  if (asked) return Promise.resolve(null);
  return new Promise((resolve) => {
    const question = {
      title,
      answer(place) {
        if (asked === question) asked = null;
        resolve(place && { label: place.label, locality: place.locality, lat: place.lat, lng: place.lng });
      }
    };
    asked = question;
    router.push("/place");
  });
}

/** What place search was opened for: `{title, answer(place)}`, or null if a link opened it. */
export const openQuestion = () => asked;
