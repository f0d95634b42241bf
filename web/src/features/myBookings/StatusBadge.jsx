import { shownStatus } from "@payana/common/rides.js";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/ui/Badge.jsx";

const tones = {
  searching: "warning",
  pending: "warning",
  assigned: "info",
  arriving: "info",
  started: "info",
  confirmed: "success",
  completed: "info",
  paid: "success",
  noDriver: "danger",
  failed: "danger"
};

export function StatusBadge({ booking }) {
  const { t } = useTranslation("myBookings");
  const [names, status] =
    booking.kind === "travel" ? ["ticket.status", booking.status] : ["ride:status", shownStatus(booking)];
  return <Badge tone={tones[status]}>{t(`${names}.${status}`)}</Badge>;
}
