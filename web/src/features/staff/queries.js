// Each query key starts with the socket topic that invalidates it.
// Polling covers a disconnected socket and results that depend on the current time.
import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { queryClient } from "../../services/queryClient.js";
import { payouts, rides, support, travel } from "./api.js";

const POLL_INTERVAL_MS = 15 * SECOND;
const LIVE_POLL_INTERVAL_MS = limits.pollSeconds * SECOND;

export const createPolledQuery = (queryKey, fetchData) => ({
  queryKey,
  queryFn: () => fetchData(),
  refetchInterval: POLL_INTERVAL_MS
});

export const createLiveQuery = (queryKey, fetchData) => ({
  ...createPolledQuery(queryKey, fetchData),
  refetchInterval: LIVE_POLL_INTERVAL_MS
});

/** Options for `useInfiniteQuery`. Its data is the first page plus `rows`, every page's `listKey` array joined. */
export const createPagedQuery = (queryKey, listKey, fetchPage) => ({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: undefined,
  getNextPageParam: ({ next }) => next,
  select: ({ pages }) => ({ ...pages[0], rows: pages.flatMap((page) => page[listKey]) }),
  refetchInterval: POLL_INTERVAL_MS
});

/** Invalidates the queries of `topic`, or all queries when it is omitted. */
export const invalidateQueries = (topic) => queryClient.invalidateQueries(topic && { queryKey: [topic] });

/** Fetches every page, because the newest emergency is on the last one and must trigger the alarm. */
async function fetchOpenEmergencies(cursor) {
  const { emergencies, next } = await support.emergencies({ cursor });
  return next ? [...emergencies, ...(await fetchOpenEmergencies(next))] : emergencies;
}

/** The work queues. Each is shared by its page and its count in the sidebar. */
export const queueQueries = {
  emergencies: {
    ...createLiveQuery(["emergencies", "open"], fetchOpenEmergencies),
    refetchIntervalInBackground: true
  },
  questions: {
    ...createPagedQuery(["emergencies", "questions"], "questions", support.questions),
    refetchIntervalInBackground: true
  },
  tickets: createPolledQuery(["tickets", "waiting"], support.waiting),
  unassigned: createPagedQuery(["rides", "unassigned"], "rides", rides.unassigned),
  stuck: createPagedQuery(["rides", "stuck"], "rides", rides.stuck),
  orders: createPagedQuery(["travel"], "orders", travel.stuckOrders),
  bankAccounts: createPagedQuery(["payouts", "bankAccounts"], "bankAccounts", payouts.bankAccounts),
  batches: createPagedQuery(["payouts", "batches"], "batches", payouts.batches)
};
