import { formatMoney } from "@payana/common/money.js";
import { firstName } from "@payana/common/names.js";
import { pages } from "@payana/common/pages.js";
import { cancellableStatuses, openStatuses, shownStatus } from "@payana/common/rides.js";
import { rideTitle } from "@payana/common/rideWords.js";
import { formatDuration } from "@payana/common/units.js";
import { ChevronLeft } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { MapLayout } from "../../components/layout/MapLayout.jsx";
import { PageTitle } from "../../components/layout/Page.jsx";
import { LazyMap } from "../../components/map/LazyMap.jsx";
import { Freshness } from "../../components/ride/Freshness.jsx";
import { QueryState } from "../../components/ui/QueryState.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import { NotFoundPage } from "../../routes/NotFoundPage.jsx";
import { SignedInOnly } from "../account/SignedInOnly.jsx";
import styles from "./bookings.module.css";
import { BookAgain, CancelRide } from "./RideActions.jsx";
import { RideDriver, RideFacts, RideFare } from "./RideParts.jsx";
import { StatusBadge } from "./StatusBadge.jsx";
import { useLive, useRide } from "./useBookings.js";

function stageOf(ride, { etaSeconds, location }) {
  if (ride.status === "arriving" && ride.arrivedAt) return "arrived";
  return ride.status === "arriving" && etaSeconds !== null && !location?.stale ? "near" : shownStatus(ride);
}

function Headline({ ride, live }) {
  const { t } = useTranslation("myBookings");
  const stage = stageOf(ride, live);
  const words = {
    driver: ride.driver && firstName(ride.driver.name),
    when: useServiceTime().dateTime(ride.startAt),
    eta: formatDuration(t, live.etaSeconds),
    fare: formatMoney(ride.finalFare ?? ride.estimateFare)
  };
  return (
    <div aria-live="polite">
      <h1>{t(`stage.${stage}.title`, words)}</h1>
      <p className="soft">{t(`stage.${stage}.text`, words)}</p>
    </div>
  );
}

function Ride({ ride }) {
  const { t } = useTranslation("myBookings");
  const live = useLive(ride);
  const { polyline, pickup, stops, destination, status } = ride;
  const over = !openStatuses.includes(status);

  return (
    <MapLayout
      map={
        <LazyMap
          polyline={polyline}
          pickup={pickup}
          {...(status !== "arriving" && { stops, destination })}
          car={live.location}
        />
      }
    >
      <PageTitle>{rideTitle(t, ride)}</PageTitle>
      <div className="row wrap spread">
        <Link className={styles.back} href={over ? `${pages.bookings}?tab=past` : pages.bookings}>
          <ChevronLeft size={20} />
          {t("detail.back")}
        </Link>
        {live.location ? <Freshness fix={live.location} /> : <StatusBadge booking={ride} />}
      </div>
      <Headline ride={ride} live={live} />
      {ride.driver && <RideDriver ride={ride} />}
      <RideFacts ride={ride} />
      {(!over || ride.final) && <RideFare ride={ride} />}
      {cancellableStatuses.includes(status) && <CancelRide ride={ride} />}
      {over && <BookAgain ride={ride} />}
    </MapLayout>
  );
}

function RideById({ id }) {
  const query = useRide(id);
  if ([400, 404].includes(query.error?.status)) return <NotFoundPage />;
  return <QueryState query={query}>{(ride) => <Ride ride={ride} />}</QueryState>;
}

export const RidePage = ({ params }) => (
  <SignedInOnly>
    <RideById id={params.id} />
  </SignedInOnly>
);
