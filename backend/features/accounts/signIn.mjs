import { randomReadable } from "../../secrets.mjs";
import { sendCode, withCode } from "./codes.mjs";
import { findUserByAddress, insertUser } from "./queries.mjs";
import { openSession } from "./sessions.mjs";

const REFERRAL_CODE_LENGTH = 8;

const challengeFor = (address) => ({ template: "accounts:signIn", address });

export const sendSignInCode = (services, address, caller) =>
  sendCode(services, challengeFor(address), caller);

async function findOrCreateUser(tx, address, details) {
  return (
    (await findUserByAddress(tx, address)) ??
    (await insertUser(tx, { ...address, ...details, referralCode: randomReadable(REFERRAL_CODE_LENGTH) })) ??
    findOrCreateUser(tx, address, details)
  );
}

export const signIn = (services, { address, code, language }) =>
  withCode(services, challengeFor(address), code, async (tx) => {
    const user = await findOrCreateUser(tx, address, { language, createdAt: services.clock.now() });
    return { user, token: await openSession(services, tx, user.id) };
  });
