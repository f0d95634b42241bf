import { SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { useEffect, useState } from "react";
import { apiUrl } from "../../services/apiUrl.js";

// This page makes one call, and axios with TanStack Query would make it a third heavier.
async function fetchShared(token) {
  const response = await fetch(`${apiUrl}/shared/${token}`, {
    signal: AbortSignal.timeout(limits.slowCallSeconds * SECOND)
  }).catch(() => null);
  if ([400, 404].includes(response?.status)) return { ended: true, unknown: true };
  return response?.ok ? response.json().catch(() => null) : null;
}

/** Polls until the trip ends. The last answer stays while the page is `offline`. */
export function useSharedTrip(token) {
  const [state, setState] = useState({});

  useEffect(() => {
    let left = false;
    let timer;
    async function poll() {
      const shared = await fetchShared(token);
      if (left) return;
      setState((last) => (shared ? { shared, receivedAt: Date.now() } : { ...last, offline: true }));
      if (!shared?.ended) timer = setTimeout(poll, limits.pollSeconds * SECOND);
    }
    poll();
    return () => {
      left = true;
      clearTimeout(timer);
    };
  }, [token]);

  return state;
}
