import { formatMoney } from "@payana/common/money.js";
import { travelTitle } from "@payana/common/travel.js";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useServiceTime } from "@/hooks/use-service";
import { BookingCard } from "@/screens/bookings/booking-card";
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
  const stay =
    mode === "hotel" && describeStay(t, { nights: daysSpanned(time, booking), rooms: summary.rooms });
  const subtitle =
    reference && !stay ? `${t("booking.reference")} ${reference}` : dotted(stay, formatMoney(booking.price));

  function open() {
    rememberBooking(booking);
    router.push(`/travel/booking/${id}`);
  }

  return (
    <BookingCard
      icon={modeIcons[mode]}
      title={travelTitle(summary)}
      subtitle={subtitle}
      badge={{ label: t(`states.${state}.badge`), tone: stateTones[state] }}
      onPress={open}
    >
      {mode !== "hotel" && <JourneyTimes mode={mode} journey={{ ...summary, startAt, endAt }} />}
    </BookingCard>
  );
}
