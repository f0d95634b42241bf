import { addDays } from "@payana/common/travel.js";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Card, ListRow } from "@/components";
import { colors } from "@/design/tokens";
import { useAction } from "@/hooks/use-action";
import { useServiceTime } from "@/hooks/use-service";
import { modeIcons, searchPath } from "./modes";
import { travel } from "./travel-queries";
import { changeSearch } from "./travel-store";

const DEFAULT_GUESTS_PER_ROOM = 2;

/** Opens the hotel search with a journey's destination city, arrival date and passenger count. */
export function FindHotelCard({ booking: { mode, status, summary, endAt, passengers } }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();

  function openHotelSearch({ locations }) {
    const checkIn = time.isoDate(endAt);
    const rooms = Math.ceil(passengers / DEFAULT_GUESTS_PER_ROOM);
    changeSearch("hotel", {
      city: locations[0],
      checkIn,
      checkOut: addDays(checkIn, 1),
      rooms,
      guests: passengers
    });
    router.push(searchPath("hotel"));
  }
  const cityLookup = useAction({
    run: () => travel.locations("hotel", summary.to.city),
    onSuccess: openHotelSearch
  });

  const isUpcomingJourney = mode !== "hotel" && status === "confirmed" && new Date(endAt) > time.now();
  if (!isUpcomingJourney) return null;

  return (
    <Card>
      <ListRow
        icon={modeIcons.hotel}
        title={t("booking.findHotel", { city: summary.to.city })}
        subtitle={t("booking.hotelFrom", { day: time.day(endAt) })}
        right={cityLookup.isPending ? <ActivityIndicator aria-hidden color={colors.cyan} /> : undefined}
        onPress={cityLookup.start}
      />
    </Card>
  );
}
