import { after, before, HOUR, MINUTE, SECOND } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { lockName } from "../../db/sql.mjs";
import { normalizeAddress } from "../../http/rateLimit.mjs";
import { Refusal } from "../../refusal.mjs";
import { randomDigits } from "../../secrets.mjs";
import { findRecentCodes, insertCode, spendTry } from "./codeQueries.mjs";

const CODES_PER_IP_HOUR = 1000;
const LIFETIME = limits.codeMinutes * MINUTE;

// A challenge is `{template, address, holder?}`. Its code is good for that template and holder alone.
const hashAddress = (secrets, { template, address }) =>
  secrets.digest(template, address.phone ?? address.email);
const hashCode = (secrets, challenge, code) =>
  secrets.digest(hashAddress(secrets, challenge), `${challenge.holder ?? ""}:${code}`);

function paceRefusal({ sentAt, fromIp }, now) {
  const secondsUntil = (moment) => Math.ceil((moment - now) / SECOND);
  const tooMany = (most, retryAfter) =>
    new Refusal(429, "accounts:tooManyCodes", { most, retryAfter, minutes: Math.ceil(retryAfter / 60) });

  if (fromIp >= CODES_PER_IP_HOUR) return tooMany(CODES_PER_IP_HOUR, 600);
  if (sentAt.length >= limits.codesPerHour) {
    return tooMany(limits.codesPerHour, secondsUntil(after(sentAt[0], HOUR)));
  }
  const retryAfter = sentAt.length && secondsUntil(after(sentAt.at(-1), limits.codeResendSeconds * SECOND));
  return retryAfter > 0 ? new Refusal(429, "accounts:codeTooSoon", { retryAfter }) : null;
}

/** Sends a code unless too many went out lately, in which case it gives the Refusal. */
export async function trySendCode({ clock, outbox, secrets }, tx, challenge, { ip, language }) {
  const now = clock.now();
  const source = {
    addressHash: hashAddress(secrets, challenge),
    ipHash: secrets.digest("ip", normalizeAddress(ip))
  };
  await lockName(tx, source.addressHash);
  const refusal = paceRefusal(await findRecentCodes(tx, source, before(now, HOUR)), now);
  if (refusal) return refusal;

  const code = randomDigits(limits.codeDigits);
  const codeHash = hashCode(secrets, challenge, code);
  await insertCode(tx, { ...source, codeHash, triesLeft: limits.codeTries, createdAt: now });
  const { template, address, holder } = challenge;
  await outbox[address.phone ? "sms" : "mail"](tx, {
    to: address.phone ?? address.email,
    template,
    values: { code },
    language,
    userId: holder,
    lastsMs: LIFETIME
  });
  return null;
}

export async function sendCode(services, challenge, caller) {
  const refusal = await services.db.transaction((tx) => trySendCode(services, tx, challenge, caller));
  if (refusal) throw refusal;
}

/** Uses a code up and runs `work(tx)` in the same transaction. A wrong code costs a try. */
export async function withCode({ clock, db, secrets }, challenge, code, work) {
  const outcome = await db.transaction(async (tx) => {
    const right = await spendTry(tx, {
      addressHash: hashAddress(secrets, challenge),
      codeHash: hashCode(secrets, challenge, code),
      sentAfter: before(clock.now(), LIFETIME)
    });
    return right && { result: await work(tx) };
  });
  if (!outcome) throw new Refusal(400, "accounts:wrongCode", { field: "code" });
  return outcome.result;
}
