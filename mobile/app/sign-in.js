import { useTranslation } from "react-i18next";
import { Screen } from "@/components";

export default function Route() {
  return <Screen title={useTranslation().t("appName")} />;
}
