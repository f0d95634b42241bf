import { ridesApi } from "@payana/common/api/rides.js";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { http } from "@/services/http";
import { firstPageOnly, queryClient } from "@/services/query-client";

const rides = ridesApi(http);

const useList = (tab, options) =>
  usePagedQuery({
    queryKey: ["bookings", "list", tab],
    field: "bookings",
    fetchPage: (cursor) => rides.list(tab, cursor),
    meta: { keep: true },
    ...options
  });

/** The shell calls this too, so that both lists are on the device before the signal goes. */
export const useBookings = (options) => ({
  upcoming: useList("upcoming", options),
  past: useList("past", options)
});

/** A refresh asks again for every loaded page, so those that the rider has left are let go. */
export const forgetLaterPages = () =>
  queryClient.setQueriesData({ queryKey: ["bookings", "list"] }, firstPageOnly);
