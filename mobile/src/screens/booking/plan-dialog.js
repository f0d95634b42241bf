import { after, DAY, HOUR, MINUTE } from "@payana/common/durations.js";
import { returnWindow } from "@payana/common/ridePlan.js";
import { largestParty, scheduleWindow } from "@payana/common/rides.js";
import { useTranslation } from "react-i18next";
import { Chip, DateTimeDialog, Row, Sheet } from "@/components";
import { space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { changeDraft } from "./draft";
import { PromoSheet } from "./promo";

const QUARTER = 15 * MINUTE;
const nextQuarter = (moment) => new Date(Math.ceil(moment / QUARTER) * QUARTER);
const partySizes = Array.from({ length: largestParty }, (_, index) => index + 1);

function TimeDialog({ label, window, usual, value, onChange, onClose }) {
  return (
    <DateTimeDialog
      label={label}
      value={value ?? nextQuarter(usual)}
      min={window.earliest}
      max={window.latest}
      onChange={(moment) => onChange(moment.toISOString())}
      onClose={onClose}
    />
  );
}

function StartDialog({ plan, ...dialog }) {
  const { t } = useTranslation("booking");
  const now = useServiceTime().now();
  return (
    <TimeDialog
      label={t(`startTime.${plan.kind}`)}
      window={scheduleWindow(now)}
      usual={after(now, HOUR)}
      {...dialog}
    />
  );
}

function ReturnDialog({ plan, ...dialog }) {
  const { t } = useTranslation("booking");
  const window = returnWindow(plan, useServiceTime().now());
  return (
    <TimeDialog label={t("startBack")} window={window} usual={after(window.earliest, DAY)} {...dialog} />
  );
}

function PartySheet({ value, onChange, onClose }) {
  const { t } = useTranslation("booking");
  return (
    <Sheet title={t("party")} onClose={onClose}>
      <Row wrap role="radiogroup" aria-label={t("party")} gap={space.xs}>
        {partySizes.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t("riders", { count })}
            selected={count === value}
            onPress={() => onChange(count)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const dialogs = {
  scheduledAt: StartDialog,
  returnAt: ReturnDialog,
  partySize: PartySheet,
  promoCode: PromoSheet
};

/** The dialog for the field that the form is asking about, if any. */
export function PlanDialog({ form: { plan, asking, stopAsking } }) {
  const Dialog = dialogs[asking];

  function answer(value) {
    changeDraft({ [asking]: value });
    stopAsking();
  }

  return Dialog ? <Dialog plan={plan} value={plan[asking]} onChange={answer} onClose={stopAsking} /> : null;
}
