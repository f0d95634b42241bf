import { describeRideFare } from "@payana/common/fareLines.js";
import { formatMoney } from "@payana/common/money.js";
import { firstName } from "@payana/common/names.js";
import { router } from "expo-router";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Banner, Button, FareTable, Screen, Text } from "@/components";
import { useSmallScreen } from "@/hooks/use-small-screen";
import { Payment } from "./payment";
import { TripRecord } from "./trip-record";

function Total({ ride: { finalFare, estimateFare } }) {
  const { t } = useTranslation("trip");
  const difference = finalFare - estimateFare;
  const comparison = ["less", "same", "more"][Math.sign(difference) + 1];
  return (
    <View>
      <Text bold centred tabular style={styles.total}>
        {formatMoney(finalFare)}
      </Text>
      <Text variant="small" centred tone={difference > 0 ? "soft" : "success"}>
        {t(`pay.${comparison}`, { amount: formatMoney(Math.abs(difference)) })}
      </Text>
    </View>
  );
}

/** A completed ride: Pay until the driver confirms, and its receipt ever after. */
export function ReceiptScreen({ ride }) {
  const { t } = useTranslation("trip");
  const { id, paidAt, paymentMethod, rating, final } = ride;
  const name = firstName(ride.driver.name);
  const waiting = !paidAt && paymentMethod;
  const payment = !paidAt && <Payment ride={ride} name={name} />;
  // On a short screen the fare table would push the QR code out of the viewport.
  const showPaymentFirst = useSmallScreen().short;

  const footer = (waiting || !rating) && (
    <>
      {waiting && <Banner busy text={t("pay.waiting", { name })} />}
      {!rating && (
        <Button
          variant={paidAt ? "main" : "secondary"}
          label={t("rate.title")}
          onPress={() => router.push(`/ride/${id}/rate`)}
        />
      )}
    </>
  );

  return (
    <Screen
      back
      title={paidAt ? t("pay.receipt") : t("pay.title", { name })}
      right={
        <Badge tone={paidAt ? "success" : "cyan"} label={t(`ride:status.${paidAt ? "paid" : "completed"}`)} />
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <Total ride={ride} />
      {showPaymentFirst && payment}
      <FareTable lines={describeRideFare(t, ride)} total={ride.finalFare} estimated={ride.estimateFare} />
      {final.distanceSource !== "gps" && (
        <Banner tone="warning" icon={SatelliteDish} text={t(`ride:distanceSource.${final.distanceSource}`)} />
      )}
      {!showPaymentFirst && payment}
      <TripRecord ride={ride} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 }, total: { fontSize: 44, lineHeight: 54 } });
