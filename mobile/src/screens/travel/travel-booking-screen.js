import { formatMoney } from "@payana/common/money.js";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button, Card, QueryState, Screen, Section, Text } from "@/components";
import { showError } from "@/services/toasts";
import { AddCab } from "./add-cab";
import { CabCard, CabQuestion, hasLeftoverCab } from "./cab-card";
import { CancelBooking } from "./cancel-booking";
import { FindHotelCard } from "./find-hotel-card";
import { ItineraryCard } from "./itinerary-card";
import { dotted, ValueLine } from "./lines";
import { searchPath } from "./modes";
import { CancellationTerms, perksOf } from "./option-choice";
import { StatusCard } from "./status-card";
import { useTravelBooking } from "./travel-queries";

function Details({ booking }) {
  const { mode, summary, startAt, endAt, travellers } = booking;
  const { option, rooms } = summary;
  const { t } = useTranslation("travel");

  return (
    <>
      <StatusCard booking={booking} />
      {booking.cab && <CabCard cab={booking.cab} />}
      {booking.canAddCab && <AddCab booking={booking} />}
      <ItineraryCard
        mode={mode}
        result={{ ...summary, startAt, endAt }}
        option={option}
        party={booking.passengers}
        rooms={rooms}
      />
      <FindHotelCard booking={booking} />
      <Section title={t(mode === "hotel" ? "hotels:search.guests" : "search.passengers")}>
        <Card>
          {travellers.map(({ name, age, gender }, index) => (
            <ValueLine
              key={index}
              label={name}
              tone="muted"
              value={gender && dotted(t("years", { count: age }), t(`genders.${gender}`))}
            />
          ))}
        </Card>
      </Section>
      {booking.status !== "failed" && (
        <Card>
          <ValueLine label={t("booking.total")} value={formatMoney(booking.price)} />
          <Text variant="small" tone="muted">
            {dotted(perksOf(t, option), t("booking.seller", { partner: summary.partnerName }))}
          </Text>
          {booking.canCancel && <CancellationTerms option={option} />}
        </Card>
      )}
      {/* Terms that were given for an unpaid order do not hold once it is confirmed. */}
      {booking.canCancel && <CancelBooking key={booking.status} booking={booking} />}
    </>
  );
}

function nextStep(t, booking) {
  const { mode, status, price, paymentUrl, waitingFor } = booking;
  if (hasLeftoverCab(booking)) return <CabQuestion booking={booking} />;
  if (status === "failed") {
    return (
      <Button
        label={t("booking.otherChoices")}
        onPress={() => router.dismissTo(`${searchPath(mode)}/results`)}
      />
    );
  }
  if (waitingFor !== "payment") return null;
  // The browser, unlike a web view, shows whose page it is and can open UPI apps.
  const pay = () => Linking.openURL(paymentUrl).catch(() => showError(t("booking.noBrowser")));
  return <Button label={t("booking.pay", { price: formatMoney(price) })} onPress={pay} />;
}

export function TravelBookingScreen() {
  const { t } = useTranslation("travel");
  const query = useTravelBooking(useLocalSearchParams().id);

  return (
    <Screen
      back
      title={t(query.data ? `modes.${query.data.mode}.booking` : "booking.title")}
      footer={query.data && nextStep(t, query.data)}
    >
      <QueryState query={query}>{(booking) => <Details booking={booking} />}</QueryState>
    </Screen>
  );
}
