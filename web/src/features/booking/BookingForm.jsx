import { returnWindow } from "@payana/common/ridePlan.js";
import { scheduleWindow } from "@payana/common/rides.js";
import { useState } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui/Button.jsx";
import { ConfirmBar } from "./ConfirmBar.jsx";
import { FareChoices } from "./FareChoices.jsx";
import { HireFields, KindPicker, PartyField } from "./KindFields.jsx";
import { RouteFields } from "./RouteFields.jsx";
import { changeDraft, useDraft } from "./useDraft.js";
import { WhenFields } from "./WhenFields.jsx";

export function BookingForm({ plan, problem, leaving, now, fares }) {
  const { t } = useTranslation("site");
  const returning = useDraft((draft) => draft.returning);
  const [asked, setAsked] = useState(false);

  // A wrong value is pointed out at once, and a missing one only when fares are asked for.
  const errors = { ...fares.error?.fields };
  if (problem && (asked || plan[problem.field])) errors[problem.field] = t(problem.key);
  if (asked && !problem) setAsked(false);

  function askForFares() {
    flushSync(() => setAsked(true));
    const wrongField = document.querySelector("main [aria-invalid=true]");
    if (wrongField) wrongField.focus();
    else fares.refetch();
  }

  return (
    <>
      <KindPicker plan={plan} />
      <RouteFields plan={plan} errors={errors} />
      {fares.error?.code === "tooFarForCity" && (
        <Button variant="secondary" onClick={() => changeDraft({ bookingType: "outstation" })}>
          {t("booking.switchToOutstation")}
        </Button>
      )}
      <WhenFields
        name="leaving"
        value={leaving}
        now={now}
        range={scheduleWindow(now)}
        error={errors.scheduledAt}
      >
        {plan.kind === "taxi" && <PartyField />}
      </WhenFields>
      {plan.tripWay === "roundTrip" && (
        <WhenFields
          name="returning"
          value={returning}
          now={now}
          range={returnWindow(plan, now)}
          error={errors.returnAt}
        />
      )}
      {plan.kind === "driverHire" && <HireFields errors={errors} />}
      <FareChoices fares={fares} />
      <ConfirmBar plan={plan} fares={fares} onAskForFares={askForFares} />
    </>
  );
}
