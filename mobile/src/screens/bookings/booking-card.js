import { StyleSheet, View } from "react-native";
import { Badge, Card, IconDisc, Row, Text } from "@/components";
import { space } from "@/design/tokens";

/** What every entry of My bookings shares. `badge` is a Badge's props. */
export function BookingCard({ icon, title, subtitle, badge, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconDisc icon={icon} />
        <View style={styles.words}>
          <Text bold numberOfLines={2}>
            {title}
          </Text>
          <Row spread wrap gap={space.xxs}>
            <Text variant="small" tone="muted" tabular style={styles.subtitle}>
              {subtitle}
            </Text>
            <Badge {...badge} />
          </Row>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The list would cut a shadow off at its sides.
  card: { padding: 14, boxShadow: "none" },
  words: { flex: 1, gap: 2 },
  subtitle: { flexShrink: 1 }
});
