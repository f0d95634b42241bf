import { formatMoney } from "@payana/common/money.js";
import { formatDistance, formatDuration } from "@payana/common/units.js";
import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Row, Text } from "@/components";
import { colors, radii, space } from "@/design/tokens";
import { useLive } from "@/hooks/use-ride";

const NEARLY = 0.8;

/** How much of a rental's package is used, with a notice at 80% and at 100%. */
export function RentalUse({ ride }) {
  const { t } = useTranslation("trip");
  const soFar = useLive(ride, (live) => live.soFar);
  if (!soFar) return null;

  const { km, hours } = ride.rates.package;
  const gauges = [
    { name: "km", used: soFar.metres, all: km * 1000, format: formatDistance },
    { name: "time", used: soFar.seconds, all: hours * 3600, format: formatDuration }
  ].map((gauge) => ({ ...gauge, share: Math.min(1, gauge.used / gauge.all) }));
  const notices = gauges
    .filter(({ share }) => share >= NEARLY)
    .map(({ name, share }) =>
      t(`rental.${name}.${share < 1 ? "nearly" : "over"}`, { rate: formatMoney(ride.rates.perKm) })
    );

  return (
    <>
      <Row gap={space.md}>
        {gauges.map(({ name, used, all, format, share }) => (
          <View key={name} style={styles.gauge}>
            <Text variant="small" tabular>
              {t("rental.used", { used: format(t, used), all: format(t, all) })}
            </Text>
            <View style={styles.track}>
              <View style={[styles.fill, share >= NEARLY && styles.nearly, { width: `${share * 100}%` }]} />
            </View>
          </View>
        ))}
      </Row>
      {notices.length > 0 && <Banner tone="warning" icon={Gauge} text={notices.join(" ")} />}
    </>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, gap: space.xxs },
  track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.hairline },
  fill: { height: 6, backgroundColor: colors.cyan },
  nearly: { backgroundColor: colors.warning }
});
