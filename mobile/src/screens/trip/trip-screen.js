import { cancellableStatuses } from "@payana/common/rides.js";
import Headset from "lucide-react-native/icons/headset";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, ProgressBar, Row } from "@/components";
import { SosButton, TripActions } from "@/screens/safety/ride-controls";
import { DriverCard } from "./driver-card";
import { CancelRideButton, TripEndedButton } from "./ending-buttons";
import { FareSummary } from "./fare-summary";
import { LiveMapScreen } from "./live-map-screen";
import { OtpCard } from "./otp-card";
import { RentalUse } from "./rental-use";
import { TripHeadline } from "./trip-headline";

const steps = ["assigned", "arriving", "started", "completed"];

export function TripScreen({ ride }) {
  const { t } = useTranslation("trip");
  const beforeStart = cancellableStatuses.includes(ride.status);

  const footer = (
    <Row>
      <FareSummary ride={ride} style={styles.fare} />
      {beforeStart && <CancelRideButton ride={ride} variant="text" style={styles.ending} />}
      {!beforeStart && !ride.reportedEndedAt && <TripEndedButton ride={ride} style={styles.ending} />}
    </Row>
  );

  return (
    <LiveMapScreen ride={ride} right={<SosButton ride={ride} />} footer={footer}>
      <TripHeadline ride={ride} />
      <ProgressBar
        label={t("progress")}
        steps={steps.map((step) => t(`ride:status.${step}`))}
        current={steps.indexOf(ride.status)}
      />
      <DriverCard ride={ride} />
      {beforeStart && <OtpCard otp={ride.otp} />}
      {!beforeStart && ride.rates.package && <RentalUse ride={ride} />}
      {ride.reportedEndedAt && <Banner icon={Headset} text={t("reportEnded.sent")} />}
      <TripActions ride={ride} />
    </LiveMapScreen>
  );
}

const styles = StyleSheet.create({ fare: { flex: 1 }, ending: { maxWidth: "55%" } });
