import { scheduleWindow } from "@payana/common/rides.js";
import { formatDuration } from "@payana/common/units.js";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Banner, Button, Card, Divider, Icon, ListRow, Sheet, Text } from "@/components";
import { colors } from "@/design/tokens";
import { useAction } from "@/hooks/use-action";
import { useServiceTime } from "@/hooks/use-service";
import { planRide } from "@/screens/booking/plan-ride";
import { choosePlace } from "@/screens/places/choose-place";
import { ValueLine } from "./lines";
import { travel } from "./travel-queries";

/** Shows how the pickup time follows from the departure, then hands over to the taxi screen. */
function CabPlan({ booking, plan, onClose }) {
  const { t } = useTranslation("travel");
  const time = useServiceTime();

  function seeFares() {
    onClose();
    planRide({ ...plan, travelBookingId: booking.id });
  }

  return (
    <Sheet
      title={t("cab.add")}
      onClose={onClose}
      footer={<Button label={t("cab.fares")} onPress={seeFares} />}
    >
      <Text tone="soft">{t("route", { from: plan.pickup.label, to: plan.destination.label })}</Text>
      {plan.late && <Banner tone="warning" icon={TriangleAlert} text={t("cab.late")} />}
      <Card>
        <ValueLine
          tone="cyan"
          label={t("cab.pickup")}
          value={plan.scheduledAt ? time.dateTime(plan.scheduledAt) : t("cab.now")}
        />
        <Divider />
        <ValueLine label={t("cab.reach")} value={time.time(plan.reachBy)} />
        <ValueLine label={t("cab.depart")} value={time.time(booking.startAt)} />
      </Card>
      <Text variant="small" tone="muted">
        {t("cab.drive", { drive: formatDuration(t, plan.driveSeconds) })}
      </Text>
    </Sheet>
  );
}

export function AddCab({ booking }) {
  const { t } = useTranslation("travel");
  const now = useServiceTime().now();
  const planning = useAction({
    run: async (pickup) => ({ ...(await travel.planCab(booking.id, pickup)), pickup })
  });

  if (new Date(booking.startAt) > scheduleWindow(now).latest) {
    return <Banner icon={CarTaxiFront} tone="muted" text={t("cab.tooEarly")} />;
  }

  async function begin() {
    const pickup = await choosePlace({ title: t("cab.choosePickup") });
    if (pickup) planning.start(pickup);
  }

  return (
    <>
      <Card tone="cyan" onPress={begin}>
        <ListRow
          icon={CarTaxiFront}
          title={t("cab.add")}
          subtitle={t("cab.offer", { terminal: booking.summary.from.name })}
          lines={0}
          right={
            planning.isPending ? (
              <ActivityIndicator aria-hidden color={colors.cyan} />
            ) : (
              <Icon icon={Plus} tone="cyan" />
            )
          }
        />
      </Card>
      {planning.data && <CabPlan booking={booking} plan={planning.data} onClose={planning.reset} />}
    </>
  );
}
