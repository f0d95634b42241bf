import { lockName } from "../../db/sql.mjs";
import { found, Refusal } from "../../refusal.mjs";
import { sendCode, trySendCode, withCode } from "./codes.mjs";
import { eraseUser } from "./erase.mjs";
import { findUserByAddress, lockUser, moveSessions, updateUser } from "./queries.mjs";

const challengeFor = (userId, address) => ({ template: "accounts:confirm", address, holder: userId });

export function updateProfile(services, userId, { name, email, language, referredByCode }, caller) {
  return services.db.transaction(async (tx) => {
    const user = found(await lockUser(tx, userId));
    if (referredByCode) await services.events.emit(tx, "account.referred", { user, code: referredByCode });

    const pendingEmail = email === user.email ? null : email;
    // The profile is saved even when no code can go out now. The rider can ask for one later.
    if (pendingEmail && pendingEmail !== user.pendingEmail) {
      await trySendCode(services, tx, challengeFor(userId, { email }), caller);
    }
    return updateUser(tx, userId, { name: name ?? user.name, language, pendingEmail });
  });
}

export const sendAddressCode = (services, userId, address, caller) =>
  sendCode(services, challengeFor(userId, address), caller);

/** Merges the email-only account `newcomer` into `owner`, after one rider has verified both addresses. */
async function joinAccounts(services, tx, newcomer, owner) {
  const inUse = await services.events.emit(tx, "account.inUse", { userId: newcomer.id });
  if (inUse.some(Boolean)) throw new Refusal(409, "accounts:addressTaken");
  await moveSessions(tx, newcomer.id, owner.id);
  await eraseUser(services, tx, newcomer.id);
  return updateUser(tx, owner.id, {
    email: newcomer.email,
    pendingEmail: null,
    name: owner.name ?? newcomer.name
  });
}

/** Alerts about the bank account follow the phone, so its move must not go unnoticed. */
const warnOldPhone = ({ outbox }, tx, { id, phone, language }) =>
  outbox.sms(tx, { to: phone, template: "accounts:phoneReplaced", language, userId: id });

export const confirmAddress = (services, userId, address, code) =>
  withCode(services, challengeFor(userId, address), code, async (tx) => {
    const user = found(await lockUser(tx, userId));
    await lockName(tx, address.phone ?? address.email);
    const owner = await findUserByAddress(tx, address);
    if (!owner && address.phone && user.phone) await warnOldPhone(services, tx, user);
    if (!owner || owner.id === userId) {
      return updateUser(tx, userId, address.phone ? address : { ...address, pendingEmail: null });
    }
    if (address.phone && !user.phone) return joinAccounts(services, tx, user, owner);
    const emailOwner = address.email && user.phone && (await lockUser(tx, owner.id));
    if (emailOwner && !emailOwner.phone && emailOwner.email === address.email) {
      return joinAccounts(services, tx, emailOwner, user);
    }
    throw new Refusal(409, "accounts:addressTaken");
  });
