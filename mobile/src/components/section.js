import { StyleSheet, View } from "react-native";
import { colors, space } from "@/design/tokens";
import { Text } from "./text";

export function Section({ title, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <Text role="heading" aria-level={2} variant="small" tone="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  section: { gap: space.xs },
  title: { textTransform: "uppercase" },
  divider: { height: 1, backgroundColor: colors.hairline }
});
