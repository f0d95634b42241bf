import { formatPhone } from "@payana/common/phones.js";
import { Phone } from "lucide-react";
import { useTranslation } from "react-i18next";
import { DriverCard } from "../../../components/ride/DriverCard.jsx";
import { Badge } from "../../../components/ui/Badge.jsx";
import { Button } from "../../../components/ui/Button.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { support } from "../api.js";
import { ConfirmedAction } from "./Actions.jsx";
import { ButtonRow, DrawerSection } from "./Details.jsx";
import styles from "./components.module.css";
import { CellText } from "./Table.jsx";

export const CallButton = ({ phone }) => (
  <Button as="a" variant="secondary" compact icon={Phone} href={`tel:${phone}`}>
    <span className="figure">{formatPhone(phone)}</span>
  </Button>
);

function Name({ person }) {
  const { t } = useTranslation("desk");
  return person.name ?? t("noName");
}

export const renderRiderCell = ({ rider }) => (
  <CellText note={rider.phone ? <span className="figure">{formatPhone(rider.phone)}</span> : rider.email}>
    <Name person={rider} />
  </CellText>
);

export const Person = ({ person }) => (
  <div className={styles.person}>
    <CellText note={person.email}>
      <strong>
        <Name person={person} />
      </strong>
    </CellText>
    {person.phone && <CallButton phone={person.phone} />}
  </div>
);

export function RiderSection({ rider }) {
  const { t } = useTranslation("desk");
  return (
    <DrawerSection title={t("column.rider")}>
      <Person person={rider} />
    </DrawerSection>
  );
}

export const SuspensionAction = ({ driver: { id, name, suspendedByStaff } }) => (
  <ConfirmedAction
    i18nKey={suspendedByStaff ? "desk:reinstate" : "desk:suspend"}
    values={{ name }}
    onExecute={() => support.setSuspension(id, !suspendedByStaff)}
  />
);

export function DriverSection({ driver }) {
  const { t } = useTranslation("desk");
  const clock = useServiceTime();
  const { phone, vehicle, faceVerifiedAt, suspendedByStaff: suspended } = driver;
  return (
    <DrawerSection
      title={t("column.driver")}
      aside={suspended && <Badge tone="danger">{t("suspended")}</Badge>}
    >
      <DriverCard driver={driver} vehicle={vehicle}>
        {faceVerifiedAt && (
          <small className="muted">
            {t("myBookings:detail.faceVerified", { when: clock.dateTime(faceVerifiedAt) })}
          </small>
        )}
      </DriverCard>
      <ButtonRow>
        <CallButton phone={phone} />
        <SuspensionAction driver={driver} />
      </ButtonRow>
    </DrawerSection>
  );
}
