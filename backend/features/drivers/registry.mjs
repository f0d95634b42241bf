import { after, DAY, MINUTE } from "@payana/common/durations.js";
import { found, Refusal } from "../../refusal.mjs";
import { hashToken, randomToken } from "../../secrets.mjs";
import { findDriver, insertDriverSession, updateStaffSuspension, upsertDriver } from "./queries.mjs";

const HIRE_EXPERIENCE_YEARS = 3;
const TOKEN_LIFETIME = 90 * DAY;
const CLOCK_SLACK = 5 * MINUTE;

export function registerDriver({ clock, db, events }, id, { transmissions, experienceYears, ...record }) {
  // A check dated in the future would count as fresh for longer than a day.
  if (record.faceVerifiedAt > after(clock.now(), CLOCK_SLACK)) {
    throw new Refusal(400, "drivers:faceCheckInFuture", { field: "faceVerifiedAt" });
  }
  const hireWork = experienceYears >= HIRE_EXPERIENCE_YEARS ? transmissions : [];
  const serves = record.vehicle ? [record.vehicle.vehicleClass, ...hireWork] : hireWork;
  return db.transaction(async (tx) =>
    events.emit(tx, "driver.changed", { driver: await upsertDriver(tx, id, { ...record, serves }) })
  );
}

/** A suspended driver loses every ride not yet started, and can still report and end one that is. */
export async function setStaffSuspension({ clock, events }, tx, id, suspended) {
  const driver = found(await updateStaffSuspension(tx, id, suspended ? clock.now() : null));
  await events.emit(tx, "driver.changed", { driver });
}

export async function issueDriverToken({ clock, db }, driverId) {
  found(await findDriver(db, driverId));
  const token = randomToken();
  const expiresAt = after(clock.now(), TOKEN_LIFETIME);
  await insertDriverSession(db, { tokenHash: hashToken(token), driverId, expiresAt });
  return { token, expiresAt };
}
