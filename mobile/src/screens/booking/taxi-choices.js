import { rentalPackages, tripWays } from "@payana/common/rides.js";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Undo2 from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components";
import { space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { useSmallScreen } from "@/hooks/use-small-screen";
import { changeDraft } from "./draft";
import { PromoChip } from "./promo";

function Choice({ plan, field, value, label }) {
  return (
    <Chip
      role="radio"
      label={label}
      selected={plan[field] === value}
      onPress={() => changeDraft({ [field]: value })}
    />
  );
}

/** When, for how many and with which promo, below what only a rental or an outstation trip asks. */
export function TaxiChoices({ form }) {
  const { t } = useTranslation("booking");
  const time = useServiceTime();
  const { narrow } = useSmallScreen();
  const { plan, ask } = form;
  const { bookingType, scheduledAt, returnAt } = plan;

  return (
    <View style={styles.choices}>
      {bookingType === "rental" && (
        <View style={styles.row}>
          {Object.entries(rentalPackages).map(([name, size]) => (
            <Choice
              key={name}
              plan={plan}
              field="rentalPackage"
              value={name}
              label={t("ride:rentalPackage", size)}
            />
          ))}
        </View>
      )}
      {bookingType === "outstation" && (
        <View style={styles.row}>
          {tripWays.map((way) => (
            <Choice key={way} plan={plan} field="tripWay" value={way} label={t(`ride:tripWay.${way}`)} />
          ))}
          {plan.tripWay === "roundTrip" && (
            <Chip
              icon={Undo2}
              label={returnAt ? time.dateTime(returnAt) : t("returnDate")}
              aria-label={returnAt ? `${t("returnDate")}: ${time.dateTime(returnAt)}` : undefined}
              selected={Boolean(returnAt)}
              onPress={() => ask("returnAt")}
            />
          )}
        </View>
      )}
      <View style={styles.row}>
        <Choice plan={plan} field="scheduledAt" value={null} label={t("now")} />
        <Chip
          role="radio"
          icon={!narrow && CalendarClock}
          label={scheduledAt ? time.dateTime(scheduledAt) : t("schedule")}
          selected={Boolean(scheduledAt)}
          onPress={() => ask("scheduledAt")}
        />
        <Chip
          icon={!narrow && Users}
          label={t("riders", { count: plan.partySize })}
          onPress={() => ask("partySize")}
        />
        <PromoChip form={form} plain={narrow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { marginVertical: -space.xxs },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 }
});
