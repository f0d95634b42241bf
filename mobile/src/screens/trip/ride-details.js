import { rideKindLine } from "@payana/common/rideWords.js";
import CarFront from "lucide-react-native/icons/car-front";
import Circle from "lucide-react-native/icons/circle";
import Clock from "lucide-react-native/icons/clock";
import Square from "lucide-react-native/icons/square";
import Ticket from "lucide-react-native/icons/ticket";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Icon, Row, Text } from "@/components";
import { colors, space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";

const Line = ({ mark, ...text }) => (
  <Row>
    <View style={styles.mark}>{mark}</View>
    <Text style={styles.words} {...text} />
  </Row>
);

const Place = ({ icon = Circle, tone, place }) => (
  <Line mark={<Icon icon={icon} tone={tone} fill={colors[tone]} size={11} />} numberOfLines={2}>
    {place.label}
  </Line>
);

const Fact = ({ icon, children }) => (
  <Line mark={<Icon icon={icon} tone="muted" size={16} />} variant="small" tone="soft">
    {children}
  </Line>
);

/** What was booked. */
export function RideDetails({ ride }) {
  const { t } = useTranslation("trip");
  const time = useServiceTime();
  const party = ride.kind === "taxi" ? t("details.party", { count: ride.partySize }) : ride.riderCar;

  return (
    <Card style={styles.card}>
      <Place tone="success" place={ride.pickup} />
      {ride.stops.map((stop, index) => (
        <Place key={index} tone="muted" place={stop} />
      ))}
      {ride.destination && <Place icon={Square} tone="lavender" place={ride.destination} />}
      <Divider />
      <Fact icon={Clock}>{time.dateTime(ride.startedAt ?? ride.startAt)}</Fact>
      {ride.returnAt && (
        <Fact icon={Undo2}>{t("details.returning", { time: time.dateTime(ride.returnAt) })}</Fact>
      )}
      <Fact icon={CarFront}>{[rideKindLine(t, ride), party].filter(Boolean).join(" · ")}</Fact>
      <Fact icon={Ticket}>{t("details.reference", { reference: ride.reference })}</Fact>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  mark: { width: 16, alignItems: "center" },
  words: { flex: 1 }
});
