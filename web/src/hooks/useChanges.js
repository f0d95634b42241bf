import { useEffect, useEffectEvent } from "react";
import { apiUrl } from "../services/apiUrl.js";

/** Calls `onChange({topic, id})` while a session is open. Socket.IO loads only then. */
export function useChanges({ role, useToken }, onChange) {
  const token = useToken();
  const report = useEffectEvent(onChange);

  useEffect(() => {
    if (!token) return;
    let left = false;
    let stop;
    import("@payana/common/api/changes.js").then(
      ({ listenForChanges }) => {
        if (!left)
          stop = listenForChanges({ baseUrl: apiUrl, role, token, onChange: (change) => report(change) });
      },
      // Polling is enough without it.
      () => {}
    );
    return () => {
      left = true;
      stop?.();
    };
  }, [role, token]);
}
