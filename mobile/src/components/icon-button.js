import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "@/design/tokens";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

/** `captioned` also writes the label under it. `count` is a badge, as for unread messages. */
export function IconButton({ icon, label, tone, captioned, count, style, ...props }) {
  return (
    <Tappable label={count ? `${label} (${count})` : label} style={[styles.button, style]} {...props}>
      <View style={styles.face}>
        <Icon icon={icon} tone={tone} />
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="tiny" tone="onAccent" bold centred>
              {count}
            </Text>
          </View>
        )}
      </View>
      {captioned && (
        <Text variant="small" tone="soft" centred>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: space.xxs },
  face: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.panel
  },
  count: {
    position: "absolute",
    top: -6,
    right: -6,
    minWidth: 18,
    paddingHorizontal: space.xxs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.cyan
  }
});
