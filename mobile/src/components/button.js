import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, gradients, radii, sizes, space } from "@/design/tokens";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

const tones = { main: "onAccent", secondary: "text", danger: "onAccent", text: "cyan" };

export function Button({
  label,
  variant = "main",
  tone = tones[variant],
  icon,
  busy,
  disabled,
  compact,
  style,
  ...props
}) {
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={Boolean(busy)}
      style={[styles.button, compact && styles.compact, styles[variant], busy && styles.busy, style]}
      {...props}
    >
      {variant === "main" && (
        <LinearGradient
          colors={gradients.action}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text tone={tone} bold centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    overflow: "hidden",
    borderRadius: radii.control
  },
  compact: { minHeight: sizes.target, borderRadius: radii.pill },
  main: { backgroundColor: gradients.action[1] },
  secondary: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.wash },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.target, paddingHorizontal: space.xxs },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 }
});
