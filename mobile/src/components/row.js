import { StyleSheet, View } from "react-native";
import { space } from "@/design/tokens";

export function Row({ gap = space.sm, spread, wrap, style, ...props }) {
  return (
    <View style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" }
});
