import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Icon, Row, Sheet, Tappable, Text } from "@/components";
import { colors, space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";

function Vehicle({ ride: { vehicle, riderCar, transmission } }) {
  const { t } = useTranslation("trip");
  return (
    <View style={styles.vehicle}>
      {vehicle ? (
        <Text bold tone="onAccent" centred style={styles.plate}>
          {vehicle.plate}
        </Text>
      ) : (
        <Text bold>{t("driver.yourCar")}</Text>
      )}
      <Text variant="small" tone="muted" numberOfLines={2} style={styles.model}>
        {vehicle?.model ?? riderCar ?? t(`ride:transmission.${transmission}`)}
      </Text>
    </View>
  );
}

/** Who is driving what. The photo opens large, to hold beside the face at the wheel. */
export function DriverCard({ ride }) {
  const { t } = useTranslation("trip");
  const time = useServiceTime();
  const [enlarged, setEnlarged] = useState(false);
  const { name, photoUrl, rating, faceVerifiedAt } = ride.driver;
  const photo = { name, photoUrl, label: t("driver.photo", { name }), tone: "success" };
  const verifiedToday = time.isoDate(faceVerifiedAt) === time.isoDate(time.now());
  const faceCheck = (format, variant) =>
    faceVerifiedAt && (
      <Text variant={variant} tone="success">
        {t("driver.faceVerified", { time: format(faceVerifiedAt) })}
      </Text>
    );

  return (
    <Row gap={10}>
      <Tappable label={t("driver.enlarge")} onPress={() => setEnlarged(true)}>
        <Avatar {...photo} />
      </Tappable>
      <View style={styles.person}>
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        <Row gap={space.xxs}>
          <Icon icon={Star} tone="warning" fill={colors.warning} size={12} />
          <Text variant="small" tone="warning">
            {rating?.toFixed(1) ?? t("driver.unrated")}
          </Text>
        </Row>
        {faceCheck(verifiedToday ? time.time : time.day, "tiny")}
      </View>
      <Vehicle ride={ride} />

      <Sheet open={enlarged} title={name} onClose={() => setEnlarged(false)}>
        <View style={styles.enlarged}>
          <Avatar {...photo} size={260} />
          {faceCheck(time.dateTime)}
          {!ride.endedAt && (
            <Text tone="soft" centred>
              {t("driver.compare")}
            </Text>
          )}
        </View>
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { flex: 1 },
  vehicle: { maxWidth: "46%", alignItems: "flex-end", gap: 2 },
  plate: {
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    overflow: "hidden",
    borderRadius: space.xs,
    backgroundColor: colors.warning
  },
  model: { textAlign: "right" },
  enlarged: { alignItems: "center", gap: space.sm }
});
