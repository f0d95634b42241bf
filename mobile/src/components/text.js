import { Text as NativeText, StyleSheet } from "react-native";
import { colors, type } from "@/design/tokens";

export function Text({ variant = "body", tone = "text", bold, centred, tabular, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        { color: colors[tone] },
        bold && styles.bold,
        centred && styles.centred,
        tabular && styles.tabular,
        style
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  bold: { fontWeight: "700" },
  centred: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] }
});
