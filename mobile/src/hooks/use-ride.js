import { ridesApi } from "@payana/common/api/rides.js";
import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { agedFix, hasNews, isWorthPolling } from "@payana/common/liveRide.js";
import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { http } from "@/services/http";
import { queryClient, refreshTopic } from "@/services/query-client";
import { useAction } from "./use-action";

const POLL = limits.pollSeconds * SECOND;
const rides = ridesApi(http);

const rideKey = (id) => ["bookings", "ride", id];
// Outside the bookings topic: a booking brings its live part along, so one request refreshes both.
const liveKey = (id) => ["live", id];

function keepLive(ride) {
  queryClient.setQueryData(liveKey(ride.id), ride.live);
  return ride;
}

async function poll(id) {
  const live = await rides.poll(id);
  const ride = queryClient.getQueryData(rideKey(id));
  if (ride && hasNews(live, ride) && !queryClient.isFetching({ queryKey: rideKey(id) }))
    refreshTopic("bookings");
  return live;
}

const liveQuery = ({ id, live }) => ({
  queryKey: liveKey(id),
  queryFn: () => poll(id),
  initialData: live,
  initialDataUpdatedAt: () => queryClient.getQueryState(rideKey(id))?.dataUpdatedAt,
  refetchOnMount: false,
  meta: { keep: true }
});

export const useRide = (id, options) =>
  useQuery({
    queryKey: rideKey(id),
    queryFn: () => rides.find(id).then(keepLive),
    meta: { keep: true },
    ...options
  });

/** A ride as the device last saw it, if it has. */
export const keptRide = (id) => queryClient.getQueryData(rideKey(id));

/** Caches a ride from another response, so that its screen opens without waiting and also offline. */
export const seedRideCache = (ride) => queryClient.setQueryData(rideKey(ride.id), (cached) => cached ?? ride);

/** Polls while the ride can change. It never redraws its caller: only those that `useLive` are redrawn. */
export const usePolling = (ride) =>
  void useQuery({
    ...liveQuery(ride),
    refetchInterval: isWorthPolling(ride) && POLL,
    notifyOnChangeProps: []
  });

/** The part of the last poll that `select` picks. */
export const useLive = (ride, select) => useQuery({ ...liveQuery(ride), select }).data;

function eachSecond(tick) {
  const timer = setInterval(tick, SECOND);
  return () => clearInterval(timer);
}

/** The driver's last known position, which turns `stale` by itself when no newer one comes. */
export function useDriverFix(ride) {
  const { data, dataUpdatedAt } = useQuery(liveQuery(ride));
  const fixNow = () => agedFix(data.location, Date.now() - dataUpdatedAt);
  useSyncExternalStore(eachSecond, () => fixNow()?.stale);
  return fixNow();
}

/** One of `ridesApi`'s calls that answer with the booking. A refusal means that the ride has moved on. */
export const useRideAction = (name, { id }, { onSuccess } = {}) =>
  useAction({
    run: (input) => rides[name](id, input),
    refresh: ["bookings"],
    onSuccess(ride) {
      queryClient.setQueryData(rideKey(id), keepLive(ride));
      onSuccess?.();
    },
    onError: () => void refreshTopic("bookings")
  });
