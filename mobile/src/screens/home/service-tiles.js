import { router } from "expo-router";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import KeyRound from "lucide-react-native/icons/key-round";
import Plane from "lucide-react-native/icons/plane";
import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, IconDisc, Tappable, Text } from "@/components";
import { colors, radii, space } from "@/design/tokens";
import { useSmallScreen } from "@/hooks/use-small-screen";

const tiles = [
  { name: "taxi", icon: CarTaxiFront },
  { name: "driverHire", icon: KeyRound },
  { name: "flight", icon: Plane, href: "/travel/flight" },
  { name: "bus", icon: Bus, href: "/travel/bus" },
  { name: "train", icon: TrainFront, href: "/travel/train" },
  { name: "hotel", icon: BedDouble, href: "/hotels" }
];

export function ServiceTiles({ onRide }) {
  const { t } = useTranslation("booking");
  const { short } = useSmallScreen();
  return (
    <View style={styles.grid}>
      {tiles.map(({ name, icon, href }) => (
        <Tappable
          key={name}
          onPress={() => (href ? router.navigate(href) : onRide({ kind: name }))}
          style={[styles.tile, short && styles.flat]}
        >
          {short ? <Icon icon={icon} tone="cyan" size={18} /> : <IconDisc icon={icon} />}
          <Text variant="small" bold centred>
            {t(`home.tiles.${name}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.wash
  },
  flat: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: radii.control
  }
});
