import { accountsApi } from "@payana/common/api/accounts.js";
import { createHttp } from "@payana/common/api/client.js";
import { serviceApi } from "@payana/common/api/service.js";
import { onlineManager } from "@tanstack/react-query";
import { endSession, useSession } from "@/state/session";
import { i18n } from "@/text/i18n";

/** Gets its address when the app starts. */
export const http = createHttp({
  i18n,
  getToken: () => useSession.getState().token,
  onSignedOut: endSession,
  onReachable: (reachable) => onlineManager.setOnline(reachable)
});

export const accounts = accountsApi(http);
export const service = serviceApi(http);
