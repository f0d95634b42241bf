import { describeRideFare } from "@payana/common/fareLines.js";
import { formatMoney } from "@payana/common/money.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FareTable, Sheet, Tappable, Text } from "@/components";
import { useLive } from "@/hooks/use-ride";
import { RideDetails } from "./ride-details";

/** The estimate, or on the road the fare so far. It opens the fare's lines and the ride's details. */
export function FareSummary({ ride, style }) {
  const { t } = useTranslation("trip");
  const [open, setOpen] = useState(false);
  const soFar = useLive(ride, (live) => live.soFar?.total ?? null);
  const estimated = t("fare.estimated", { amount: formatMoney(ride.estimateFare) });

  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={[styles.summary, style]}>
        <Text bold tabular>
          {soFar === null ? estimated : t("fare.soFar", { amount: formatMoney(soFar) })}
        </Text>
        <Text variant="small" tone="cyan">
          {soFar === null ? t("fare.details") : estimated}
        </Text>
      </Tappable>
      <Sheet open={open} title={t("fare.details")} onClose={() => setOpen(false)}>
        <FareTable lines={describeRideFare(t, ride)} total={ride.estimateFare} />
        <Text variant="small" tone="muted">
          {t("fare.promise")}
        </Text>
        <RideDetails ride={ride} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: "center" } });
