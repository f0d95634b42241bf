import { formatMoney } from "@payana/common/money.js";
import { firstName } from "@payana/common/names.js";
import { rideTitle } from "@payana/common/rideWords.js";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, ListRow } from "@/components";
import { space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { openRide, useCurrentRide, useNextScheduledRide } from "./current-ride";

function RideSummaryCard({ ride, icon, tone, title, onPress }) {
  const { t } = useTranslation();
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <ListRow
        icon={icon}
        tone={tone}
        lines={1}
        title={title}
        subtitle={rideTitle(t, ride)}
        right={<Icon icon={ChevronRight} tone={tone} />}
      />
    </Card>
  );
}

function ScheduledRideCard() {
  const time = useServiceTime();
  const ride = useNextScheduledRide();
  if (!ride) return null;

  return (
    <RideSummaryCard
      ride={ride}
      icon={CalendarClock}
      tone="lavender"
      title={time.dateTime(ride.scheduledAt)}
      onPress={() => router.navigate(`/ride/${ride.id}`)}
    />
  );
}

export function CurrentRideCard() {
  const { t } = useTranslation("booking");
  const ride = useCurrentRide();
  if (!ride) return <ScheduledRideCard />;

  const { status, driver, finalFare } = ride;
  return (
    <RideSummaryCard
      ride={ride}
      icon={CarTaxiFront}
      tone={status === "completed" ? "warning" : "cyan"}
      title={t(`home.ride.${status}`, {
        driver: driver && firstName(driver.name),
        fare: formatMoney(finalFare)
      })}
      onPress={() => openRide(ride)}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
