// A plan is what a booking form holds. The app, the website and the server check it by these rules.
import { after, DAY } from "./durations.js";
import { limits } from "./limits.js";
import { scheduleProblem } from "./rides.js";

export const emptyPlan = {
  kind: "taxi",
  bookingType: "city",
  pickup: null,
  destination: null,
  stops: [],
  scheduledAt: null,
  rentalPackage: "4h40km",
  tripWay: "oneWay",
  returnAt: null,
  transmission: "manual",
  hours: 2,
  promoCode: null
};

/** Keeps only the fields that the plan's kind of ride takes. */
export function tidyPlan(plan) {
  const { kind, bookingType, pickup, destination, scheduledAt, tripWay, promoCode } = plan;
  const shared = { kind, bookingType, pickup, scheduledAt, promoCode, stops: [] };
  if (kind === "driverHire") {
    return { ...shared, destination, transmission: plan.transmission, hours: plan.hours };
  }
  if (bookingType === "rental") return { ...shared, rentalPackage: plan.rentalPackage, stops: plan.stops };
  if (bookingType === "city") return { ...shared, destination };
  return { ...shared, destination, tripWay, ...(tripWay === "roundTrip" && { returnAt: plan.returnAt }) };
}

export function returnWindow({ scheduledAt }, now) {
  const earliest = new Date(scheduledAt ?? now);
  return { earliest, latest: after(earliest, limits.returnMaxDays * DAY) };
}

function returnProblem(plan, now) {
  if (!plan.returnAt) return "input:returnAt";
  const { earliest, latest } = returnWindow(plan, now);
  if (new Date(plan.returnAt) <= earliest) return "input:returnTooSoon";
  return new Date(plan.returnAt) > latest ? "input:returnTooFar" : null;
}

/** The first thing that stops a plan from being priced, as `{field, key}` with a catalogue key, or null. */
export function planProblem(anyPlan, now) {
  const plan = tidyPlan(anyPlan);
  const problems = {
    pickup: !plan.pickup && "input:pickup",
    destination: "destination" in plan && !plan.destination && "input:destination",
    scheduledAt: plan.scheduledAt
      ? scheduleProblem(plan.scheduledAt, now)
      : plan.kind === "driverHire" && "input:startTime",
    returnAt: plan.tripWay === "roundTrip" && returnProblem(plan, now)
  };
  const field = Object.keys(problems).find((name) => problems[name]);
  return field ? { field, key: problems[field] } : null;
}
