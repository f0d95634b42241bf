import { after, HOUR, SECOND } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";
import { limits } from "@payana/common/limits.js";
import { planProblem, tidyPlan } from "@payana/common/ridePlan.js";
import { rentalPackages } from "@payana/common/rides.js";
import { InvalidInput, Refusal } from "../../refusal.mjs";

const SAME_PLACE_METRES = 30;
const SECONDS_PER_HOUR = HOUR / SECOND;

const leavesCity = ({ metres }) => metres > limits.cityKm * 1000;

/** What only the route can show to be wrong with a plan. */
function routeRefusal(plan, route, now) {
  const refuse = (code, details) => new Refusal(422, `fares:${code}`, details);
  const hours = Math.ceil(route.seconds / SECONDS_PER_HOUR);

  if (plan.kind === "driverHire")
    return plan.hours < hours && refuse("tooFewHours", { field: "hours", hours });
  if (plan.destination && metresBetween(plan.pickup, plan.destination) < SAME_PLACE_METRES) {
    return refuse("samePlace", { field: "destination" });
  }
  if (plan.bookingType === "city" && leavesCity(route))
    return refuse("tooFarForCity", { field: "destination" });
  if (plan.stops.some((stop) => leavesCity({ metres: metresBetween(plan.pickup, stop) }))) {
    return refuse("stopTooFar", { field: "stops" });
  }
  const arrival = after(plan.scheduledAt ?? now, route.seconds * SECOND);
  return plan.returnAt <= arrival && refuse("returnBeforeArrival", { field: "returnAt", hours });
}

/** Checks and routes a plan. Gives the `trip`, what it is expected to use, and the way there. */
export async function planTrip({ clock, router }, anyPlan) {
  const now = clock.now();
  const problem = planProblem(anyPlan, now);
  if (problem) throw new InvalidInput(problem.field, problem.key);

  const { promoCode, ...plan } = tidyPlan(anyPlan);
  const { pickup, stops, destination = pickup, scheduledAt = now } = plan;
  // A rental without stops is routed to its own pickup, which shows whether that is on the map.
  const route = await router.route([pickup, ...(stops.length ? stops : [destination])], { at: scheduledAt });
  const refusal = routeRefusal(plan, route, now);
  if (refusal) throw refusal;

  if (plan.kind === "driverHire") plan.bookingType = leavesCity(route) ? "outstation" : "city";
  const ways = plan.tripWay === "roundTrip" ? 2 : 1;
  const drivingSeconds = route.seconds * ways;
  const bookedHours = plan.hours ?? rentalPackages[plan.rentalPackage]?.hours;
  return {
    trip: { ...plan, drivingSeconds },
    usage: {
      metres: route.metres * ways,
      seconds: bookedHours ? bookedHours * SECONDS_PER_HOUR : drivingSeconds
    },
    polyline: route.polyline
  };
}
