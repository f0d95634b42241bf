import { supportApi } from "@payana/common/api/support.js";
import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { http } from "@/services/http";
import { queryClient } from "@/services/query-client";

const POLL = limits.pollSeconds * SECOND;
const SLOW_POLL = 30 * SECOND;

export const support = supportApi(http);

const ticketsKey = ["support", "tickets"];
const ticketKey = (id) => ["support", "ticket", id];
const ongoingKey = (type) => ["support", "ongoing", type];

export const useSupportHours = () =>
  useQuery({
    queryKey: ["support", "hours"],
    queryFn: support.hours,
    initialData: () => queryClient.getQueryData(ticketsKey)?.pages[0].hours,
    initialDataUpdatedAt: () => queryClient.getQueryState(ticketsKey)?.dataUpdatedAt,
    staleTime: SLOW_POLL,
    gcTime: 0,
    enabled: useIsFocused(),
    refetchInterval: SLOW_POLL
  });

export const useTickets = () =>
  usePagedQuery({
    queryKey: ticketsKey,
    field: "tickets",
    fetchPage: support.tickets,
    enabled: useIsFocused(),
    refetchInterval: SLOW_POLL
  });

export const useTicket = (id) =>
  useQuery({
    queryKey: ticketKey(id),
    queryFn: () => (id ? support.ticket(id) : null),
    refetchInterval: ({ state }) => state.data?.status === "open" && POLL
  });

const ongoingQuery = (type) => ({
  queryKey: ongoingKey(type),
  queryFn: async () => (await support.ongoing(type)).ticket
});

export const useOpenChat = () => useQuery({ ...ongoingQuery("general"), gcTime: 0 });

export const useOpenEmergency = () =>
  useQuery({
    ...ongoingQuery("emergency"),
    refetchInterval: ({ state }) => Boolean(state.data) && POLL,
    meta: { keep: true }
  }).data;

/** Shows what a call answered at once, without asking for it again. */
export function keepTicket(ticket) {
  queryClient.setQueryData(ticketKey(ticket.id), ticket);
  if (ticket.status === "open") queryClient.setQueryData(ongoingKey(ticket.type), ticket);
  return ticket;
}
