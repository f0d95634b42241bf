import { emptyPlan } from "@payana/common/ridePlan.js";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `leaving` and `returning` are `{day, time}` on the service's wall clock, as the fields hold them. */
const emptyDraft = {
  ...emptyPlan,
  leaving: null,
  returning: { day: "", time: "18:00" },
  vehicleClass: "mini",
  partySize: 1,
  riderCar: "",
  unanswered: null
};

// A phone may reload the tab while its owner looks up the sign-in code.
export const useDraft = create(
  persist(() => emptyDraft, { name: "payana.draft", storage: createJSONStorage(() => sessionStorage) })
);

export const changeDraft = (changes) => useDraft.setState(changes);
export const clearDraft = () => useDraft.setState(emptyDraft);

/** Takes a booking type or "driverHire". */
export const chooseKind = (choice) =>
  changeDraft(
    choice === "driverHire" ? { kind: choice, bookingType: "city" } : { kind: "taxi", bookingType: choice }
  );

/** The same ride again, at a new time and without its promo. */
export function draftFromRide({ promoCode, ...ride }) {
  changeDraft(
    Object.fromEntries(Object.entries(emptyDraft).map(([field, empty]) => [field, ride[field] ?? empty]))
  );
}
