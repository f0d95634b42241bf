import { StyleSheet } from "react-native";
import { Icon, Row, Text } from "@/components";
import { space } from "@/design/tokens";

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export function IconLine({ icon, tone = "cyan", text, style }) {
  return (
    <Row gap={space.xs} style={style}>
      <Icon icon={icon} tone={tone} size={16} />
      <Text variant="small" tone="soft" style={styles.words}>
        {text}
      </Text>
    </Row>
  );
}

export function ValueLine({ label, value, tone = "text" }) {
  return (
    <Row spread>
      <Text tone="soft" style={styles.words}>
        {label}
      </Text>
      <Text tone={tone} bold={tone !== "muted"} tabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
