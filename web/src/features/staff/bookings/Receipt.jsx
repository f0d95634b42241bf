import { describeRideFare } from "@payana/common/fareLines.js";
import { useTranslation } from "react-i18next";
import { FareTable } from "../../../components/ride/FareTable.jsx";
import { DrawerSection } from "../components/Details.jsx";

export function Receipt({ ride }) {
  const { t } = useTranslation("deskRides");
  const { final } = ride;
  return (
    <DrawerSection title={t(final ? "myBookings:detail.receipt" : "desk:column.fare")}>
      <FareTable lines={describeRideFare(t, ride)} final={Boolean(final)} />
      {final && <small className="muted">{t(`distanceSource.${final.distanceSource}`)}</small>}
    </DrawerSection>
  );
}
