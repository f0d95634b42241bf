import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "@/design/tokens";
import { Text } from "./text";

/** `error` is a catalogue key from a schema, or words from the server. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="danger">
      {/^\w+:\S+$/.test(error) ? t(error) : error}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="small" tone="soft">
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {Boolean(hint && !error) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const fieldBox = ({ focused, error }) => [
  styles.box,
  focused && styles.focused,
  error && styles.wrong
];

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.wash
  },
  focused: { borderColor: colors.cyan },
  wrong: { borderColor: colors.danger }
});
