import { EMERGENCY_NUMBER } from "@payana/common/emergencyNumber.js";
import { useLocalSearchParams } from "expo-router";
import Headset from "lucide-react-native/icons/headset";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Button, Icon, Row, Screen, Tappable, Text } from "@/components";
import { colors, radii, space, tint } from "@/design/tokens";
import { useService } from "@/hooks/use-service";
import { useOpenEmergency } from "@/screens/support/support-queries";
import { dial } from "@/services/dial";
import { useContacts } from "./safety-queries";
import { DeliveredSos, LocationOff, QueuedSos } from "./sos-progress";
import { queueSos, useQueuedSos } from "./sos-queue";
import { sosStage } from "./use-sos-delivery";
import { useSosPosition } from "./use-sos-position";

function Trigger({ onPress }) {
  const { t } = useTranslation("safety");
  const count = useContacts().data?.length;
  return (
    <View style={styles.trigger}>
      <Tappable onPress={onPress} style={styles.disc}>
        <Icon icon={Siren} tone="onAccent" size={40} />
        <Text variant="heading" tone="onAccent" centred>
          {t("sos.send")}
        </Text>
      </Tappable>
      <Text tone="soft" centred>
        {count ? t("sos.alerts", { count }) : t("sos.alertsTeam")}
      </Text>
    </View>
  );
}

/** Needs no network to open, and its calls stay pinned whatever becomes of the SOS. */
export function SosScreen() {
  const { t } = useTranslation("safety");
  const { bookingId } = useLocalSearchParams();
  const { supportPhone } = useService();
  const queued = useQueuedSos();
  const emergency = useOpenEmergency();
  const [wasOpen, setWasOpen] = useState(false);
  if (emergency && !wasOpen) setWasOpen(true);
  const position = useSosPosition({ enabled: true });
  const stage = sosStage(queued, emergency);
  const locationOff = position.data === null || position.errorUpdatedAt > position.dataUpdatedAt;
  const send = () => queueSos({ bookingId });

  function callPolice() {
    if (!stage) send();
    dial(EMERGENCY_NUMBER);
  }

  const footer = (
    <>
      <Text variant="small" tone="soft" centred>
        {t(stage ? "sos.policeNotTold" : "sos.callSendsToo")}
      </Text>
      <Row gap={space.xs} wrap>
        <Button
          variant="danger"
          icon={Phone}
          label={t("sos.call112")}
          onPress={callPolice}
          style={styles.call}
        />
        {supportPhone && (
          <Button
            variant="secondary"
            icon={Headset}
            label={t("support:call")}
            onPress={() => dial(supportPhone)}
            style={styles.call}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen back title={t("support:type.emergency")} footer={footer} contentStyle={styles.content}>
      {!stage && wasOpen && <Banner tone="success" icon={Headset} text={t("sos.closed")} />}
      {!stage && <Trigger onPress={send} />}
      {queued && <QueuedSos bookingId={queued.bookingId} />}
      {!queued && emergency && (
        <DeliveredSos emergency={emergency} stage={stage} located={!locationOff && Boolean(position.data)} />
      )}
      {locationOff && <LocationOff />}
      {!queued && emergency && <Button variant="text" tone="danger" label={t("sos.again")} onPress={send} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  trigger: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  disc: {
    minWidth: 148,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    margin: 24,
    padding: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    boxShadow: `0 0 0 12px ${tint(colors.danger, 0.2)}, 0 0 0 24px ${tint(colors.danger, 0.08)}`
  },
  call: { flexGrow: 1 }
});
