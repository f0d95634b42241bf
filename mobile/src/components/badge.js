import { StyleSheet, View } from "react-native";
import { colors, radii, space, tint } from "@/design/tokens";
import { Text } from "./text";

export function Badge({ label, tone = "cyan", style }) {
  return (
    <View style={[styles.badge, { backgroundColor: tint(colors[tone]) }, style]}>
      <Text variant="tiny" tone={tone === "muted" ? "soft" : tone} bold centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.xs, paddingVertical: space.xxs, borderRadius: radii.pill }
});
