import { describeRideFare } from "@payana/common/fareLines.js";
import { withDriverStatuses } from "@payana/common/rides.js";
import { rideKindLine } from "@payana/common/rideWords.js";
import { Phone } from "lucide-react";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { DriverCard } from "../../components/ride/DriverCard.jsx";
import { FareTable } from "../../components/ride/FareTable.jsx";
import { Itinerary } from "../../components/ride/Places.jsx";
import { RideSteps } from "../../components/ride/RideSteps.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { Notice } from "../../components/ui/Notice.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import styles from "./bookings.module.css";

export function RideDriver({ ride: { status, driver, vehicle, otp } }) {
  const { t } = useTranslation("myBookings");
  const clock = useServiceTime();
  const active = withDriverStatuses.includes(status);
  return (
    <>
      {active && <RideSteps status={status} />}
      <DriverCard driver={driver} vehicle={vehicle}>
        {active && driver.faceVerifiedAt && (
          <small className="toned" data-tone="success">
            {t("detail.faceVerified", { when: clock.dateTime(driver.faceVerifiedAt) })}
          </small>
        )}
      </DriverCard>
      {otp && status !== "started" && (
        <div className={styles.otp} role="group" aria-label={t("detail.otp")}>
          <div className={styles.words}>
            <strong>{t("detail.otp")}</strong>
            <small className="soft">{t("detail.otpHint")}</small>
          </div>
          <strong className={`${styles.digits} figure`}>{otp}</strong>
        </div>
      )}
      {driver.phone && (
        <Button as="a" variant="secondary" compact icon={Phone} href={`tel:${driver.phone}`}>
          {t("detail.call")}
        </Button>
      )}
    </>
  );
}

export function RideFacts({ ride }) {
  const { t } = useTranslation("myBookings");
  const clock = useServiceTime();
  const facts = {
    "detail.when": clock.dateTime(ride.startAt),
    "detail.return": ride.returnAt && clock.dateTime(ride.returnAt),
    [`ride:kind.${ride.kind}`]: rideKindLine(t, ride),
    "site:booking.riders": ride.kind === "taxi" && ride.partySize,
    "detail.riderCar": ride.riderCar,
    "detail.paidBy": ride.paidAt && ride.paymentMethod && t(`ride:paymentMethod.${ride.paymentMethod}`),
    "detail.reference": ride.reference
  };
  return (
    <div className={`${styles.part} stack`}>
      <Itinerary ride={ride} />
      <dl className={styles.facts}>
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Fragment key={name}>
              <dt>{t(name)}</dt>
              <dd>{value}</dd>
            </Fragment>
          ))}
      </dl>
    </div>
  );
}

export function RideFare({ ride }) {
  const { t } = useTranslation("myBookings");
  const { final } = ride;
  return (
    <section className={`${styles.part} stack tight`}>
      <h2>{t(final ? "detail.receipt" : "site:booking.fareDetails")}</h2>
      <FareTable lines={describeRideFare(t, ride)} final={Boolean(final)} />
      {final && final.distanceSource !== "gps" && (
        <Notice>{t(`ride:distanceSource.${final.distanceSource}`)}</Notice>
      )}
    </section>
  );
}
