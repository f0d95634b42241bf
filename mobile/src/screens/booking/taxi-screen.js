import { bookingTypes, vehicleClasses } from "@payana/common/rides.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MapScreen, Segmented } from "@/components";
import { space } from "@/design/tokens";
import { ClassList } from "./class-list";
import { ConfirmBar } from "./confirm-bar";
import { changeDraft, DEFAULT_CLASS } from "./draft";
import { PlanDialog } from "./plan-dialog";
import { RoutePill } from "./route-pill";
import { TaxiChoices } from "./taxi-choices";
import { TripEnds } from "./trip-ends";
import { useBookingForm } from "./use-booking-form";

/** The list until its fares arrive, so that the sheet does not jump. */
const unpriced = (bookingType) =>
  vehicleClasses
    .filter((name) => name !== "auto" || bookingType === "city")
    .map((vehicleClass) => ({ vehicleClass }));

export function TaxiScreen() {
  const { t } = useTranslation("booking");
  const form = useBookingForm("taxi");
  const { plan, estimate } = form;
  const options = estimate.data?.options ?? unpriced(plan.bookingType);
  const offered = (name) => options.find(({ vehicleClass }) => vehicleClass === name);
  const chosen = offered(plan.vehicleClass) ?? offered(DEFAULT_CLASS) ?? options[0];
  const label = t("confirm", { name: t(`ride:vehicleClass.${chosen.vehicleClass}`) });

  return (
    <>
      <MapScreen
        back
        map={form.map}
        right={<RoutePill estimate={estimate.data} />}
        footer={<ConfirmBar form={form} chosen={chosen} label={label} />}
        contentStyle={styles.content}
      >
        <Segmented
          label={t("bookingType")}
          options={bookingTypes.map((value) => ({ value, label: t(`ride:bookingType.${value}`) }))}
          value={plan.bookingType}
          onChange={(bookingType) => changeDraft({ bookingType })}
        />
        <TripEnds form={form} withStops={plan.bookingType === "rental"} />
        <TaxiChoices form={form} />
        <ClassList
          options={options}
          chosen={chosen}
          partySize={plan.partySize}
          loading={estimate.isFetching}
          onChoose={(vehicleClass) => changeDraft({ vehicleClass })}
        />
      </MapScreen>
      <PlanDialog form={form} />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xs, paddingTop: space.md, paddingBottom: 0 } });
