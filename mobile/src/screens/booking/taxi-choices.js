import { rentalPackages, tripWays } from "@payana/common/rides.js";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Undo2 from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components";
import { useServiceTime } from "@/hooks/use-service";
import { useSmallScreen } from "@/hooks/use-small-screen";
import { ChipStrip } from "./chip-strip";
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
  const crowded = narrow || Boolean(scheduledAt ?? plan.promoCode);

  return (
    <>
      {bookingType === "rental" && (
        <ChipStrip>
          {Object.entries(rentalPackages).map(([name, size]) => (
            <Choice
              key={name}
              plan={plan}
              field="rentalPackage"
              value={name}
              label={t("ride:rentalPackage", size)}
            />
          ))}
        </ChipStrip>
      )}
      {bookingType === "outstation" && (
        <ChipStrip>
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
        </ChipStrip>
      )}
      <ChipStrip>
        <Choice plan={plan} field="scheduledAt" value={null} label={t("now")} />
        <Chip
          role="radio"
          icon={!crowded && CalendarClock}
          label={scheduledAt ? time.dateTime(scheduledAt) : t("schedule")}
          selected={Boolean(scheduledAt)}
          onPress={() => ask("scheduledAt")}
        />
        <Chip
          icon={!crowded && Users}
          label={t("riders", { count: plan.partySize })}
          onPress={() => ask("partySize")}
        />
        <PromoChip form={form} plain={crowded} />
      </ChipStrip>
    </>
  );
}
