import { StyleSheet, View } from "react-native";
import { Tappable, Text } from "@/components";
import { colors, mapColors, radii, space } from "@/design/tokens";

/** One end of a trip, marked as on the map. `mark` is "pickup", "destination" or "stops". */
export function PlaceField({ mark, label, value, placeholder, compact, style, ...props }) {
  const shown = value ?? placeholder;
  return (
    <Tappable
      label={`${label}: ${shown}`}
      style={[styles.field, compact && styles.compact, style]}
      {...props}
    >
      <View style={[styles.mark, styles[mark]]} />
      <Text
        variant={compact ? "small" : "body"}
        tone={value ? "text" : "muted"}
        numberOfLines={compact ? 2 : 1}
        style={styles.words}
      >
        {shown}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: space.sm },
  compact: { gap: space.xs },
  mark: { width: 10, height: 10, borderRadius: radii.pill },
  pickup: { backgroundColor: mapColors.pickup },
  destination: { borderRadius: 2, backgroundColor: mapColors.destination },
  stops: { backgroundColor: colors.soft },
  words: { flex: 1 }
});
