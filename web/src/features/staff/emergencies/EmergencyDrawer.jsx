import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { support } from "../api.js";
import { TripSection } from "../bookings/TripSection.jsx";
import { ConfirmedAction, InstantAction } from "../components/Actions.jsx";
import { RelativeTime, DrawerSection } from "../components/Details.jsx";
import { Person } from "../components/People.jsx";
import { Thread } from "../tickets/Thread.jsx";
import { IncidentDetails } from "./IncidentDetails.jsx";

const tones = { waiting: "danger", acknowledged: "info" };

export function EmergencyBadge({ emergency: { closedAt, acknowledgedAt } }) {
  const { t } = useTranslation("deskSupport");
  const state = closedAt ? "closed" : acknowledgedAt ? "acknowledged" : "waiting";
  return <Badge tone={tones[state]}>{t(`emergency.state.${state}`)}</Badge>;
}

export function EmergencyDrawer({ emergency, onClose }) {
  const { t } = useTranslation("deskSupport");
  const clock = useServiceTime();
  const summaryRef = useRef(null);
  const { id, reference, cause, contacts, acknowledgedAt, acknowledgedBy, escalatedAt, closedAt } = emergency;

  // The drawer can open while the agent types. A focused button would be activated by the next Space or Enter.
  useEffect(() => summaryRef.current.focus(), []);

  return (
    <Dialog drawer title={t("emergency.title", { reference })} onClose={onClose}>
      <div ref={summaryRef} tabIndex={-1} className="row wrap spread">
        <strong>
          {t(`cause.${cause}`)} · <RelativeTime timestamp={emergency.waitingSince} />
        </strong>
        <EmergencyBadge emergency={emergency} />
      </div>
      {escalatedAt && (
        <small className="soft">{t("emergency.escalated", { time: clock.time(escalatedAt) })}</small>
      )}
      {acknowledgedAt && (
        <small className="soft">
          {t("emergency.takenBy", { email: acknowledgedBy, time: clock.time(acknowledgedAt) })}
        </small>
      )}
      {!acknowledgedAt && !closedAt && (
        <InstantAction
          variant="primary"
          compact={false}
          i18nKey="deskSupport:acknowledge"
          onExecute={() => support.acknowledge(id)}
        />
      )}
      <IncidentDetails incident={emergency} />
      <DrawerSection
        title={t("emergency.contacts")}
        aside={
          emergency.contactsTold > 0 && (
            <small className="muted">{t("emergency.told", { told: emergency.contactsTold })}</small>
          )
        }
      >
        {contacts.map((contact) => (
          <Person key={contact.phone} person={contact} />
        ))}
        {!contacts.length && <p className="soft">{t("emergency.noContacts")}</p>}
      </DrawerSection>
      <TripSection trip={emergency.trip} bookingId={emergency.bookingId} />
      <Thread ticket={emergency} />
      {acknowledgedAt && !closedAt && (
        <ConfirmedAction
          tone="danger"
          i18nKey="deskSupport:closeEmergency"
          onExecute={() => support.close(id)}
        />
      )}
    </Dialog>
  );
}
