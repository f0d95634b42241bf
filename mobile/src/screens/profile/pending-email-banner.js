import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components";
import { useUser } from "@/state/session";

export const confirmAddress = (params) => router.navigate({ pathname: "/confirm-address", params });

export function PendingEmailBanner() {
  const { t } = useTranslation("profile");
  const { pendingEmail } = useUser();
  if (!pendingEmail) return null;
  return (
    <Banner
      tone="warning"
      icon={Mail}
      text={t("details.unconfirmed", { pendingEmail })}
      action={{
        label: t("details.confirm"),
        onPress: () => confirmAddress({ kind: "email", value: pendingEmail })
      }}
    />
  );
}
