import { Pressable, StyleSheet } from "react-native";
import { sizes } from "@/design/tokens";

/** The base of every control: a role, a thumb-sized target and a sign of being pressed. */
export function Tappable({ role = "button", label, disabled, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 }
});
