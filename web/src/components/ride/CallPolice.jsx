import { EMERGENCY_NUMBER } from "@payana/common/emergencyNumber.js";
import { Phone } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button.jsx";

export function CallPolice() {
  const { t } = useTranslation("ui");
  return (
    <Button as="a" variant="secondary" tone="danger" icon={Phone} href={`tel:${EMERGENCY_NUMBER}`}>
      {t("callPolice", { number: EMERGENCY_NUMBER })}
    </Button>
  );
}
