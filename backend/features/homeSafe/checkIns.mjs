// A ride's lock guards its check-in. Only the rider can put a deadline off, never the driver or the traffic.
import { after, before, latest, MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { tellRider } from "../../realtime.mjs";
import { findUser } from "../accounts/queries.mjs";
import { textContacts } from "../contacts/contacts.mjs";
import { hasContacts, listContacts } from "../contacts/queries.mjs";
import { driverInWords } from "../rides/notices.mjs";
import { flagRide, lockRide } from "../rides/queries.mjs";
import { shareRide } from "../sharing/links.mjs";
import { deleteCheckIn, findCheckIn, saveCheckIn } from "./queries.mjs";

const GRACE = limits.checkInMinutes * MINUTE;
const REMIND_BEFORE = limits.checkInReminderMinutes * MINUTE;

/** While the trip is on, the message carries its live link. */
export async function textContactsAbout(services, tx, ride, template) {
  const contacts = await listContacts(tx, ride.userId);
  if (!contacts.length) return;
  const values = {
    ...(ride.endedAt
      ? { time: services.zone.time().time(ride.endedAt) }
      : await shareRide(services, tx, ride)),
    driver: driverInWords(ride.driver),
    supportPhone: services.config.supportPhone
  };
  await textContacts(services, tx, { rider: await findUser(tx, ride.userId), contacts, template, values });
}

async function setDeadline({ jobs }, tx, { id: rideId, userId }, dueAt) {
  await saveCheckIn(tx, { rideId, userId, dueAt, reminded: false });
  for (const at of [before(dueAt, REMIND_BEFORE), dueAt])
    await jobs.add(tx, "actOnCheckIn", { rideId, userId }, { at });
  await tellRider(tx, userId, "safety", rideId);
}

export async function expectCheckIn(services, tx, ride) {
  const dueAt = after(latest(ride.endedAt ?? ride.expectedEndAt, services.clock.now()), GRACE);
  await setDeadline(services, tx, ride, dueAt);
}

/** A trip that ends early brings its check-in forward. */
export async function countFromEnd(services, tx, ride) {
  const awaited = await findCheckIn(tx, ride.id);
  if (!awaited) return;
  const dueAt = after(ride.endedAt, GRACE);
  // Staff can end a ride as of long ago, which must not leave its rider without the time to check in.
  if (dueAt < awaited.dueAt && dueAt > after(services.clock.now(), REMIND_BEFORE))
    await setDeadline(services, tx, ride, dueAt);
  else await tellRider(tx, ride.userId, "safety", ride.id);
}

export async function checkIn(services, tx, { id, userId }) {
  if (!(await deleteCheckIn(tx, id))?.alertedAt) return;
  await textContacts(services, tx, {
    rider: await findUser(tx, userId),
    contacts: await listContacts(tx, userId),
    template: "safety:checkedIn"
  });
}

async function remind({ outbox, zone }, tx, { userId, dueAt }) {
  const { phone, language } = await findUser(tx, userId);
  const values = { time: zone.time().time(dueAt) };
  await outbox.sms(tx, {
    to: phone,
    template: "safety:checkInDue",
    values,
    language,
    userId,
    lastsMs: REMIND_BEFORE
  });
}

export const actOnCheckIn = (services, { rideId }) =>
  services.db.transaction(async (tx) => {
    const now = services.clock.now();
    const ride = await lockRide(tx, rideId);
    const awaited = await findCheckIn(tx, rideId);
    if (!awaited || awaited.alertedAt) return;

    if (!(await hasContacts(tx, ride.userId))) {
      await deleteCheckIn(tx, rideId);
    } else if (now >= awaited.dueAt) {
      await saveCheckIn(tx, { ...awaited, alertedAt: now });
      await textContactsAbout(
        services,
        tx,
        ride,
        ride.endedAt ? "safety:missedAfterTrip" : "safety:missedOnTrip"
      );
    } else if (!awaited.reminded && now >= before(awaited.dueAt, REMIND_BEFORE)) {
      await saveCheckIn(tx, { ...awaited, reminded: true });
      await remind(services, tx, awaited);
    }
    await flagRide(tx, rideId, { checkIn: now });
    await tellRider(tx, ride.userId, "safety", rideId);
  });
