import CircleX from "lucide-react-native/icons/circle-x";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "@/components";
import { planAgain } from "./plan-again";
import { RideDetails } from "./ride-details";

const looks = { cancelled: { icon: CircleX, tone: "danger" }, noDriver: { icon: SearchX, tone: "warning" } };

/** A ride that was cancelled, or that found no driver. */
export function UnriddenScreen({ ride }) {
  const { t } = useTranslation("trip");
  const { status, promoCode, returnAt } = ride;
  const again = (pickTime) => planAgain(ride, { promoCode, returnAt, pickTime });

  const footer =
    status === "noDriver" ? (
      <>
        <Button label={t("common:retry")} onPress={again} />
        <Button variant="secondary" label={t("noDriver.schedule")} onPress={() => again(true)} />
      </>
    ) : (
      <Button label={t("bookAgain")} onPress={again} />
    );

  return (
    <Screen back title={t("yourRide")} footer={footer}>
      <EmptyState {...looks[status]} title={t(`${status}.title`)} text={t(`${status}.text`)} />
      <RideDetails ride={ride} />
    </Screen>
  );
}
