import { formatMoney } from "@payana/common/money.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, ListRow, Section, Text } from "@/components";
import { space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { dotted } from "./lines";

const FEW = 5;

export const scarcityOf = (t, { left }) => left && left <= FEW && t("fewLeft", { count: left });

export const perksOf = (t, { perks }) => dotted(...perks.map((perk) => t(`perks.${perk}`)));

/** "free", "partial" or "none". */
export function refundKind({ refundable, freeCancellationUntil }, now) {
  if (!refundable) return "none";
  return freeCancellationUntil && new Date(freeCancellationUntil) > now ? "free" : "partial";
}

export function CancellationTerms({ option }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  const kind = refundKind(option, time.now());
  return (
    <Text variant="small" tone={kind === "free" ? "success" : "soft"}>
      {t(`terms.${kind}`, { until: time.dateTime(option.freeCancellationUntil) })}
    </Text>
  );
}

/** A result's fares or rooms, of which one is chosen. */
export function OptionChoice({ title, options, value, onChange }) {
  const { t } = useTranslation("travel");
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <Card
            key={option.quote}
            role="radio"
            aria-checked={option === value}
            tone={option === value ? "cyan" : undefined}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <ListRow
              title={option.name}
              subtitle={dotted(perksOf(t, option), scarcityOf(t, option))}
              lines={0}
              right={
                <Text variant="heading" tabular>
                  {formatMoney(option.price)}
                </Text>
              }
            />
            <CancellationTerms option={option} />
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.xs },
  option: { gap: space.xxs, paddingVertical: space.sm }
});
