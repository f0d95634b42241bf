import { listenForChanges } from "@payana/common/api/changes.js";
import { useEffect } from "react";
import { useParts } from "@/device/parts";
import { useOnline } from "@/hooks/use-online";
import { refreshTopic } from "@/services/query-client";
import { showNotice } from "@/services/toasts";
import { useSession } from "@/state/session";

/** The socket and the Notifier only say that something changed. Screens then ask the API. */
export function useLiveUpdates() {
  const { apiUrl, notifier } = useParts();
  const token = useSession((session) => session.token);
  const online = useOnline();

  useEffect(() => {
    if (!token || !online) return;
    const onChange = ({ topic }) => refreshTopic(topic);
    return listenForChanges({ baseUrl: apiUrl, role: "rider", token, onChange });
  }, [apiUrl, token, online]);

  useEffect(() => {
    if (!notifier) return;
    // SMS and the poll tell the rider the same, so a refusal costs nothing.
    notifier.register().catch(() => {});
    return notifier.onMessage(({ title, body }) => {
      refreshTopic("bookings");
      showNotice(body, { title });
    });
  }, [notifier]);
}
