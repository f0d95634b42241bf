import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

export function ConfirmDialog({
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  children,
  ...sheet
}) {
  const { t } = useTranslation("app");
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant={danger ? "danger" : "main"} label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel ?? t("notNow")} onPress={sheet.onClose} />
        </>
      }
    >
      {Boolean(text) && <Text tone="soft">{text}</Text>}
      {children}
    </Sheet>
  );
}
