import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "@/design/tokens";
import { Button } from "./button";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

/** A notice that stays on the screen. `action` is the props of a text button. */
export function Banner({ tone = "cyan", icon, busy, title, text, action, style }) {
  return (
    <Card role="status" aria-live="polite" tone={tone} style={[styles.banner, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <View style={styles.words}>
        {Boolean(title) && <Text bold>{title}</Text>}
        {Boolean(text) && (
          <Text variant="small" tone="soft">
            {text}
          </Text>
        )}
      </View>
      {action && <Button variant="text" tone={tone} style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    borderRadius: radii.control
  },
  words: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: "40%" }
});
