import { before, DAY } from "@payana/common/durations.js";
import { erasureTime, retention } from "@payana/common/retention.js";
import { found } from "../../refusal.mjs";
import { eraseUser } from "../accounts/erase.mjs";
import { lockUser, updateUser } from "../accounts/queries.mjs";
import { endSessions } from "../accounts/sessions.mjs";
import { listLeavers } from "./queries.mjs";

/** Tells the rider, who may not be the one that asked, how to keep the account. */
function sendNotice({ outbox, zone }, tx, { id, phone, email, language }, eraseAt) {
  return outbox[phone ? "sms" : "mail"](tx, {
    to: phone ?? email,
    template: "privacy:leaving",
    values: { day: zone.time(language).day(eraseAt) },
    language,
    userId: id
  });
}

/** Gives the time of the erasure. Asking again does not put it off. */
export function requestDeletion(services, userId) {
  const { clock, db, events, jobs } = services;
  return db.transaction(async (tx) => {
    const user = found(await lockUser(tx, userId));
    const deletionRequestedAt = user.deletionRequestedAt ?? clock.now();
    const eraseAt = erasureTime(deletionRequestedAt);
    if (!user.deletionRequestedAt) {
      await events.emit(tx, "account.leaving", { userId });
      await updateUser(tx, userId, { deletionRequestedAt });
      await jobs.add(tx, "eraseAccount", { userId }, { at: eraseAt });
      await sendNotice(services, tx, user, eraseAt);
    }
    await endSessions(tx, userId);
    return eraseAt;
  });
}

export const keepAccount = async ({ db }, userId) =>
  found(await updateUser(db, userId, { deletionRequestedAt: null }));

export const eraseIfDue = (services, userId) =>
  services.db.transaction(async (tx) => {
    const requestedAt = (await lockUser(tx, userId))?.deletionRequestedAt;
    if (requestedAt && erasureTime(requestedAt) <= services.clock.now())
      await eraseUser(services, tx, userId);
  });

/** A job gives up after its last try. The promise to the rider does not. */
export async function eraseOverdue(services) {
  const { clock, db, log } = services;
  for (const { id } of await listLeavers(db, before(clock.now(), retention.keepAccountDays * DAY))) {
    await eraseIfDue(services, id).catch((err) => log.error({ err }, "account not erased"));
  }
}
