import { secondsBetween } from "@payana/common/durations.js";
import { daysBetween } from "@payana/common/travel.js";
import { formatDuration } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Row, Text } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { showsCodes } from "./modes";

/** The calendar days that a journey or a stay spans. */
export const daysSpanned = (time, { startAt, endAt }) =>
  daysBetween(time.isoDate(startAt), time.isoDate(endAt));

function Caption(props) {
  return <Text variant="small" tone="muted" numberOfLines={1} {...props} />;
}

export function JourneyTimes({ mode, journey }) {
  const { from, to, startAt, endAt, stops } = journey;
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  const daysLater = daysSpanned(time, journey);
  const nameOf = ({ code, city }) => (showsCodes(mode) ? code : city);

  return (
    <Row>
      <View style={styles.end}>
        <Text variant="title" tabular>
          {time.time(startAt)}
        </Text>
        <Caption>{nameOf(from)}</Caption>
      </View>
      <View style={styles.between}>
        <Text variant="small" tone="soft" centred>
          {formatDuration(t, secondsBetween(startAt, endAt))}
        </Text>
        <Divider />
        <Caption centred>{t("stops", { count: stops })}</Caption>
      </View>
      <View style={[styles.end, styles.arrival]}>
        <Row gap={2} style={styles.raised}>
          <Text variant="title" tabular>
            {time.time(endAt)}
          </Text>
          {daysLater > 0 && (
            <Text
              role="img"
              aria-label={t("daysLater", { count: daysLater })}
              variant="tiny"
              tone="warning"
              bold
            >
              +{daysLater}
            </Text>
          )}
        </Row>
        <Caption>{nameOf(to)}</Caption>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { maxWidth: "38%" },
  arrival: { alignItems: "flex-end" },
  raised: { alignItems: "flex-start" },
  between: { flex: 1, gap: 2 }
});
