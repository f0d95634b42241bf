import { randomUUID } from "node:crypto";
import { after, before, HOUR, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { found } from "../../refusal.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { hasRoom } from "../chat/thread.mjs";
import { textContacts } from "../contacts/contacts.mjs";
import { listContacts } from "../contacts/queries.mjs";
import { linkTo } from "../sharing/links.mjs";
import { endLinkTo, findLinkTo } from "../sharing/queries.mjs";
import { aboutRide } from "../support/opening.mjs";
import { findTicket, listReplies, lockOngoing, updateTicket } from "../support/queries.mjs";
import { addReply, announce, createTicket } from "../support/tickets.mjs";
import { awaitStaff } from "./answering.mjs";
import { findRideAtHand, insertEmergency, savePosition, updateEmergency } from "./queries.mjs";

const LINK_LIFE = limits.emergencyLinkHours * HOUR;
const JUST_ENDED = HOUR;
// Bounds the SMS that a rider can cause by swapping contacts between repeats.
const MOST_TOLD = 2 * limits.trustedContacts;

export const notePosition = ({ clock }, db, userId, { lat, lng, ageSeconds }) =>
  savePosition(db, userId, { lat, lng, at: before(clock.now(), ageSeconds * SECOND) });

async function begin(services, tx, { id = randomUUID(), userId, cause = "sos", text = "" }, about) {
  await createTicket(services, tx, { id, userId, type: "emergency", text, ...about });
  const linkEndsAt = after(services.clock.now(), LINK_LIFE);
  await insertEmergency(tx, { id, cause, linkEndsAt, ...(await awaitStaff(services, tx, id)) });
  return findTicket(tx, id);
}

/** A repeat after staff took the emergency up is a new cry for help, so it rings the desk again. */
async function join(services, tx, emergency, { text, about }) {
  const { id, acknowledgedAt, linkEndsAt } = emergency;
  await updateTicket(tx, id, { awaitsStaff: true, ...about });
  if (acknowledgedAt || linkEndsAt <= services.clock.now())
    await updateEmergency(tx, id, await awaitStaff(services, tx, id));
  if (text && hasRoom(await listReplies(tx, id), "rider"))
    await addReply(services, tx, emergency, { sender: "rider", text });
  await announce(tx, emergency);
  return emergency;
}

/** Each contact gets a link once. If it has expired or been revoked, a repeat sends a new one. */
async function tellContacts(services, tx, rider, emergency) {
  const now = services.clock.now();
  const subject = { userId: rider.id, emergencyId: emergency.id };
  const hasLapsed = emergency.linkEndsAt <= now;
  if (hasLapsed) await endLinkTo(tx, subject);

  const told = (await findLinkTo(tx, subject)) ? emergency.told : [];
  const contacts = (await listContacts(tx, rider.id))
    .filter(({ phone }) => !told.includes(phone))
    .slice(0, MOST_TOLD - told.length);
  const { url } = await linkTo(services, tx, subject);
  await textContacts(services, tx, { rider, contacts, template: "safety:sos", values: { url } });
  await updateEmergency(tx, emergency.id, {
    told: JSON.stringify([...told, ...contacts.map(({ phone }) => phone)]),
    linkEndsAt: hasLapsed ? after(now, LINK_LIFE) : emergency.linkEndsAt
  });
}

/** Opens the rider's emergency, or joins the one that is open. Nothing in here refuses. */
export async function raiseEmergency(services, tx, call) {
  const { userId, bookingId, position, text } = call;
  const rider = found(await lockUser(tx, userId));
  const ride = await findRideAtHand(tx, {
    userId,
    bookingId,
    endedAfter: before(services.clock.now(), JUST_ENDED)
  });
  const about = ride && (await aboutRide(tx, ride));

  const ongoing = await lockOngoing(tx, { userId, type: "emergency" });
  const emergency = ongoing
    ? await join(services, tx, ongoing, { text, about })
    : await begin(services, tx, call, about);
  if (position) await notePosition(services, tx, userId, position);
  await tellContacts(services, tx, rider, emergency);
  return emergency;
}
