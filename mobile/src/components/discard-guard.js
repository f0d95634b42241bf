import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./confirm-dialog";

/** Asks before a screen is left, by any way back, `when` it holds something unsaved. */
export function DiscardGuard({ when }) {
  const { t } = useTranslation("app");
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      danger
      open={Boolean(leaving)}
      title={t("discard.title")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
}
