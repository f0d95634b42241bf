import { after, HOUR, MINUTE } from "@payana/common/durations.js";
import { planProblem, tidyPlan } from "@payana/common/ridePlan.js";
import { useEffect, useState } from "react";
import { useNow, useServiceTime } from "../../hooks/useService.js";
import { changeDraft, useDraft } from "./useDraft.js";

const QUARTER_HOUR = 15 * MINUTE;

function inAboutAnHour(clock, now) {
  const moment = new Date(Math.ceil(after(now, HOUR) / QUARTER_HOUR) * QUARTER_HOUR);
  return { day: clock.isoDate(moment), time: clock.time(moment) };
}

/** The draft as a plan that can be priced, or else the `problem` with it. */
export function usePlan() {
  const draft = useDraft();
  const clock = useServiceTime();
  const now = useNow(MINUTE);
  const [suggested] = useState(() => inAboutAnHour(clock, now));
  const leaving = draft.leaving ?? suggested;
  // Once a ride is being planned, a reload must not move its time.
  useEffect(() => void (draft.pickup && !draft.leaving && changeDraft({ leaving })));

  const momentOf = ({ day, time }) =>
    day && time ? clock.fromWallClock(`${day}T${time}`).toISOString() : null;
  const plan = tidyPlan({ ...draft, scheduledAt: momentOf(leaving), returnAt: momentOf(draft.returning) });
  // The website books only in advance, so here every ride needs a time.
  const problem = plan.scheduledAt
    ? planProblem(plan, now)
    : { field: "scheduledAt", key: "input:startTime" };
  return { plan, problem, leaving, now };
}
