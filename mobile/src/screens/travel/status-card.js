import { formatMoney } from "@payana/common/money.js";
import { setStringAsync } from "expo-clipboard";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import CreditCard from "lucide-react-native/icons/credit-card";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, IconButton, ListRow, Row, Text } from "@/components";
import { showNotice } from "@/services/toasts";
import { stateOf, stateTones } from "./booking-state";

const icons = { payment: CreditCard, confirmed: CircleCheck, cancelled: CircleX, failed: CircleAlert };

export function StatusCard({ booking }) {
  const { reference, refund, summary } = booking;
  const { t } = useTranslation("travel");
  const state = stateOf(booking);
  const tone = stateTones[state];
  const copy = () => setStringAsync(reference).then(() => showNotice(t("booking.copied")));
  const explanation = t(`states.${state}.${refund ? "refunded" : "text"}`, {
    partner: summary.partnerName,
    refund: formatMoney(refund)
  });

  return (
    <Card tone={tone}>
      <ListRow
        role="status"
        aria-live="polite"
        icon={icons[state] ?? Clock}
        tone={tone}
        title={t(`states.${state}.title`)}
        subtitle={explanation}
        lines={0}
      />
      {reference && (
        <>
          <Divider />
          <Row>
            <View style={styles.reference}>
              <Text variant="small" tone="muted">
                {t("booking.reference")}
              </Text>
              <Text variant="display" selectable style={styles.code}>
                {reference}
              </Text>
            </View>
            <IconButton icon={Copy} label={t("booking.copy")} onPress={copy} />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ reference: { flex: 1 }, code: { letterSpacing: 2 } });
