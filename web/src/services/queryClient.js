import { QueryClient } from "@tanstack/react-query";

// Calls are tried even when offline: a failure says what to do, and a success shows that we are back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" }
  }
});
