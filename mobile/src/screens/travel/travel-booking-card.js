import { formatMoney } from "@payana/common/money.js";
import { travelTitle } from "@payana/common/travel.js";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Badge, Card, ListRow } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { stateOf, stateTones } from "./booking-state";
import { describeStay } from "./itinerary-card";
import { daysSpanned, JourneyTimes } from "./journey-times";
import { dotted } from "./lines";
import { modeIcons } from "./modes";
import { rememberBooking } from "./travel-queries";

/** A ticket or a stay in My bookings. */
export function TravelBookingCard({ booking }) {
  const { id, mode, reference, summary, startAt, endAt } = booking;
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  const state = stateOf(booking);
  const detail =
    mode === "hotel"
      ? describeStay(t, { nights: daysSpanned(time, booking), rooms: summary.rooms })
      : reference && `${t("booking.reference")} ${reference}`;

  function open() {
    rememberBooking(booking);
    router.push(`/travel/booking/${id}`);
  }

  return (
    <Card onPress={open}>
      <ListRow
        icon={modeIcons[mode]}
        title={travelTitle(summary)}
        subtitle={dotted(detail, formatMoney(booking.price))}
        right={<Badge label={t(`states.${state}.badge`)} tone={stateTones[state]} />}
      />
      {mode !== "hotel" && <JourneyTimes mode={mode} journey={{ ...summary, startAt, endAt }} />}
    </Card>
  );
}
