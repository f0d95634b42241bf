import { StyleSheet, View } from "react-native";
import { colors, radii, space, tint } from "@/design/tokens";
import { Tappable } from "./tappable";
import { Text } from "./text";

export function Segmented({ label, options, value, onChange, style }) {
  const hasSelection = options.some((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, options.length === 2 && styles.half]}
          >
            <View style={[styles.face, chosen && styles.chosen, !hasSelection && styles.outlined]}>
              <Text tone={chosen ? "text" : "soft"} bold={chosen} centred>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.control, backgroundColor: colors.wash },
  option: { flexGrow: 1, flexShrink: 1, padding: 3 },
  half: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radii.control - 2
  },
  // Without a highlighted option, the outline is the only sign that the options are buttons.
  outlined: { borderWidth: 1, borderColor: colors.outline },
  chosen: { backgroundColor: tint(colors.cyan, 0.18) }
});
