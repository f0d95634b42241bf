import { ridesApi } from "@payana/common/api/rides.js";
import { cancellableStatuses, shownStatus } from "@payana/common/rides.js";
import { router } from "expo-router";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, ListRow, Row } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useServiceTime } from "@/hooks/use-service";
import { http } from "@/services/http";
import { showNotice } from "@/services/toasts";
import { dotted } from "./lines";

const rides = ridesApi(http);

export function CabCard({ cab }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  return (
    <Card>
      <ListRow
        icon={CarTaxiFront}
        title={t("cab.yours")}
        subtitle={dotted(
          cab.scheduledAt && time.dateTime(cab.scheduledAt),
          t(`ride:status.${shownStatus(cab)}`)
        )}
        onPress={() => router.push(`/ride/${cab.id}`)}
      />
    </Card>
  );
}

/** A cab outlives its cancelled ticket until the rider says otherwise. */
export const hasLeftoverCab = ({ status, cab }) =>
  status === "cancelled" && cancellableStatuses.includes(cab?.status);

export function CabQuestion({ booking: { cab, summary } }) {
  const { t } = useTranslation("travel");
  const [answered, setAnswered] = useState(false);
  const cancel = useAction({
    run: () => rides.cancel(cab.id),
    refresh: ["bookings"],
    onSuccess() {
      setAnswered(true);
      showNotice(t("cab.cancelled"));
    }
  });
  if (answered) return null;

  return (
    <Card tone="warning">
      <ListRow
        role="alert"
        title={t("cab.stillNeeded")}
        subtitle={t("cab.stillBooked", { terminal: summary.from.name })}
        lines={0}
      />
      <Row>
        <Button
          variant="secondary"
          label={t("cab.keep")}
          onPress={() => setAnswered(true)}
          style={styles.answer}
        />
        <Button
          variant="danger"
          label={t("cab.cancel")}
          busy={cancel.isPending}
          onPress={cancel.start}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
