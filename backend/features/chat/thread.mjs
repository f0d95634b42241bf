// What a ride's chat and a ticket's replies have in common.
import { limits } from "@payana/common/limits.js";
import * as z from "zod";
import { moment } from "../../http/schemas.mjs";
import { Refusal } from "../../refusal.mjs";

export const messageFrom = (senders) =>
  z.object({
    id: z.string(),
    sender: z.enum(senders),
    text: z.string(),
    at: moment,
    clientKey: z.string().nullable().describe("The Idempotency-Key that it was sent with")
  });

export const writtenIn = ({ body, headers }) => ({ text: body.text, clientKey: headers["idempotency-key"] });

/** A thread is read whole, so it is bounded. Each side has its own share, and cannot use up the other's. */
export const hasRoom = (thread, sender) =>
  thread.filter((message) => message.sender === sender).length < limits.messagesPerThread;

export function checkRoom(thread, sender) {
  if (!hasRoom(thread, sender)) throw new Refusal(409, "support:threadFull");
}
