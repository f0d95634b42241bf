import { ridesApi } from "@payana/common/api/rides.js";
import { hashKey } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useAction } from "@/hooks/use-action";
import { seedRideCache } from "@/hooks/use-ride";
import { http } from "@/services/http";
import { hideToast, showError } from "@/services/toasts";
import { noteBooked } from "./draft";
import { renewEstimate } from "./use-estimate";

const rides = ridesApi(http);
const termsOf = ({ total, rates }) => hashKey([total, rates]);

/** Leaves the form behind, so that Back from the ride leads to Home. */
export function leaveForRide(id) {
  router.dismissTo("/");
  router.push(`/ride/${id}`);
}

function book({ plan, option }, key) {
  const { partySize, riderCar, travelBookingId } = plan;
  return rides.book({ plan, quote: option.quote, partySize, riderCar, travelBookingId }, key);
}

/**
 * Books with `confirm({plan, option})`. If the fare had to be quoted anew and changed, `repriced` is
 * `{quote, was}`. If another ride is in the way, `clash` is `{message, bookingId}`.
 */
export function useConfirm() {
  const [repriced, setRepriced] = useState(null);
  const [clash, setClash] = useState(null);

  async function requote({ plan, option: old }, { code }) {
    const { options } = await renewEstimate(plan);
    const option = options.find(({ vehicleClass }) => vehicleClass === old.vehicleClass);
    const agreed = code === "quoteExpired" && option && termsOf(option) === termsOf(old);
    if (agreed) action.start({ plan, option });
    else setRepriced({ quote: option?.quote, was: old.total });
  }

  const action = useAction({
    run: book,
    refresh: ["bookings", "savedPlaces"],
    onSuccess(ride) {
      hideToast();
      noteBooked(ride);
      seedRideCache(ride);
      leaveForRide(ride.id);
    },
    onError(error, order) {
      if (error.code === "phoneNeeded") router.navigate("/confirm-address?kind=phone&reason=ride");
      else if (error.code === "alreadyRiding") setClash({ message: error.message, ...error.details });
      else if (/^(quote|promo)/.test(error.code)) requote(order, error).catch(showError);
      else return false;
      return true;
    }
  });

  return {
    confirm: action.start,
    confirming: action.isPending,
    repriced,
    clash,
    closeClash: () => setClash(null)
  };
}
