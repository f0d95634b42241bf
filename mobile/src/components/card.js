import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { Platform, StyleSheet, View } from "react-native";
import { colors, gradients, radii, shadows, space, tint } from "@/design/tokens";
import { Tappable } from "./tappable";

/** `tone` marks it as live or chosen. A `floating` card blurs what passes under it. */
export function Card({ tone, floating, style, children, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  // Android cannot blur over Google's map, so the panel is solid there.
  const blurred = floating && Platform.OS !== "android";

  return (
    <Frame
      style={[
        styles.card,
        !blurred && styles.solid,
        tone && { borderColor: tint(colors[tone], 0.55) },
        style
      ]}
      {...props}
    >
      {blurred && <BlurView tint="dark" intensity={40} style={styles.layer} />}
      <LinearGradient colors={gradients.card} style={[styles.layer, blurred && styles.sheer]} />
      {tone && <View style={[styles.layer, { backgroundColor: tint(colors[tone], 0.07) }]} />}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    boxShadow: shadows.card
  },
  solid: { backgroundColor: colors.panel },
  layer: { position: "absolute", inset: 0, zIndex: -1, pointerEvents: "none" },
  sheer: { opacity: 0.9 }
});
