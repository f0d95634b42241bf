import { after, HOUR } from "@payana/common/durations.js";
import { dropSockets } from "../../realtime.mjs";
import { found } from "../../refusal.mjs";
import { hashToken, randomToken } from "../../secrets.mjs";
import { trySendCode, withCode } from "../accounts/codes.mjs";
import { audit } from "./audit.mjs";
import { deleteStaffSession, findMember, insertStaffSession } from "./queries.mjs";

const SHIFT = 12 * HOUR;

const challengeFor = (email) => ({ template: "staff:signIn", address: { email } });

/** Says nothing even when codes are asked for too fast, since that would show who is on the staff. */
export const sendStaffCode = (services, email, caller) =>
  services.db.transaction(async (tx) => {
    if (await findMember(tx, email)) await trySendCode(services, tx, challengeFor(email), caller);
  });

export const signStaffIn = (services, { email, code }) =>
  withCode(services, challengeFor(email), code, async (tx) => {
    const member = found(await findMember(tx, email));
    const token = randomToken();
    const expiresAt = after(services.clock.now(), SHIFT);
    await insertStaffSession(tx, { tokenHash: hashToken(token), staffId: member.id, expiresAt });
    await audit(services, tx, member, "signIn", member.id);
    return { token, member };
  });

export const signStaffOut = ({ db }, member) =>
  db.transaction(async (tx) => {
    await deleteStaffSession(tx, member.tokenHash);
    await dropSockets(tx, member.id);
  });
