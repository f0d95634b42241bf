import { formatMoney } from "@payana/common/money.js";
import { pages } from "@payana/common/pages.js";
import { openStatuses } from "@payana/common/rides.js";
import { rideKindLine, rideTitle } from "@payana/common/rideWords.js";
import { liveTravelStatuses, travelTitle } from "@payana/common/travel.js";
import { BedDouble, Bus, CarTaxiFront, KeyRound, Plane, TrainFront } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { IconDisc } from "../../components/ui/Badge.jsx";
import { Card } from "../../components/ui/Card.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import styles from "./bookings.module.css";
import { StatusBadge } from "./StatusBadge.jsx";

const icons = {
  taxi: CarTaxiFront,
  driverHire: KeyRound,
  flight: Plane,
  bus: Bus,
  train: TrainFront,
  hotel: BedDouble
};

const Summary = ({ booking, icon, title, lines, price, ...card }) => (
  <Card as="div" className={styles.card} {...card}>
    <IconDisc icon={icon} />
    <div className={styles.words}>
      <strong>{title}</strong>
      {lines.filter(Boolean).map((line) => (
        <small key={line} className="muted">
          {line}
        </small>
      ))}
    </div>
    <div className={styles.outcome}>
      {price !== null && <strong className="figure">{formatMoney(price)}</strong>}
      <StatusBadge booking={booking} />
    </div>
  </Card>
);

function RideCard({ booking }) {
  const { t } = useTranslation("myBookings");
  const clock = useServiceTime();
  return (
    <Summary
      as={Link}
      href={pages.ride.replace(":id", booking.id)}
      booking={booking}
      icon={icons[booking.kind]}
      title={rideTitle(t, booking)}
      lines={[`${clock.time(booking.startAt)} · ${rideKindLine(t, booking)}`]}
      price={openStatuses.includes(booking.status) ? booking.estimateFare : booking.finalFare}
    />
  );
}

function TicketCard({ booking }) {
  const { t } = useTranslation("myBookings");
  const clock = useServiceTime();
  const { mode, summary, reference, startAt, endAt, status, price } = booking;
  const course =
    mode === "hotel"
      ? t("ticket.checkOut", { day: clock.day(endAt) })
      : t("ticket.journey", { time: clock.time(startAt), from: summary.from.city, to: summary.to.city });
  return (
    <Summary
      booking={booking}
      icon={icons[mode]}
      title={travelTitle(summary)}
      lines={[
        course,
        reference && t("ticket.reference", { reference }),
        t(status === "failed" ? "ticket.notCharged" : "ticket.inApp")
      ]}
      price={liveTravelStatuses.includes(status) ? price : null}
    />
  );
}

export const BookingCard = ({ booking }) =>
  booking.kind === "travel" ? <TicketCard booking={booking} /> : <RideCard booking={booking} />;
