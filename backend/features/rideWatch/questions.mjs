import { after, before, HOUR, MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { tellRider, tellStaff } from "../../realtime.mjs";
import { findUser, lockUser } from "../accounts/queries.mjs";
import { raiseEmergency } from "../emergencies/raising.mjs";
import { flagRide, lockRide } from "../rides/queries.mjs";
import { findUnasked, insertQuestion, saveAnswer } from "./queries.mjs";

/** The same thing is asked no more often than this. */
export const quietSince = (now) => before(now, 20 * MINUTE);

/** A rider who has reported the trip as ended is no longer in the car. */
export async function ask({ clock, jobs, outbox }, tx, { id: rideId, userId, reportedEndedAt }, reason) {
  const askedAt = clock.now();
  if (reportedEndedAt || !(await findUnasked(tx, [rideId], reason, quietSince(askedAt))).length) return;

  const { id } = await insertQuestion(tx, { rideId, userId, reason, askedAt });
  const { phone, language } = await findUser(tx, userId);
  await outbox.sms(tx, {
    to: phone,
    template: `safety:${reason}`,
    language,
    userId,
    lastsMs: HOUR,
    urgent: true
  });
  await jobs.add(tx, "announceSilence", { id }, { at: after(askedAt, limits.answerMinutes * MINUTE) });
  await flagRide(tx, rideId, { question: id });
  await tellRider(tx, userId, "safety", rideId);
}

export const askDuringTrip = (services, { rideId, reason }) =>
  services.db.transaction(async (tx) => {
    const ride = await lockRide(tx, rideId);
    if (ride.status === "started") await ask(services, tx, ride, reason);
  });

/** "No" is an SOS, even when the question was answered before. */
export async function answer(services, tx, { rideId, userId, reason }, { ok, by }) {
  await lockUser(tx, userId);
  await flagRide(tx, rideId, { question: null });
  await saveAnswer(tx, rideId, { ok, answeredBy: by, answeredAt: services.clock.now() });
  if (!ok) await raiseEmergency(services, tx, { userId, bookingId: rideId, cause: reason });
  await tellRider(tx, userId, "safety", rideId);
  await tellStaff(tx, "emergencies");
  return {};
}
