import { formatMoney } from "@payana/common/money.js";
import { rideKindLine, rideTitle } from "@payana/common/rideWords.js";
import { useTranslation } from "react-i18next";
import { useServiceTime } from "../../../hooks/useService.js";
import { StatusBadge } from "../../myBookings/StatusBadge.jsx";
import { RelativeTime } from "../components/Details.jsx";
import { renderRiderCell } from "../components/People.jsx";
import { CellText } from "../components/Table.jsx";

/** Returns the cell renderers shared by the ride and travel order tables. */
export function useBookingColumns() {
  const { t } = useTranslation("deskRides");
  const clock = useServiceTime();
  return {
    booking(booking) {
      const [title, kind] = booking.mode
        ? [booking.title, t(`order.mode.${booking.mode}`)]
        : [rideTitle(t, booking), rideKindLine(t, booking)];
      return <CellText note={[booking.reference, kind].filter(Boolean).join(" · ")}>{title}</CellText>;
    },
    rider: renderRiderCell,
    starts: ({ startAt }) => clock.dateTime(startAt),
    pickup: ({ startAt }) => (
      <CellText note={<RelativeTime timestamp={startAt} />}>{clock.dateTime(startAt)}</CellText>
    ),
    fare: ({ price, finalFare, estimateFare }) => formatMoney(price ?? finalFare ?? estimateFare),
    status: (booking) => <StatusBadge booking={booking} />
  };
}
