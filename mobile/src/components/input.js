import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, sizes, space, type } from "@/design/tokens";
import { Field, fieldBox } from "./field";
import { Icon } from "./icon";

const keypads = {
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel", autoComplete: "tel" },
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
  digits: { inputMode: "numeric", autoComplete: "off" },
  code: { autoCapitalize: "characters", autoComplete: "off", autoCorrect: false }
};

export function Input({
  label,
  hideLabel,
  kind,
  error,
  hint,
  icon,
  left,
  right,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const track = (hasFocus, listener) => (event) => {
    setFocused(hasFocus);
    listener?.(event);
  };

  return (
    <Field label={!hideLabel && label} error={error} hint={hint} style={style}>
      <View style={fieldBox({ focused, error })}>
        {icon ? <Icon icon={icon} tone="muted" size={18} /> : left}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.cyan}
          onFocus={track(true, onFocus)}
          onBlur={track(false, onBlur)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...keypads[kind]}
          {...props}
        />
        {right}
      </View>
    </Field>
  );
}

export function FormInput({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    color: colors.text,
    fontSize: type.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: { minHeight: 104, paddingVertical: space.sm, textAlignVertical: "top" }
});
