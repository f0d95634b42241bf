import { plainDigits } from "@payana/common/inputs.js";
import { limits } from "@payana/common/limits.js";
import { StyleSheet, View } from "react-native";
import { CodeField as Cells } from "react-native-confirmation-code-field";
import { space } from "@/design/tokens";
import { Field, fieldBox } from "./field";
import { Text } from "./text";

const digitsOf = (text) => plainDigits(text).replace(/\D/g, "").slice(0, limits.codeDigits);

export function CodeField({ label, error, onChange, ...props }) {
  return (
    <Field label={label} error={error}>
      <Cells
        aria-label={label}
        cellCount={limits.codeDigits}
        // A pasted code may hold spaces, so it is cut only after they are dropped.
        maxLength={limits.label}
        inputMode="numeric"
        keyboardAppearance="dark"
        textContentType="oneTimeCode"
        onChangeText={(text) => onChange(digitsOf(text))}
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View key={index} aria-hidden style={[fieldBox({ focused: isFocused, error }), styles.cell]}>
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {symbol}
            </Text>
          </View>
        )}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.xs },
  cell: { flex: 1, justifyContent: "center", paddingHorizontal: 0 }
});
