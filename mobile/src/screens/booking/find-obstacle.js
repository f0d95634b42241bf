import { fitsParty, seatsByClass, vehicleClasses } from "@payana/common/rides.js";
import { retryQuery } from "@/services/query-client";
import { changeDraft } from "./draft";

const askable = ["pickup", "destination", "scheduledAt", "returnAt"];

/**
 * What stands between a form and Confirm, or null: a `message` for the rider, with a `remedy` that takes
 * Confirm's place or an `offer` that stands beside the message. Both are a button's props.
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
  const roomy = vehicleClasses.find((name) => fitsParty(name, plan.partySize));
  return {
    message: t("ride:errors.tooFewSeats", { vehicleClass, seats, partySize: plan.partySize }),
    offer: change(t("switchClass", { name: t(`ride:vehicleClass.${roomy}`) }), { vehicleClass: roomy })
  };
}
