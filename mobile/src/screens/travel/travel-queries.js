import { travelApi } from "@payana/common/api/travel.js";
import { MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { travelSearchInput } from "@payana/common/travelInputs.js";
import { useQuery } from "@tanstack/react-query";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";

export const travel = travelApi(http);

/** Checks a search as the server will, with its places cut down to their codes. */
export const checkSearch = ({ from, to, city, ...search }) =>
  travelSearchInput.safeParse({ ...search, from: from?.code, to: to?.code, city: city?.code });

export function useResults(search) {
  const { data: request, success } = checkSearch(search);
  return useQuery({
    queryKey: ["travelResults", request],
    queryFn: () => travel.search(request),
    enabled: success,
    staleTime: 5 * MINUTE,
    gcTime: 10 * MINUTE
  });
}

const bookingKey = (id) => ["bookings", "travel", id];

/** Lets a booking's screen open at once, even offline, from what a list or an action already knows. */
export const rememberBooking = (booking) =>
  queryClient.setQueryData(bookingKey(booking.id), (known) => ({ ...known, ...booking }));

export const useTravelBooking = (id) =>
  useQuery({
    queryKey: bookingKey(id),
    queryFn: ({ queryKey }) =>
      queryClient.getQueryData(queryKey)?.waitingFor ? travel.refresh(id) : travel.booking(id),
    refetchInterval: ({ state }) => Boolean(state.data?.waitingFor) && limits.pollSeconds * SECOND,
    meta: { keep: true }
  });
