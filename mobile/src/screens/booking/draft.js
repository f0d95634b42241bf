import { emptyPlan } from "@payana/common/ridePlan.js";
import { create } from "zustand";
import { onSessionEnd } from "@/state/session";

const blank = {
  ...emptyPlan,
  vehicleClass: null,
  partySize: 1,
  riderCar: "",
  travelBookingId: null,
  pickTime: false
};

/** What the open booking form holds. With no pickup it starts at the device, with no class in the last one. */
export const useDraft = create(() => blank);

export const changeDraft = (changes) => useDraft.setState(changes);

export const startDraft = (plan = {}) =>
  changeDraft(Object.fromEntries(Object.entries(blank).map(([name, usual]) => [name, plan[name] ?? usual])));

onSessionEnd(startDraft);
