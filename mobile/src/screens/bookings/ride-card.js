import { formatMoney } from "@payana/common/money.js";
import { openStatuses, shownStatus } from "@payana/common/rides.js";
import { rideKindLine, rideTitle } from "@payana/common/rideWords.js";
import { router } from "expo-router";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { useServiceTime } from "@/hooks/use-service";
import { BookingCard } from "./booking-card";

const icons = { taxi: CarTaxiFront, driverHire: KeyRound };
const statusTones = {
  searching: "warning",
  pending: "warning",
  paid: "success",
  cancelled: "muted",
  noDriver: "danger"
};

export function RideCard({ booking: ride }) {
  const { t } = useTranslation("ride");
  const { time } = useServiceTime();
  const status = shownStatus(ride);
  // A ride that never happened cost nothing, so it shows no fare.
  const fare = openStatuses.includes(ride.status) ? ride.estimateFare : ride.finalFare;

  return (
    <BookingCard
      icon={icons[ride.kind]}
      title={rideTitle(t, ride)}
      subtitle={[time(ride.startAt), rideKindLine(t, ride), fare !== null && formatMoney(fare)]
        .filter(Boolean)
        .join(" · ")}
      badge={{ label: t(`status.${status}`), tone: statusTones[status] }}
      onPress={() => router.navigate(`/ride/${ride.id}`)}
    />
  );
}
