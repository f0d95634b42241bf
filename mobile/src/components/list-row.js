import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors, radii, space, tint } from "@/design/tokens";
import { Icon, IconDisc } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

/** Given `selected`, true or false, it is one of a set of choices. `lines` of 0 never cuts its words. */
export function ListRow({ icon, tone, left, title, subtitle, lines = 2, right, selected, style, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  const choice = selected !== undefined;
  const leadsOn = props.onPress && !choice && right === undefined;

  return (
    <Frame
      {...(choice && { role: "radio", "aria-checked": selected })}
      style={[styles.row, choice && styles.choice, selected && styles.selected, style]}
      {...props}
    >
      {icon ? <IconDisc icon={icon} tone={tone} /> : left}
      <View style={styles.words}>
        <Text bold numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" numberOfLines={lines}>
            {subtitle}
          </Text>
        )}
      </View>
      {leadsOn ? <Icon icon={ChevronRight} tone="muted" size={18} /> : right}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  choice: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.card
  },
  selected: { borderColor: tint(colors.cyan, 0.55), backgroundColor: tint(colors.cyan, 0.07) },
  words: { flex: 1 }
});
