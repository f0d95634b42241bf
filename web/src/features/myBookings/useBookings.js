import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { hasNews, isWorthPolling } from "@payana/common/liveRide.js";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAgedFix } from "../../hooks/useAgedFix.js";
import { useChanges } from "../../hooks/useChanges.js";
import { queryClient } from "../../services/queryClient.js";
import { rider, rides } from "../../services/rider.js";

export const refreshBookings = () => queryClient.invalidateQueries({ queryKey: ["bookings"] });

export function useBookingList(tab) {
  useChanges(rider, refreshBookings);
  return useInfiniteQuery({
    queryKey: ["bookings", "list", tab],
    queryFn: ({ pageParam }) => rides.list(tab, pageParam),
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ bookings }) => bookings)
  });
}

export function useRide(id) {
  useChanges(rider, refreshBookings);
  return useQuery({ queryKey: ["bookings", "ride", id], queryFn: () => rides.find(id) });
}

/** Polls the small part of a ride that moves, and fetches the rest again only when it has changed. */
export function useLive(ride) {
  const { data: live = ride.live, dataUpdatedAt } = useQuery({
    queryKey: ["bookings", "live", ride.id],
    queryFn: () => rides.poll(ride.id),
    refetchInterval: isWorthPolling(ride) && limits.pollSeconds * SECOND
  });

  const behind = hasNews(live, ride);
  useEffect(() => {
    if (behind)
      queryClient.invalidateQueries({ queryKey: ["bookings", "ride", ride.id] }, { cancelRefetch: false });
  }, [behind, ride.id, dataUpdatedAt]);

  return { ...live, location: useAgedFix(dataUpdatedAt ? live.location : null, dataUpdatedAt) };
}
