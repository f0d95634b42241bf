import { formatDistance, formatDuration } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { MapPill } from "@/components";

export function RoutePill({ estimate }) {
  const { t } = useTranslation();
  if (!estimate?.routeKm) return null;
  const { routeKm, routeMin } = estimate;
  return <MapPill label={`${formatDistance(t, routeKm * 1000)} · ${formatDuration(t, routeMin * 60)}`} />;
}
