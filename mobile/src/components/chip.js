import { StyleSheet, View } from "react-native";
import { colors, radii, space, tint } from "@/design/tokens";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

/** A button, or with `role` "radio" or "checkbox" a choice that says whether it is `selected`. */
export function Chip({ label, icon, selected, style, ...props }) {
  const tone = selected ? "cyan" : "text";
  return (
    <Tappable aria-checked={props.role && Boolean(selected)} style={[styles.target, style]} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Text variant="small" tone={tone} bold numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.wash
  },
  selected: { backgroundColor: tint(colors.cyan) },
  label: { flexShrink: 1 }
});
