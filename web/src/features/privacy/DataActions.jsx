import { useMutation } from "@tanstack/react-query";
import { Download } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui/Button.jsx";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog.jsx";
import { showToast } from "../../components/ui/Toast.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import { privacy, rider } from "../../services/rider.js";
import { saveFile } from "../../services/saveFile.js";
import { askForAccount, forgetRider } from "../account/useAccount.js";

export function DataActions() {
  const { t } = useTranslation("privacy");
  const clock = useServiceTime();
  const signedIn = Boolean(rider.useToken());
  const [asking, setAsking] = useState(false);
  const download = useMutation({
    mutationFn: privacy.exportData,
    onSuccess: (data) => saveFile("payana-data.json", JSON.stringify(data, null, 2), "application/json"),
    onError: ({ message }) => showToast(message, "danger")
  });

  async function leave() {
    const { eraseAt } = await privacy.requestDeletion();
    forgetRider();
    showToast(t("deleting.done", { day: clock.day(eraseAt) }));
  }

  if (!signedIn)
    return (
      <Button variant="secondary" onClick={() => askForAccount()}>
        {t("signIn")}
      </Button>
    );
  return (
    <div className="stack tight">
      <Button variant="secondary" icon={Download} busy={download.isPending} onClick={() => download.mutate()}>
        {t("download")}
      </Button>
      <Button variant="secondary" tone="danger" onClick={() => setAsking(true)}>
        {t("deleting.action")}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t("deleting.question")}
          confirmLabel={t("deleting.confirm")}
          keepLabel={t("site:account.keep.action")}
          onConfirm={leave}
          onClose={() => setAsking(false)}
        >
          {t("deleting.warning")}
        </ConfirmDialog>
      )}
    </div>
  );
}
