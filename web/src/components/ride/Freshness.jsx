import { formatDuration } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { Badge } from "../ui/Badge.jsx";

/** Says how far a position from `useAgedFix` can be trusted. */
export function Freshness({ fix: { stale, ageSeconds } }) {
  const { t } = useTranslation("ui");
  return (
    <Badge tone={stale ? "warning" : "success"}>
      {stale ? t("fix.stale", { age: formatDuration(t, ageSeconds) }) : t("fix.live")}
    </Badge>
  );
}
