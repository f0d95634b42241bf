import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "@/design/tokens";
import { Text } from "./text";

/** Named steps, lit up to the index `current`. */
export function ProgressBar({ label, steps, current }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={steps.length}
      aria-valuenow={current + 1}
      aria-valuetext={steps[current]}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= current && styles.reached]} />
          <Text variant="tiny" maxFontSizeMultiplier={1.2} tone={index <= current ? "text" : "muted"}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: space.xxs },
  step: { flex: 1, gap: space.xxs },
  bar: { height: 3, borderRadius: radii.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.cyan }
});
