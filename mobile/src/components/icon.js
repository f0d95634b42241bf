import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, tint } from "@/design/tokens";

/** The View keeps the icon above gradients in a browser, and out of screen readers. */
export function Icon({ icon: Glyph, tone = "text", size = 20, ...props }) {
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} {...props} />
    </View>
  );
}

export function IconDisc({ icon, tone = "cyan", size = sizes.target }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(colors[tone]) }]}>
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill }
});
