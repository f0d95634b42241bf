import { tidyPlan } from "@payana/common/ridePlan.js";
import { planRide } from "@/screens/booking/plan-ride";

/** Opens the booking form with an earlier ride's places and choices, but none of its times. */
export function planAgain(ride, changes) {
  const { vehicleClass, partySize, riderCar } = ride;
  const fresh = { scheduledAt: null, returnAt: null, promoCode: null };
  planRide({ ...tidyPlan(ride), vehicleClass, partySize, riderCar, ...fresh, ...changes });
}
