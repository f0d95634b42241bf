import { limits } from "@payana/common/limits.js";
import { addDays } from "@payana/common/travel.js";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateTimeField, FieldError, Tappable, Text } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { dotted } from "./lines";
import { showsCodes } from "./modes";
import { useToday } from "./travel-store";

export const describeLocation = (mode, { code, name, city }) =>
  dotted(showsCodes(mode) && code, name !== city && name);

/** `field` is "from", "to" or "city". */
export function LocationField({ search, field, error, style }) {
  const { t } = useTranslation("travel");
  const { mode, [field]: location } = search;
  const label = t(`search.${field}`);
  const shown = location?.city ?? t("search.chooseCity");
  const detail = location && describeLocation(mode, location);

  return (
    <View style={style}>
      <Tappable
        label={`${label}: ${shown}`}
        onPress={() => router.push({ pathname: "/travel/place", params: { mode, field } })}
        style={styles.location}
      >
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant="title" tone={location ? "text" : "muted"} numberOfLines={1}>
          {shown}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="soft" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Tappable>
      <FieldError error={error} />
    </View>
  );
}

/** A date picker that takes and gives calendar dates, such as `2027-01-10`. */
export function DayField({ value, min, max, onChange, ...field }) {
  const { fromWallClock, isoDate } = useServiceTime();
  const today = useToday();
  return (
    <DateTimeField
      mode="date"
      value={fromWallClock(value)}
      min={fromWallClock(min ?? today)}
      max={fromWallClock(max ?? addDays(today, limits.travelDaysAhead))}
      onChange={(moment) => onChange(isoDate(moment))}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ location: { justifyContent: "center" } });
