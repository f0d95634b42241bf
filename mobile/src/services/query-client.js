import { DAY } from "@payana/common/durations.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { onSessionEnd } from "@/state/session";
import { service } from "./http";
import { showError } from "./toasts";

const MOST_KEPT = 40;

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

/** Android cannot read back more than 2 MB, so only the newest answers are kept, and one page of each. */
function serialize({ clientState, ...stamps }) {
  const queries = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return JSON.stringify({ ...stamps, clientState: { ...clientState, queries: queries.slice(0, MOST_KEPT) } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "payana.cache",
    throttleTime: 250,
    serialize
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
