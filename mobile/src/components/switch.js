import { StyleSheet, View } from "react-native";
import { colors, radii } from "@/design/tokens";
import { ListRow } from "./list-row";

/** The whole row is the control, so that its words can be tapped too. */
export function Switch({ label, hint, value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      label={label}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      lines={0}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.wash
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.cyan, backgroundColor: colors.cyan },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.onAccent }
});
