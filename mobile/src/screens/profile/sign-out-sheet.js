import { useTranslation } from "react-i18next";
import { Button, Sheet, Text } from "@/components";
import { useSignOut, useSignOutEverywhere } from "./use-account";

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation("profile");
  const here = useSignOut();
  const everywhere = useSignOutEverywhere();

  return (
    <Sheet
      title={t("signOut.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("signOut.here")} busy={here.isPending} onPress={here.start} />
          <Button
            variant="secondary"
            label={t("signOut.everywhere")}
            busy={everywhere.isPending}
            onPress={everywhere.start}
          />
        </>
      }
    >
      <Text tone="soft">{t("signOut.text")}</Text>
    </Sheet>
  );
}
