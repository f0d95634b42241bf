import { limits } from "@payana/common/limits.js";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Badge, Icon, MapScreen, Row, Text } from "@/components";
import { colors } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { CancelRideButton } from "./ending-buttons";
import { FareSummary } from "./fare-summary";
import { Radar } from "./radar";
import { RideDetails } from "./ride-details";
import { useRideMap } from "./use-ride-map";

export function SearchingScreen({ ride }) {
  const { t } = useTranslation("trip");
  const time = useServiceTime();
  const wholeRide = useRideMap(ride);
  const { pickup, scheduledAt, searchUntil, timeline } = ride;
  const hadDriver = timeline.some(({ action }) => action === "release");

  return (
    <MapScreen
      back
      map={scheduledAt ? wholeRide : { centre: pickup, pickup }}
      overlay={!scheduledAt && <Radar />}
      footer={<CancelRideButton ride={ride} variant="secondary" />}
    >
      <Row>
        {scheduledAt ? (
          <Icon icon={CalendarCheck} tone="cyan" size={24} />
        ) : (
          <ActivityIndicator aria-label={t("ride:status.searching")} color={colors.cyan} />
        )}
        <Text role="heading" variant="title" style={styles.title}>
          {t(scheduledAt ? "searching.booked" : hadDriver ? "searching.another" : "searching.title")}
        </Text>
        {scheduledAt && <Badge tone="warning" label={t("ride:status.pending")} />}
      </Row>
      <Text tone="soft">
        {hadDriver && `${t("searching.driverLeft")} `}
        {scheduledAt
          ? t("searching.until", { time: time.dateTime(searchUntil) })
          : t("searching.text", { minutes: limits.searchSeconds / 60 })}
      </Text>
      <RideDetails ride={ride} />
      <FareSummary ride={ride} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
