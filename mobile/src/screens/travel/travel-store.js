import { addDays } from "@payana/common/travel.js";
import { router } from "expo-router";
import { create } from "zustand";
import { useServiceTime } from "@/hooks/use-service";
import { onSessionEnd } from "@/state/session";

/** Each mode's search, the result being booked, and what was typed about its travellers. */
export const useTravel = create(() => ({ searches: {}, choice: null, travellers: [] }));

onSessionEnd(() => useTravel.setState(useTravel.getInitialState()));

export const changeSearch = (mode, changes) =>
  useTravel.setState(({ searches }) => ({
    searches: { ...searches, [mode]: { ...searches[mode], ...changes } }
  }));

export function useToday() {
  const time = useServiceTime();
  return time.isoDate(time.now());
}

export function useSearch(mode) {
  const tomorrow = addDays(useToday(), 1);
  const defaults =
    mode === "hotel"
      ? { checkIn: tomorrow, checkOut: addDays(tomorrow, 1), rooms: 1, guests: 2 }
      : { date: tomorrow, passengers: 1 };
  return { mode, ...defaults, ...useTravel(({ searches }) => searches[mode]) };
}

export function checkOut(choice) {
  useTravel.setState({ choice });
  router.push("/travel/checkout");
}
