import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "@/components";
import { useRideAction } from "@/hooks/use-ride";

/** Asks before it calls `action`, whose words lie under the same name in the catalogue. */
function AskingButton({ ride, action, danger, ...button }) {
  const { t } = useTranslation("trip", { keyPrefix: action });
  const [asking, setAsking] = useState(false);
  const call = useRideAction(action, ride, { onSuccess: () => setAsking(false) });

  return (
    <>
      <Button label={t("button")} onPress={() => setAsking(true)} {...button} />
      <ConfirmDialog
        open={asking}
        danger={danger}
        title={t("title")}
        text={t("text")}
        confirmLabel={t("yes")}
        cancelLabel={t("no")}
        busy={call.isPending}
        onConfirm={call.start}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export const CancelRideButton = (props) => <AskingButton action="cancel" danger tone="danger" {...props} />;

export const TripEndedButton = (props) => <AskingButton action="reportEnded" variant="text" {...props} />;
