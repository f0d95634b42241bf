import { pages } from "@payana/common/pages.js";
import { Ticket } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link, useSearchParams } from "wouter";
import { Page } from "../../components/layout/Page.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { EmptyState } from "../../components/ui/EmptyState.jsx";
import { QueryState, ShowMore } from "../../components/ui/QueryState.jsx";
import { Segmented } from "../../components/ui/Segmented.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import { SignedInOnly } from "../account/SignedInOnly.jsx";
import { BookingCard } from "./BookingCard.jsx";
import { useBookingList } from "./useBookings.js";

function BookingsByDay({ bookings }) {
  const clock = useServiceTime();
  const days = new Map();
  for (const booking of bookings) {
    const day = clock.isoDate(booking.startAt);
    days.set(day, [...(days.get(day) ?? []), booking]);
  }

  return [...days].map(([day, ofDay]) => (
    <section key={day} className="stack tight">
      <h2 className="muted small">{clock.day(ofDay[0].startAt)}</h2>
      <ul className="stack tight">
        {ofDay.map((booking) => (
          <li key={booking.id}>
            <BookingCard booking={booking} />
          </li>
        ))}
      </ul>
    </section>
  ));
}

function Bookings() {
  const { t } = useTranslation("myBookings");
  const [search, setSearch] = useSearchParams();
  const tab = search.get("tab") === "past" ? "past" : "upcoming";
  const list = useBookingList(tab);

  return (
    <Page narrow title={t("site:nav.bookings")}>
      <Segmented
        label={t("site:nav.bookings")}
        options={["upcoming", "past"].map((value) => ({ value, label: t(`list.${value}.tab`) }))}
        value={tab}
        onChange={(chosen) => setSearch({ tab: chosen }, { replace: true })}
      />
      <QueryState query={list}>
        {(bookings) =>
          bookings.length > 0 ? (
            <BookingsByDay bookings={bookings} />
          ) : (
            <EmptyState
              icon={Ticket}
              title={t("list.none")}
              action={
                <Button as={Link} href={pages.book}>
                  {t("site:bookRide")}
                </Button>
              }
            >
              {t(`list.${tab}.empty`)}
            </EmptyState>
          )
        }
      </QueryState>
      <ShowMore query={list} />
    </Page>
  );
}

export const BookingsPage = () => (
  <SignedInOnly>
    <Bookings />
  </SignedInOnly>
);
