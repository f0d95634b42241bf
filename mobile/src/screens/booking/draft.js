import { emptyPlan } from "@payana/common/ridePlan.js";
import { fitsParty } from "@payana/common/rides.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd } from "@/state/session";

export const DEFAULT_CLASS = "mini";

const blank = {
  ...emptyPlan,
  vehicleClass: DEFAULT_CLASS,
  partySize: 1,
  riderCar: "",
  travelBookingId: null,
  pickTime: false
};

/** The choices of the last bookings that the next form starts with. */
const habits = create(
  persist(() => ({}), { name: "payana.habits", storage: createJSONStorage(() => AsyncStorage) })
);

/** A pickup chosen on Home in place of the device's own. It lasts for one booking. */
export const useHomePickup = create(() => ({ pickup: null }));
export const setHomePickup = (pickup) => useHomePickup.setState({ pickup });

/** What the open booking form holds. */
export const useDraft = create(() => blank);
export const changeDraft = (changes) => useDraft.setState(changes);

export function startDraft(plan = {}) {
  const defaults = Object.entries({ ...blank, ...habits.getState() });
  changeDraft(Object.fromEntries(defaults.map(([name, usual]) => [name, plan[name] ?? usual])));
}

export function noteBooked({ kind, vehicleClass, partySize, transmission, riderCar }) {
  if (kind === "driverHire") habits.setState({ transmission, riderCar: riderCar ?? "" });
  // A class that a large party required is not a preference, and would raise the next ride's fare.
  else if (fitsParty(DEFAULT_CLASS, partySize)) habits.setState({ vehicleClass });
  setHomePickup(null);
}

onSessionEnd(() => {
  habits.setState({}, true);
  setHomePickup(null);
  startDraft();
});
