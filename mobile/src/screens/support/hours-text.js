import { supportHours } from "@payana/common/support.js";
import { useTranslation } from "react-i18next";
import { useServiceTime } from "@/hooks/use-service";

/** General support's hours in words, with the next opening while it is closed. */
export function useHoursText(hours = supportHours) {
  const { t } = useTranslation("support");
  const time = useServiceTime();
  const { open, from, until, holiday, opensAt } = hours;
  if (open) return t("hours.open", { until });
  return [
    holiday && t("hours.holiday", { holiday }),
    t("hours.usual", { from, until }),
    opensAt && t("hours.opens", { time: time.dateTime(opensAt) })
  ]
    .filter(Boolean)
    .join(" ");
}
