import { EMERGENCY_NUMBER } from "@payana/common/emergencyNumber.js";
import { reportForm } from "@payana/common/support.js";
import Phone from "lucide-react-native/icons/phone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, DiscardGuard, EmptyState, FormInput, goBack, Screen, Text } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { support } from "@/screens/support/support-queries";
import { DriverCard } from "@/screens/trip/driver-card";
import { RideFromRoute } from "@/screens/trip/ride-from-route";
import { dial } from "@/services/dial";
import { SosButton } from "./ride-controls";

function Report({ ride }) {
  const { t } = useTranslation("safety");
  // The report is about the driver whom the rider saw, even if the ride finds another meanwhile.
  const [seen] = useState(ride);
  const form = useCheckedForm(reportForm, { text: "" });
  const report = useAction({
    run: ({ text }, key) =>
      support.open({ type: "identityReport", bookingId: ride.id, driverId: seen.driverId, text }, key),
    form,
    refresh: ["bookings", "support"]
  });
  const when = ride.startedAt ? "onTrip" : "beforeStart";

  const footer = (
    <>
      {report.isSuccess ? (
        <Button label={t("report.back")} onPress={goBack} />
      ) : (
        <Button
          variant="danger"
          label={t("report.send")}
          busy={report.isPending}
          onPress={form.handleSubmit(report.start)}
        />
      )}
      <Button
        variant="secondary"
        icon={Phone}
        label={t("report.police")}
        onPress={() => dial(EMERGENCY_NUMBER)}
      />
    </>
  );

  return (
    <Screen back title={t("actions.report")} right={<SosButton ride={ride} />} footer={footer}>
      {report.isSuccess ? (
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title={t("report.sent")}
          text={t(`report.${when}.next`)}
        />
      ) : (
        <>
          {seen.driver && <DriverCard ride={seen} />}
          <Text tone="soft">{t(`report.${when}.intro`)}</Text>
          <FormInput form={form} name="text" label={t("report.label")} multiline />
          <DiscardGuard when={form.formState.isDirty} />
        </>
      )}
    </Screen>
  );
}

export const ReportScreen = () => <RideFromRoute screen={Report} />;
