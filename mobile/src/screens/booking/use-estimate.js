import { ridesApi } from "@payana/common/api/rides.js";
import { decodePath } from "@payana/common/geo.js";
import { planProblem, tidyPlan } from "@payana/common/ridePlan.js";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServiceTime } from "@/hooks/use-service";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";

const rides = ridesApi(http);

const estimateQuery = (plan) => ({
  queryKey: ["estimate", tidyPlan(plan)],
  queryFn: () => rides.estimate(plan),
  // The server knows a repeated Confirm by its quote, so not even reconnecting may replace one.
  staleTime: ({ state }) => (state.data ? "static" : 0),
  // For the same reason a quote must not outlive its form.
  gcTime: 0
});

export const renewEstimate = (plan) => queryClient.fetchQuery({ ...estimateQuery(plan), staleTime: 0 });

/** Prices a plan. Gives the `query`, the `problem` that stops it from being asked, and the `map` to show. */
export function useEstimate(plan) {
  const problem = planProblem(plan, useServiceTime().now());
  const query = useQuery({ ...estimateQuery(plan), enabled: !problem });
  const polyline = query.data?.polyline;
  const route = useMemo(() => (polyline ? decodePath(polyline) : []), [polyline]);
  const { pickup, stops, destination } = tidyPlan(plan);

  return {
    query,
    // A pickup time that was far enough ahead when it was quoted holds for as long as its quote.
    problem: query.data && !query.isError ? null : problem,
    map: { pickup, stops, destination, route, fit: [pickup, ...stops, destination, ...route] }
  };
}
