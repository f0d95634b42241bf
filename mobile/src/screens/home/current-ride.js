import { ridesApi } from "@payana/common/api/rides.js";
import { DAY, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { isUnderWay } from "@payana/common/rides.js";
import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { seedRideCache } from "@/hooks/use-ride";
import { useServiceTime } from "@/hooks/use-service";
import { useBookings } from "@/screens/bookings/use-bookings";
import { http } from "@/services/http";

const rides = ridesApi(http);
const currentRideQuery = {
  queryKey: ["bookings", "current"],
  queryFn: () => rides.current(),
  meta: { keep: true }
};

/** The active ride, or a recently completed unpaid one. It is polled in case the socket is blocked. */
export function useCurrentRide() {
  const isFocused = useIsFocused();
  const { data } = useQuery({
    ...currentRideQuery,
    refetchOnMount: false,
    refetchInterval: ({ state }) => (isFocused && state.data?.booking ? limits.pollSeconds * SECOND : false)
  });
  return data?.booking;
}

/** The earliest scheduled ride that starts within a day, from the list that the shell already loads. */
export function useNextScheduledRide() {
  const now = useServiceTime().now();
  const { items } = useBookings({ refetchOnMount: false }).upcoming;
  return items.find(({ scheduledAt }) => scheduledAt && new Date(scheduledAt) - now < DAY);
}

export function openRide(ride) {
  seedRideCache(ride);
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
