import { fitsParty, seatsByClass } from "@payana/common/rides.js";
import { retryQuery } from "@/services/query-client";
import { changeDraft } from "./draft";

const askable = ["pickup", "destination", "scheduledAt", "returnAt"];

/**
 * What stands between a form and Confirm, or null: a `message` for the rider, and the `remedy` that takes
 * Confirm's place if one tap can mend it.
 */
export function findObstacle(t, { plan, problem, estimate, ask }, { vehicleClass } = {}) {
  const askFor = (field) => ({ label: t(`ask.${field}`), onPress: () => ask(field) });
  const change = (label, changes) => ({ label, onPress: () => changeDraft(changes) });

  function remedyFor({ code, fields = {}, details }) {
    if (code === "areaNotServed") return null;
    if (code === "tooFarForCity") return change(t("switchToOutstation"), { bookingType: "outstation" });
    if (code === "tooFewHours") return change(t("hire.extend", details), { hours: details.hours });
    const field = askable.find((name) => name in fields);
    return field ? askFor(field) : { label: t("app:tryAgain"), onPress: () => retryQuery(estimate.refetch) };
  }

  // A field that is still empty is no mistake, so it gets no message.
  if (problem) return { message: plan[problem.field] && t(problem.key), remedy: askFor(problem.field) };
  if (estimate.error) return { message: estimate.error.message, remedy: remedyFor(estimate.error) };
  if (!vehicleClass || fitsParty(vehicleClass, plan.partySize)) return null;
  const seats = seatsByClass[vehicleClass];
  return { message: t("ride:errors.tooFewSeats", { vehicleClass, seats, partySize: plan.partySize }) };
}
