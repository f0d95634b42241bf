import { formatMoney } from "@payana/common/money.js";
import { fitsParty, seatsByClass } from "@payana/common/rides.js";
import { vehicleBox, vehicleShapes } from "@payana/common/vehicleShapes.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ListRow, Text } from "@/components";
import { colors, radii, space } from "@/design/tokens";
import { useSmallScreen } from "@/hooks/use-small-screen";

function VehiclePicture({ vehicleClass, faint }) {
  const width = useSmallScreen().narrow ? 48 : 64;
  return (
    <View aria-hidden style={faint && styles.faint}>
      <Svg width={width} height={width / 2} viewBox={`0 0 ${vehicleBox.width} ${vehicleBox.height}`}>
        {vehicleShapes[vehicleClass].map(({ part, d, fill }) => (
          <Path key={part} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}

function Price({ option: { total, discount }, loading }) {
  if (total === undefined) return loading && <View style={styles.awaited} />;
  return (
    <View style={styles.price}>
      <Text variant="heading" tabular>
        {formatMoney(total)}
      </Text>
      {discount > 0 && (
        <Text aria-hidden variant="tiny" tone="muted" tabular style={styles.struck}>
          {formatMoney(total + discount)}
        </Text>
      )}
    </View>
  );
}

/** An option without a `total` has not been priced yet. */
export function ClassList({ options, chosen, partySize, loading, onChoose }) {
  const { t } = useTranslation("ride");
  return (
    <View role="radiogroup" aria-label={t("booking:vehicle")} aria-busy={loading}>
      {options.map((option) => {
        const { vehicleClass } = option;
        return (
          <ListRow
            key={vehicleClass}
            left={<VehiclePicture vehicleClass={vehicleClass} faint={!fitsParty(vehicleClass, partySize)} />}
            title={t(`vehicleClass.${vehicleClass}`)}
            subtitle={t(`vehicleNote.${vehicleClass}`, { seats: seatsByClass[vehicleClass] })}
            right={<Price option={option} loading={loading} />}
            selected={option === chosen}
            onPress={() => onChoose(vehicleClass)}
            style={styles.row}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, gap: 10, paddingVertical: space.xxs, paddingLeft: space.xs },
  faint: { opacity: 0.35 },
  price: { alignItems: "flex-end" },
  struck: { marginTop: -2, textDecorationLine: "line-through" },
  awaited: { width: 44, height: space.md, borderRadius: radii.pill, backgroundColor: colors.wash }
});
