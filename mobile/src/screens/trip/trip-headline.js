import { firstName } from "@payana/common/names.js";
import { isUnderWay, waypointsOf } from "@payana/common/rides.js";
import { formatDuration } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { Text } from "@/components";
import { useLive } from "@/hooks/use-ride";
import { useServiceTime } from "@/hooks/use-service";

function headlineKey(ride, eta) {
  if (ride.status === "started") return eta ? "toPlace" : "onTrip";
  if (ride.arrivedAt) return "arrived";
  if (!isUnderWay(ride)) return "later";
  return eta ? "away" : "coming";
}

export function TripHeadline({ ride }) {
  const { t } = useTranslation("trip");
  const time = useServiceTime();
  const headline = useLive(ride, ({ etaSeconds, placesReached }) => {
    const eta = etaSeconds !== null && formatDuration(t, etaSeconds);
    return t(`headline.${headlineKey(ride, eta)}`, {
      eta,
      name: firstName(ride.driver.name),
      place: waypointsOf(ride)[placesReached]?.label,
      time: time.dateTime(ride.startAt)
    });
  });

  return (
    <Text role="heading" variant="title" numberOfLines={2}>
      {headline}
    </Text>
  );
}
