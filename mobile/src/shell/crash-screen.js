import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components";

export function CrashScreen({ retry }) {
  const { t } = useTranslation("app");
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t("crash.title")}
        text={t("crash.text")}
        action={{ label: t("common:retry"), onPress: retry }}
      />
    </Screen>
  );
}
