import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fieldBox } from "@/components";
import { colors, sizes, space } from "@/design/tokens";
import { PlaceField } from "@/screens/places/place-field";

/** The pickup beside the destination, or beside a rental's stops. */
export function TripEnds({ form: { plan, locating, ask }, withStops }) {
  const { t } = useTranslation("booking");
  const count = plan.stops.length;

  return (
    <View style={[fieldBox({}), styles.box]}>
      <PlaceField
        compact
        mark="pickup"
        label={t("pickup")}
        value={plan.pickup?.label}
        placeholder={t(locating ? "locating" : "typePickup")}
        onPress={() => ask("pickup")}
      />
      <View style={styles.rule} />
      {withStops ? (
        <PlaceField
          compact
          mark="stops"
          label={t("stops.title")}
          value={count > 0 ? t("stops.count", { count }) : null}
          placeholder={t("stops.optional")}
          onPress={() => router.navigate("/stops")}
        />
      ) : (
        <PlaceField
          compact
          mark="destination"
          label={t("destination")}
          value={plan.destination?.label}
          placeholder={t("searchDestination")}
          onPress={() => ask("destination")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.target, gap: 10, paddingHorizontal: space.sm },
  rule: { width: 1, height: space.xl, backgroundColor: colors.hairline }
});
