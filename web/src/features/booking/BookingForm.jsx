import { returnWindow } from "@payana/common/ridePlan.js";
import { scheduleWindow } from "@payana/common/rides.js";
import { Suspense, useState } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { PinnedAction } from "../../components/layout/MapLayout.jsx";
import { lazyNamed } from "../../components/lazyNamed.js";
import { Promises } from "../../components/ride/Promises.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { Notice } from "../../components/ui/Notice.jsx";
import { HireFields, KindPicker, PartyField } from "./KindFields.jsx";
import { RouteFields } from "./RouteFields.jsx";
import { changeDraft, useDraft } from "./useDraft.js";
import { WhenFields } from "./WhenFields.jsx";

const Offer = lazyNamed("Offer", () => import("./Offer.jsx"));

const fieldsThatShowErrors = ["pickup", "destination", "scheduledAt", "returnAt", "hours"];

function BeforeFares({ fares: { error, outdated }, onAsk }) {
  const { t } = useTranslation("site");
  const unexplained = error && !fieldsThatShowErrors.some((field) => error.fields?.[field]);
  return (
    <>
      <Promises />
      <PinnedAction>
        {unexplained && <Notice tone="danger">{error.message}</Notice>}
        <Button busy={outdated} onClick={onAsk}>
          {t("booking.seeFares")}
        </Button>
      </PinnedAction>
    </>
  );
}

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

  const beforeFares = <BeforeFares fares={fares} onAsk={askForFares} />;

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
      <Suspense fallback={beforeFares}>
        {problem || fares.error ? beforeFares : <Offer plan={plan} fares={fares} />}
      </Suspense>
    </>
  );
}
