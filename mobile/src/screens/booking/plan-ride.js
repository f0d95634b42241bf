import { router } from "expo-router";
import { startDraft } from "./draft";

/**
 * Opens the right booking form, filled in from any part of a plan: the fields of common/ridePlan.js,
 * `vehicleClass`, `partySize`, `riderCar` and `travelBookingId`. `pickTime` asks for the time at once.
 */
export function planRide(plan = {}) {
  startDraft(plan);
  router.navigate(plan.kind === "driverHire" ? "/driver-hire" : "/taxi");
}
