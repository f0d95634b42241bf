import { formatMoney } from "@payana/common/money.js";
import { firstName } from "@payana/common/names.js";
import { rideTitle } from "@payana/common/rideWords.js";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, ListRow } from "@/components";
import { space } from "@/design/tokens";
import { openRide, useCurrentRide } from "./current-ride";

export function CurrentRideCard() {
  const { t } = useTranslation("booking");
  const ride = useCurrentRide();
  if (!ride) return null;

  const { status, driver, finalFare } = ride;
  const tone = status === "completed" ? "warning" : "cyan";
  return (
    <Card tone={tone} onPress={() => openRide(ride)} style={styles.card}>
      <ListRow
        icon={CarTaxiFront}
        tone={tone}
        lines={1}
        title={t(`home.ride.${status}`, {
          driver: driver && firstName(driver.name),
          fare: formatMoney(finalFare)
        })}
        subtitle={rideTitle(t, ride)}
        right={<Icon icon={ChevronRight} tone={tone} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
