import { DAY } from "./durations.js";

export const journeyModes = ["flight", "bus", "train"];
export const travelModes = [...journeyModes, "hotel"];

export const liveTravelStatuses = ["pending", "confirmed"];
export const travelStatuses = [...liveTravelStatuses, "cancelled", "failed"];

export const genders = ["female", "male", "other"];

/** What a hotel has. */
export const amenities = [
  "wifi",
  "airConditioning",
  "restaurant",
  "parking",
  "pool",
  "gym",
  "spa",
  "stepFree"
];

/** What a fare or a room includes. */
export const perks = ["checkedBag", "meal", "seatChoice", "bedding", "charging", "breakfast", "lateCheckOut"];

/** Calendar days between two dates such as `2027-01-10`. */
export const daysBetween = (from, to) => (new Date(to) - new Date(from)) / DAY;

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** `Monsoon Air 214` or `Neem Court, Delhi`, from a result or a booking's summary. */
export const travelTitle = ({ name, city, operator, number }) =>
  operator ? [operator, number].filter(Boolean).join(" ") : `${name}, ${city}`;
