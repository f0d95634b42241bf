import { formatMoney } from "@payana/common/money.js";
import { travelTitle } from "@payana/common/travel.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, ListRow, Text } from "@/components";
import { JourneyTimes } from "./journey-times";
import { dotted } from "./lines";
import { scarcityOf } from "./option-choice";

export function JourneyCard({ search: { mode, passengers }, journey, onPress }) {
  const { t } = useTranslation("travel");
  const [cheapest] = journey.options;

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        title={travelTitle(journey)}
        subtitle={dotted(cheapest.name, scarcityOf(t, cheapest))}
        right={
          <View style={styles.price}>
            <Text variant="heading" tone="cyan" tabular>
              {formatMoney(cheapest.price)}
            </Text>
            <Text variant="tiny" tone="muted">
              {t("results.totalFor", { count: passengers })}
            </Text>
          </View>
        }
      />
      <JourneyTimes mode={mode} journey={journey} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { boxShadow: "none" }, price: { alignItems: "flex-end" } });
