import { after, DAY } from "@payana/common/durations.js";
import { retention } from "@payana/common/retention.js";
import { createBatcher } from "../../db/batch.mjs";
import { dropSockets } from "../../realtime.mjs";
import { hashToken, randomToken } from "../../secrets.mjs";
import { deleteSessions, extendSession, findLiveSessions, insertSession } from "./queries.mjs";

const IDLE_LIFETIME = retention.idleSessionDays * DAY;

export async function openSession({ clock }, tx, userId) {
  const token = randomToken();
  await insertSession(tx, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: after(clock.now(), IDLE_LIFETIME)
  });
  return token;
}

export function createRiderAuthenticator({ clock, db }) {
  const findSession = createBatcher((tokenHashes) => findLiveSessions(db, tokenHashes, clock.now()));

  return async function authenticateRider(token) {
    const session = await findSession(hashToken(token));
    const renewed = after(clock.now(), IDLE_LIFETIME);
    // Use keeps a session alive, so that none ends in the middle of a ride.
    if (session && renewed - session.expiresAt > DAY) await extendSession(db, session.tokenHash, renewed);
    return session;
  };
}

/** Ends one of a rider's sessions or, with no `tokenHash`, all of them. */
export async function endSessions(tx, userId, tokenHash) {
  await deleteSessions(tx, userId, tokenHash);
  await dropSockets(tx, userId);
}
