import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { support } from "../api.js";
import { Receipt } from "../bookings/Receipt.jsx";
import { RideActions } from "../bookings/RideActions.jsx";
import { TripSection } from "../bookings/TripSection.jsx";
import { useRide } from "../bookings/useRide.js";
import { ConfirmedAction } from "../components/Actions.jsx";
import { DriverSection, RiderSection } from "../components/People.jsx";
import { PositionMap } from "../components/PositionMap.jsx";
import { createLiveQuery } from "../queries.js";
import { Thread } from "./Thread.jsx";

export function TicketBadge({ ticket: { type, closedAt, awaitsStaff } }) {
  const { t } = useTranslation("deskSupport");
  const state = closedAt ? "closed" : awaitsStaff ? "waiting" : "answered";
  const tones = { waiting: type === "identityReport" ? "danger" : "warning", answered: "info" };
  return <Badge tone={tones[state]}>{t(`ticket.state.${state}`)}</Badge>;
}

function FareQuestionDetails({ rideId }) {
  return (
    <QueryState query={useRide(rideId)}>
      {(ride) => (
        <>
          <PositionMap trip={ride} position={ride.position} />
          <Receipt ride={ride} />
          <RideActions ride={ride} />
        </>
      )}
    </QueryState>
  );
}

export function TicketDrawer({ id, onClose }) {
  const { t } = useTranslation("deskSupport");
  const query = useQuery(createLiveQuery(["tickets", id], () => support.ticket(id)));
  const { type, reference } = query.data ?? {};

  return (
    <Dialog
      drawer
      title={type ? `${t(`type.${type}`)} ${reference}` : t("desk:column.ticket")}
      onClose={onClose}
    >
      <QueryState query={query}>
        {(ticket) => (
          <>
            <div className="row wrap spread">
              <TicketBadge ticket={ticket} />
              {!ticket.closedAt && (
                <ConfirmedAction i18nKey="deskSupport:closeTicket" onExecute={() => support.close(id)} />
              )}
            </div>
            <RiderSection rider={ticket.rider} />
            <Thread ticket={ticket} />
            <TripSection trip={ticket.trip} bookingId={ticket.bookingId} />
            {type === "fareQuestion" && <FareQuestionDetails rideId={ticket.bookingId} />}
            {ticket.driver && <DriverSection driver={ticket.driver} />}
          </>
        )}
      </QueryState>
    </Dialog>
  );
}
