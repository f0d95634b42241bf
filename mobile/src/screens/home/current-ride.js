import { ridesApi } from "@payana/common/api/rides.js";
import { isUnderWay } from "@payana/common/rides.js";
import { useQuery } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";

const rides = ridesApi(http);
const currentRideQuery = {
  queryKey: ["bookings", "current"],
  queryFn: () => rides.current(),
  meta: { keep: true }
};

/** The ride under way, or one just ended and unpaid. */
export const useCurrentRide = () => useQuery(currentRideQuery).data?.booking;

/** Hands the ride's screen what is known, so that it opens at once, and also without a signal. */
export function openRide(ride) {
  queryClient.setQueryData(["bookings", "ride", ride.id], (known) => known ?? ride);
  router.navigate(`/ride/${ride.id}`);
}

/** Goes from Home to the ride under way when the app opens. A link that opened the app comes first. */
export function useResumeRide() {
  const { data, isFetchedAfterMount, isPaused } = useQuery(currentRideQuery);
  const atHome = usePathname() === "/";
  const decided = useRef(false);
  const known = isFetchedAfterMount || isPaused;
  const ride = data?.booking;

  useEffect(() => {
    if (!known || decided.current) return;
    decided.current = true;
    if (atHome && ride && isUnderWay(ride)) openRide(ride);
  }, [known, atHome, ride]);
}
