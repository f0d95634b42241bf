import { ridesApi } from "@payana/common/api/rides.js";
import { cancellableStatuses, shownStatus } from "@payana/common/rides.js";
import { router, useIsFocused } from "expo-router";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, ConfirmDialog, ListRow } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useServiceTime } from "@/hooks/use-service";
import { http } from "@/services/http";
import { showNotice } from "@/services/toasts";
import { dotted } from "./lines";

const rides = ridesApi(http);

/** A ticket's cab. It outlives a cancelled ticket until the rider says otherwise. */
export function CabCard({ booking: { cab, status, summary } }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  const inView = useIsFocused();
  const [answered, setAnswered] = useState(false);
  const cancel = useAction({
    run: () => rides.cancel(cab.id),
    refresh: ["bookings"],
    onSuccess() {
      setAnswered(true);
      showNotice(t("cab.cancelled"));
    }
  });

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
      <ConfirmDialog
        danger
        open={inView && !answered && status === "cancelled" && cancellableStatuses.includes(cab.status)}
        title={t("cab.stillNeeded")}
        text={t("cab.stillBooked", { terminal: summary.from.name })}
        confirmLabel={t("cab.cancel")}
        cancelLabel={t("cab.keep")}
        busy={cancel.isPending}
        onConfirm={cancel.start}
        onClose={() => setAnswered(true)}
      />
    </Card>
  );
}
