import { DAY } from "@payana/common/durations.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { onSessionEnd } from "@/state/session";
import { service } from "./http";
import { showError } from "./toasts";

const MAX_PERSISTED_QUERIES = 40;

/** Queries wait while the app is offline, so a rider's Retry first looks for the backend. */
export const retryQuery = (refetch) => service.facts().then(() => refetch(), showError);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, { queryKey }) {
      if (error.code !== "slow") return;
      showError(error, { retry: () => retryQuery(() => queryClient.refetchQueries({ queryKey })) });
    }
  }),
  defaultOptions: {
    queries: { retry: false, gcTime: DAY },
    // A booking must fail in front of the rider, not wait and go out by itself later.
    mutations: { networkMode: "always" }
  }
});

export const firstPageOnly = (data) =>
  data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

const isMounted = ({ queryHash }) => queryClient.getQueryCache().get(queryHash)?.getObserversCount() > 0;

/**
 * Android cannot read a stored value over 2 MB, so the query count is capped. Mounted queries, such as the
 * trusted contacts that an offline SOS needs, have priority over more recently updated ones.
 */
export function serializeCache({ clientState, ...metadata }) {
  const newestFirst = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const mounted = newestFirst.filter(isMounted);
  const unmounted = newestFirst.filter((query) => !isMounted(query));
  const queries = [...mounted, ...unmounted].slice(0, MAX_PERSISTED_QUERIES);
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "payana.cache",
    throttleTime: 250,
    serialize: serializeCache
  }),
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    serializeData: firstPageOnly,
    // A failed refresh leaves the last answer in place, and that is just when it is needed.
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keep) && state.data !== undefined
  }
};

export const refreshTopic = (topic) => queryClient.invalidateQueries({ queryKey: [topic] });

onSessionEnd(() => {
  queryClient.clear();
  persistOptions.persister.removeClient();
});
