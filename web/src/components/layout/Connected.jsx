import { serviceApi } from "@payana/common/api/service.js";
import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { useOnline } from "../../hooks/useOnline.js";
import { ServiceContext, withClockGap } from "../../hooks/useService.js";
import { queryClient } from "../../services/queryClient.js";
import { QueryState } from "../ui/QueryState.jsx";
import { ToastHost } from "../ui/Toast.jsx";

/** The root of the site and of the desk: queries, toasts, and the service's clock. */
export function Connected({ http, children }) {
  const online = useOnline();
  const service = useQuery(
    {
      queryKey: ["service"],
      queryFn: () => serviceApi(http).facts().then(withClockGap),
      refetchInterval: online ? false : limits.pollSeconds * SECOND,
      meta: { public: true }
    },
    queryClient
  );

  return (
    <QueryClientProvider client={queryClient}>
      <QueryState query={service}>
        {(facts) => <ServiceContext value={facts}>{children}</ServiceContext>}
      </QueryState>
      <ToastHost />
    </QueryClientProvider>
  );
}
