import { HOUR } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { firstName } from "@payana/common/names.js";
import { found, Refusal } from "../../refusal.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { insertContact, listContacts } from "./queries.mjs";

export async function addContact(tx, contact) {
  const rider = found(await lockUser(tx, contact.userId));
  const others = await listContacts(tx, rider.id);
  if (contact.phone === rider.phone) throw new Refusal(422, "safety:ownNumber", { field: "phone" });
  if (others.some(({ phone }) => phone === contact.phone)) {
    throw new Refusal(409, "safety:alreadyContact", { field: "phone" });
  }
  if (others.length >= limits.trustedContacts) throw new Refusal(409, "safety:tooManyContacts");
  return insertContact(tx, contact);
}

/** Texts `contacts` about a rider, whose first name and number show them that it is no stranger. */
export async function textContacts({ outbox }, tx, { rider, contacts, template, values }) {
  const who = [rider.name && firstName(rider.name), rider.phone].filter(Boolean).join(" ");
  for (const { phone } of contacts) {
    await outbox.sms(tx, {
      to: phone,
      template,
      values: { ...values, rider: who || rider.email },
      language: rider.language,
      userId: rider.id,
      lastsMs: limits.emergencyLinkHours * HOUR,
      urgent: true
    });
  }
}
