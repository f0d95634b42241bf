import { describeFare } from "@payana/common/fareLines.js";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Banner, FareTable, Sheet } from "@/components";

export function FareSheet({ plan, option, onClose }) {
  const { t } = useTranslation("booking");
  const hired = plan.kind === "driverHire";
  const name = t(hired ? "ride:kind.driverHire" : `ride:vehicleClass.${option.vehicleClass}`);

  return (
    <Sheet title={`${t("fare.details")} · ${name}`} onClose={onClose}>
      <FareTable lines={describeFare(t, option)} total={option.total} />
      <Banner
        tone="success"
        icon={ShieldCheck}
        title={t("ride:promise")}
        text={`${t(`fare.rule.${hired ? plan.kind : plan.bookingType}`)} ${t("fare.payment")}`}
      />
    </Sheet>
  );
}
