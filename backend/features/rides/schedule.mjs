// When things are due on a ride. All of it follows from the ride's own row.
import { after, before, HOUR, latest, MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";

const SEARCH_ENDS_BEFORE = 15 * MINUTE;
const WARN_BEFORE = HOUR;
const REMIND_BEFORE = 30 * MINUTE;
const SET_OFF_BEFORE = 20 * MINUTE;
const SET_OFF_WITHIN = 5 * MINUTE;
const OPENS_BEFORE = { depart: 2 * HOUR, arrive: 2 * HOUR, start: 30 * MINUTE };

export function searchFrom({ scheduledAt }, now) {
  const shortest = after(now, limits.searchSeconds * SECOND);
  return {
    searchingSince: now,
    searchUntil: scheduledAt ? latest(shortest, before(scheduledAt, SEARCH_ENDS_BEFORE)) : shortest
  };
}

export const expectedEnd = ({ returnAt, drivingSeconds, estimate }, startAt) =>
  returnAt ? after(returnAt, (drivingSeconds / 2) * SECOND) : after(startAt, estimate.seconds * SECOND);

/** The first moment at which a scheduled ride's driver may take an action. */
export const opensAt = ({ scheduledAt }, action) => scheduledAt && before(scheduledAt, OPENS_BEFORE[action]);

/** A ride's timers as `{action, at}`, soonest first. */
export function timersOf({ status, scheduledAt, searchingSince, searchUntil, assignedAt, timeline }) {
  // A notice is sent once, and only if what it tells of was already so at its time.
  function notice(action, lead, since) {
    const at = scheduledAt && before(scheduledAt, lead);
    return at > since && !timeline.some((entry) => entry.action === action) && { action, at };
  }

  if (status === "searching") {
    return [notice("warn", WARN_BEFORE, searchingSince), { action: "expire", at: searchUntil }].filter(
      Boolean
    );
  }
  if (status !== "assigned" && status !== "arriving") return [];
  const setOffBy = latest(
    after(assignedAt, SET_OFF_WITHIN),
    before(scheduledAt ?? assignedAt, SET_OFF_BEFORE)
  );
  return [
    notice("remind", REMIND_BEFORE, assignedAt),
    status === "assigned" && { action: "release", at: setOffBy }
  ].filter(Boolean);
}
