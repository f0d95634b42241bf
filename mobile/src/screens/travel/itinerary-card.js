import { travelTitle } from "@payana/common/travel.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, ListRow, Row, Text } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { daysSpanned, JourneyTimes } from "./journey-times";
import { dotted } from "./lines";
import { modeIcons } from "./modes";

export const describeStay = (t, { nights, rooms, guests }) =>
  dotted(
    t("hotels:nights", { count: nights }),
    t("hotels:rooms", { count: rooms }),
    guests && t("hotels:guests", { count: guests })
  );

export const stayHours = (t, time, { startAt, endAt }) => [
  t("hotels:checkInFrom", { time: time.time(startAt) }),
  t("hotels:checkOutBy", { time: time.time(endAt) })
];

/** The days on which a journey or a stay starts and ends, each with a note under it. */
function Ends({ result: { startAt, endAt }, notes }) {
  const time = useServiceTime();
  return (
    <Row style={styles.ends}>
      {[startAt, endAt].map((moment, index) => (
        <View key={moment} style={styles.end}>
          <Text bold style={index > 0 && styles.last}>
            {time.day(moment)}
          </Text>
          <Text variant="small" tone="muted" style={index > 0 && styles.last}>
            {notes[index]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** What is being booked, or was. */
export function ItineraryCard({ mode, result, option, party, rooms }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();

  if (mode === "hotel") {
    return (
      <Card>
        <ListRow icon={modeIcons.hotel} title={result.name} subtitle={result.address} lines={0} />
        <Ends result={result} notes={stayHours(t, time, result)} />
        <Divider />
        <Text variant="small" tone="soft">
          {dotted(option.name, describeStay(t, { nights: daysSpanned(time, result), rooms, guests: party }))}
        </Text>
      </Card>
    );
  }

  return (
    <Card>
      <ListRow
        icon={modeIcons[mode]}
        title={travelTitle(result)}
        subtitle={dotted(option.name, t("passengers", { count: party }))}
      />
      <JourneyTimes mode={mode} journey={result} />
      <Ends result={result} notes={[result.from.name, result.to.name]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: { alignItems: "flex-start" },
  end: { flex: 1 },
  last: { textAlign: "right" }
});
