import { limits } from "@payana/common/limits.js";
import { transmissions } from "@payana/common/rides.js";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CarFront from "lucide-react-native/icons/car-front";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, Input, ListRow, MapScreen, Row, Segmented, Stepper, Text } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { ConfirmBar } from "./confirm-bar";
import { changeDraft } from "./draft";
import { PlanDialog } from "./plan-dialog";
import { PromoChip } from "./promo";
import { RoutePill } from "./route-pill";
import { TripEnds } from "./trip-ends";
import { useBookingForm } from "./use-booking-form";

export function DriverHireScreen() {
  const { t } = useTranslation("booking");
  const time = useServiceTime();
  const form = useBookingForm("driverHire");
  const { plan, estimate, ask } = form;
  const start = plan.scheduledAt ? time.dateTime(plan.scheduledAt) : t("hire.choose");

  return (
    <>
      <MapScreen
        back
        map={form.map}
        right={<RoutePill estimate={estimate.data} />}
        footer={<ConfirmBar form={form} chosen={estimate.data?.options[0]} label={t("hire.confirm")} />}
      >
        <Row>
          <View style={styles.words}>
            <Text role="heading" variant="title">
              {t("hire.title")}
            </Text>
            <Text variant="small" tone="muted">
              {t("hire.about")}
            </Text>
          </View>
          <View style={styles.promo}>
            <PromoChip form={form} />
          </View>
        </Row>
        <Segmented
          label={t("hire.transmission")}
          options={transmissions.map((value) => ({ value, label: t(`ride:transmission.${value}`) }))}
          value={plan.transmission}
          onChange={(transmission) => changeDraft({ transmission })}
        />
        <TripEnds form={form} />
        <ListRow
          title={t("startTime.driverHire")}
          right={
            <Chip
              icon={CalendarClock}
              label={start}
              aria-label={`${t("startTime.driverHire")}: ${start}`}
              selected={Boolean(plan.scheduledAt)}
              onPress={() => ask("scheduledAt")}
            />
          }
        />
        <Stepper
          label={t("hire.hours")}
          value={plan.hours}
          max={limits.hireHours}
          onChange={(hours) => changeDraft({ hours })}
        />
        <Input
          label={t("hire.car")}
          placeholder={t("hire.carExample")}
          icon={CarFront}
          autoCorrect={false}
          maxLength={limits.label}
          value={plan.riderCar}
          onChangeText={(riderCar) => changeDraft({ riderCar })}
        />
      </MapScreen>
      <PlanDialog form={form} />
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, promo: { maxWidth: "40%" } });
