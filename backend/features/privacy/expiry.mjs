import { before, DAY, HOUR } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { deleteCodes, deleteEndedSessions, deleteFailedJobs, deleteIdempotencyKeys } from "./queries.mjs";

async function removeExpired(events, tx, now) {
  await deleteCodes(tx, before(now, retention.codeDays * DAY));
  await deleteEndedSessions(tx, now);
  await deleteIdempotencyKeys(tx, before(now, retention.idempotencyDays * DAY));
  await deleteFailedJobs(tx, retention.failedJobDays);
  await events.emit(tx, "data.expiring", { now });
}

/** Removes the shared records that are past their period, and has each feature do the same with its own. */
export const expireData = ({ clock, db, events }) =>
  db.transaction((tx) => removeExpired(events, tx, clock.now()), { timeoutMs: HOUR });
