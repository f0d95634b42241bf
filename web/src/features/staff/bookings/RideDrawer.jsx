import { rideKindLine } from "@payana/common/rideWords.js";
import { stuckAfterMinutes } from "@payana/common/staff.js";
import { useTranslation } from "react-i18next";
import { Itinerary } from "../../../components/ride/Places.jsx";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { Notice } from "../../../components/ui/Notice.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { StatusBadge } from "../../myBookings/StatusBadge.jsx";
import { DescriptionList, DrawerSection } from "../components/Details.jsx";
import { DriverSection, RiderSection } from "../components/People.jsx";
import { PositionMap } from "../components/PositionMap.jsx";
import { Candidates } from "./Candidates.jsx";
import { Receipt } from "./Receipt.jsx";
import { RideActions } from "./RideActions.jsx";
import { Timeline } from "./Timeline.jsx";
import { useRide } from "./useRide.js";

function Route({ ride }) {
  const { t } = useTranslation("desk");
  const clock = useServiceTime();
  const { returnAt, paidAt, paymentMethod, rating } = ride;
  return (
    <DrawerSection title={t("column.route")}>
      <PositionMap trip={ride} position={ride.position} />
      <Itinerary ride={ride} />
      <DescriptionList
        returns={returnAt && clock.dateTime(returnAt)}
        due={ride.status === "started" && clock.dateTime(ride.expectedEndAt)}
        people={ride.kind === "taxi" && ride.partySize}
        car={ride.riderCar}
        paidBy={paidAt && paymentMethod && t(`ride:paymentMethod.${paymentMethod}`)}
        rating={rating && `★ ${rating.stars}`}
      />
      {rating?.comment && <q className="soft">{rating.comment}</q>}
    </DrawerSection>
  );
}

function Ride({ ride }) {
  const { t } = useTranslation("deskRides");
  const clock = useServiceTime();
  const { rider, driver, stuck } = ride;
  const steps = ride.timeline.map(({ action, by, at }) => ({
    at,
    label: t(`step.${action}`),
    actor: t(`by.${by}`)
  }));
  return (
    <>
      <div className="row wrap spread">
        <strong>{`${t(`ride:kind.${ride.kind}`)} · ${rideKindLine(t, ride)}`}</strong>
        <StatusBadge booking={ride} />
      </div>
      <DescriptionList pickup={clock.dateTime(ride.startAt)} from={ride.pickup?.label} />
      {stuck && (
        <Notice tone="warning">{t(`stuck.${stuck}.text`, { minutes: stuckAfterMinutes[stuck] })}</Notice>
      )}
      {ride.actions.includes("accept") && <Candidates ride={ride} />}
      <RideActions ride={ride} />
      {rider ? <RiderSection rider={rider} /> : <Notice>{t("ride.erased")}</Notice>}
      {driver && <DriverSection driver={driver} />}
      {ride.pickup && <Route ride={ride} />}
      <Receipt ride={ride} />
      {steps.length > 0 && <Timeline steps={steps} />}
    </>
  );
}

export function RideDrawer({ id, onClose }) {
  const { t } = useTranslation("deskRides");
  const query = useRide(id);
  return (
    <Dialog drawer title={t("ride.title", { reference: query.data?.reference ?? "" })} onClose={onClose}>
      <QueryState query={query}>{(ride) => <Ride ride={ride} />}</QueryState>
    </Dialog>
  );
}
