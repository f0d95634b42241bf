// A quote carries its trip and rates under our signature, so an estimate writes nothing and a
// client can change nothing.
import { randomUUID } from "node:crypto";
import { after, MINUTE } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { Refusal } from "../../refusal.mjs";

export const issueQuote = ({ clock, secrets }, terms) =>
  secrets.sign("quote", {
    ...terms,
    id: randomUUID(),
    expiresAt: after(clock.now(), limits.quoteMinutes * MINUTE)
  });

/** Gives `{id, trip, usage, rates, expiresAt}`. */
export function readQuote({ secrets }, signed) {
  const quote = secrets.readSigned("quote", signed);
  if (!quote) throw new Refusal(400, "fares:quoteInvalid", { field: "quote" });
  return quote;
}

export function checkQuoteHolds(quote, now) {
  if (now > new Date(quote.expiresAt)) throw new Refusal(409, "fares:quoteExpired", { field: "quote" });
}
