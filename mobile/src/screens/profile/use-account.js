import { privacyApi } from "@payana/common/api/privacy.js";
import { useTranslation } from "react-i18next";
import { useParts } from "@/device/parts";
import { useAction } from "@/hooks/use-action";
import { useServiceTime } from "@/hooks/use-service";
import { accounts, http } from "@/services/http";
import { showNotice } from "@/services/toasts";
import { endSession, setUser } from "@/state/session";

const privacy = privacyApi(http);

/** A rider can always leave this phone, even with no signal to tell the backend. */
export const useSignOut = () =>
  useAction({ run: () => accounts.signOut().catch(() => {}), onSuccess: endSession });

export const useSignOutEverywhere = () =>
  useAction({ run: () => accounts.signOut({ everywhere: true }), onSuccess: endSession });

export function useDownloadData() {
  const { share } = useParts();
  return useAction({
    async run() {
      const text = JSON.stringify(await privacy.exportData(), null, 2);
      await share.file({ name: "my-payana-data.json", mimeType: "application/json", text });
    }
  });
}

export function useRequestDeletion({ onError }) {
  const { t } = useTranslation("profile");
  const time = useServiceTime();
  return useAction({
    run: privacy.requestDeletion,
    onError,
    onSuccess({ eraseAt }) {
      endSession();
      showNotice(t("deletion.requested", { day: time.day(eraseAt) }));
    }
  });
}

export const useKeepAccount = () => useAction({ run: privacy.keepAccount, onSuccess: setUser });
