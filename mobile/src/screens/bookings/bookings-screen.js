import { router, useFocusEffect, useNavigation } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen, Section, Segmented } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { bookingCards } from "./booking-cards";
import { forgetLaterPages, useBookings } from "./use-bookings";

const nearDays = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

function dayTitle(t, { wallClock, now, day }, moment) {
  const [then, today] = [moment, now()].map((each) => wallClock(each).startOf("day"));
  const near = nearDays[then.diff(today, "day")];
  if (near) return `${t(near)} · ${day(moment)}`;
  return then.year() === today.year() ? day(moment) : `${day(moment)} ${then.year()}`;
}

const Entry = memo(function Entry({ booking, above }) {
  const { t } = useTranslation("bookings");
  const time = useServiceTime();
  const KindCard = bookingCards[booking.kind];
  // A newer backend may sell something that this release cannot show.
  const card = KindCard && <KindCard booking={booking} />;

  if (above && time.isoDate(above.startAt) === time.isoDate(booking.startAt)) return card;
  return <Section title={dayTitle(t, time, booking.startAt)}>{card}</Section>;
});

export function BookingsScreen() {
  const { t } = useTranslation("bookings");
  const navigation = useNavigation();
  const [tab, setTab] = useState("upcoming");
  const lists = useBookings({ refetchOnMount: false });
  const { refetch } = lists[tab];
  const hasBooked = Object.values(lists).some(({ items }) => items.length > 0);

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
      return () => {
        // Opening a booking keeps the rider's place in the list. Going to another tab does not.
        const { routes, index } = navigation.getState();
        if (routes[index].name !== "bookings") forgetLaterPages();
      };
    }, [navigation, refetch])
  );

  function show(chosen) {
    forgetLaterPages();
    setTab(chosen);
  }

  return (
    <Screen title={t("title")} scroll={false}>
      <Segmented
        label={t("which")}
        options={Object.keys(lists).map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={tab}
        onChange={show}
      />
      <PagedList
        key={tab}
        query={lists[tab]}
        renderItem={(booking, index) => <Entry booking={booking} above={lists[tab].items[index - 1]} />}
        empty={
          <EmptyState
            icon={Ticket}
            title={t(hasBooked ? `${tab}.empty` : "empty")}
            text={t(`${tab}.hint`)}
            action={{ label: t("book"), onPress: () => router.navigate("/") }}
          />
        }
      />
    </Screen>
  );
}
