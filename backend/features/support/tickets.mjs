import { randomUUID } from "node:crypto";
import { HOUR } from "@payana/common/durations.js";
import { tellRider, tellStaff } from "../../realtime.mjs";
import { Refusal } from "../../refusal.mjs";
import { randomReadable } from "../../secrets.mjs";
import { findUser } from "../accounts/queries.mjs";
import { checkRoom } from "../chat/thread.mjs";
import { insertReply, insertTicket, listReplies, updateTicket } from "./queries.mjs";

const REFERENCE_LENGTH = 6;

export async function announce(tx, { id, userId, type }) {
  await tellRider(tx, userId, "support", id);
  await tellStaff(tx, type === "emergency" ? "emergencies" : "tickets", id);
}

export async function createTicket({ clock }, tx, fields) {
  const ticket = await insertTicket(tx, {
    ...fields,
    reference: randomReadable(REFERENCE_LENGTH),
    createdAt: clock.now()
  });
  await announce(tx, ticket);
  return ticket;
}

/** A closed app hears nothing, so an answer after a quiet hour is also announced by SMS. */
async function textRider({ outbox }, tx, { userId, reference }) {
  const { phone, language } = await findUser(tx, userId);
  if (phone)
    await outbox.sms(tx, {
      to: phone,
      template: "support:answered",
      values: { reference },
      language,
      userId
    });
}

export async function addReply(services, tx, ticket, reply) {
  if (ticket.closedAt) throw new Refusal(409, "support:ticketClosed");
  const earlier = await listReplies(tx, ticket.id);
  checkRoom(earlier, reply.sender);

  const now = services.clock.now();
  const byStaff = reply.sender === "staff";
  await insertReply(tx, { ...reply, id: randomUUID(), ticketId: ticket.id, at: now });
  await updateTicket(tx, ticket.id, {
    awaitsStaff: !byStaff,
    unreadByRider: byStaff || ticket.unreadByRider
  });
  if (byStaff && !earlier.some(({ sender, at }) => sender === "staff" && now - at < HOUR))
    await textRider(services, tx, ticket);
  await announce(tx, ticket);
  return ticket;
}

export async function closeTicket({ clock }, tx, ticket) {
  await updateTicket(tx, ticket.id, { status: "closed", awaitsStaff: false, closedAt: clock.now() });
  await announce(tx, ticket);
}
