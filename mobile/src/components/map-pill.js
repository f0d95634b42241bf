import { StyleSheet } from "react-native";
import { radii, sizes, space } from "@/design/tokens";
import { Card } from "./card";
import { Text } from "./text";

/** A few words that float over a map. */
export function MapPill({ left, label }) {
  return (
    <Card floating style={styles.pill}>
      {left}
      <Text bold tabular numberOfLines={1}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: 0,
    borderRadius: radii.pill
  }
});
