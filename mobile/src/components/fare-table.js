import { formatMoney } from "@payana/common/money.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/design/tokens";
import { Card } from "./card";
import { Row } from "./row";
import { Text } from "./text";

function Line({ label, rate, estimated, amount, ...text }) {
  return (
    <Row accessible gap={space.xxs}>
      <View style={styles.label}>
        <Text {...text}>{label}</Text>
        {Boolean(rate) && (
          <Text variant="small" tone="muted">
            {rate}
          </Text>
        )}
      </View>
      {Boolean(estimated) && (
        <Text tabular variant={text.variant} tone="muted" style={styles.amount}>
          {estimated}
        </Text>
      )}
      <Text tabular style={styles.amount} {...text}>
        {amount}
      </Text>
    </Row>
  );
}

/** The `lines` of common/fareLines.js. Given what was `estimated`, it sets that beside the final fare. */
export function FareTable({ lines, total, estimated }) {
  const { t } = useTranslation("ride");
  const compares = estimated !== undefined;
  const amounts = (line) => ({
    estimated: compares && formatMoney(line.estimated),
    amount: formatMoney(line.amount)
  });

  return (
    <Card style={styles.table}>
      {compares && <Line variant="small" tone="muted" estimated={t("estimate")} amount={t("final")} />}
      {lines.map((line) => (
        <Line key={line.code} label={line.label} rate={!compares && line.rate} {...amounts(line)} />
      ))}
      <Line bold label={t("total")} {...amounts({ estimated, amount: total })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6, paddingVertical: space.sm },
  label: { flex: 1 },
  amount: { minWidth: 56, textAlign: "right" }
});
