import { addDays } from "@payana/common/travel.js";
import { isBookableDate } from "@payana/common/travelInputs.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row, Tappable, Text } from "@/components";
import { colors, radii, space, tint } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { useToday } from "./travel-store";

const SHOWN = 5;
const NEAREST_FIRST = [0, 1, -1, 2, -2, 3, -3, 4, -4];

export function DayStrip({ value, onChange }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  const today = useToday();
  const dates = NEAREST_FIRST.map((days) => addDays(value, days))
    .filter((date) => isBookableDate(date, today))
    .slice(0, SHOWN)
    .sort();

  return (
    <Row role="radiogroup" aria-label={t("search.date")} gap={space.xxs}>
      {dates.map((date) => {
        const moment = time.fromWallClock(date);
        const chosen = date === value;
        return (
          <Tappable
            key={date}
            role="radio"
            aria-checked={chosen}
            label={time.day(moment)}
            onPress={() => onChange(date)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Text variant="tiny" tone={chosen ? "cyan" : "muted"}>
              {time.wallClock(moment).format("ddd")}
            </Text>
            <Text tone={chosen ? "text" : "soft"} bold tabular>
              {time.wallClock(moment).date()}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.control
  },
  chosen: { borderColor: tint(colors.cyan, 0.55), backgroundColor: tint(colors.cyan, 0.07) }
});
