import { before, DAY } from "@payana/common/durations.js";
import { amenities, daysBetween } from "@payana/common/travel.js";
import { createDice } from "./dice.mjs";
import { findPlace } from "./places.mjs";
import { sceneNames } from "./scenes.mjs";

/** In every city, these four misbehave when booked. */
export const quirkyHotels = {
  refuse: "Old Fort Lodge",
  reprice: "Tamarind Suites",
  stall: "Lotus Pond Inn",
  pay: "Peacock Gate"
};

const names = [
  "Neem Court",
  "The Gulmohar",
  "Jacaranda House",
  "Kadamba Residency",
  "Saffron Terrace",
  "Mango Grove Retreat",
  "The Brass Lantern",
  "Champa Courtyard",
  ...Object.values(quirkyHotels)
];

const nightlyRupees = { 2: 1300, 3: 2400, 4: 4200, 5: 8200 };

const roomKinds = [
  { name: "Standard room", factor: 1, perks: [], refundable: false },
  { name: "Deluxe room", factor: 1.25, perks: ["breakfast"], refundable: true },
  { name: "Suite", factor: 1.9, perks: ["breakfast", "lateCheckOut"], refundable: true }
];

export function hotelsFor({ city: cityCode, checkIn, checkOut, rooms }, picturesUrl) {
  const place = findPlace("hotel", cityCode);
  if (!place) return [];
  const startAt = new Date(`${checkIn}T14:00+05:30`);
  const roomNights = rooms * daysBetween(checkIn, checkOut);

  return names.map((name, slot) => {
    const dice = createDice(cityCode, name);
    const quirk = Object.keys(quirkyHotels).find((key) => quirkyHotels[key] === name);
    const stars = quirk ? 4 : 2 + ((slot + 2) % 4);
    const area = dice.pick(place.areas);
    const rupees = (nightlyRupees[stars] * dice.between(85, 125)) / 100;
    const scenes = sceneNames.map((_, index) => sceneNames[(index + slot) % sceneNames.length]);

    return {
      quirk,
      name,
      cityCode,
      city: place.city,
      area,
      address: `${dice.between(2, 140)}, ${area}, ${place.city}`,
      stars,
      rating: dice.between(31 + stars * 2, quirk ? 41 : 39 + stars * 2) / 10,
      reviews: dice.between(60, 2400),
      pictures: scenes.map((scene) => `${picturesUrl}/${scene}/${slot}.png`),
      amenities: amenities.filter((_, index) => index < stars || dice.between(2, 6) < stars),
      startAt,
      endAt: new Date(`${checkOut}T11:00+05:30`),
      options: roomKinds.map(({ factor, ...room }) => ({
        ...room,
        price: Math.round((rupees * factor) / 10) * 1000 * roomNights,
        left: dice.between(rooms, 14),
        freeCancellationUntil: room.refundable ? before(startAt, DAY) : null
      }))
    };
  });
}
