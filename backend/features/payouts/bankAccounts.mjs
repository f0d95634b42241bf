import { isDeepStrictEqual } from "node:util";
import { found, Refusal } from "../../refusal.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { announce } from "./announce.mjs";
import {
  findBankAccountOf,
  findUnchecked,
  replaceBankAccount,
  updateUnchecked
} from "./bankAccountQueries.mjs";
import { maskedDetails } from "./schemas.mjs";

const messageFor = {
  checking: "payouts:accountSaved",
  verified: "payouts:accountVerified",
  rejected: "payouts:accountRejected"
};

const announceStatus = (services, tx, { userId, status, details }) =>
  announce(services, tx, userId, messageFor[status], maskedDetails(services, details));

function stillUnchecked(account) {
  if (!account) throw new Refusal(409, "payouts:detailsChanged");
  return account;
}

export async function saveBankAccount(services, tx, userId, details) {
  const { clock, secrets } = services;
  const user = found(await lockUser(tx, userId));
  // The SMS about each edit is what shows a rider that someone else is in their account.
  if (!user.phone) throw new Refusal(409, "payouts:phoneNeeded");

  const earlier = await findBankAccountOf(tx, userId);
  const unchanged = earlier && isDeepStrictEqual(secrets.unseal(earlier.details), details);
  if (unchanged && earlier.status !== "rejected") return earlier;

  const account = await replaceBankAccount(tx, {
    userId,
    details: secrets.seal(details),
    createdAt: clock.now()
  });
  await announceStatus(services, tx, account);
  return account;
}

/** An edit replaces the account's id, so the audit log identifies the account by its owner. */
export const findAccountOwnerId = async (tx, id) => stillUnchecked(await findUnchecked(tx, id)).userId;

export async function readAccountNumber({ secrets }, tx, id) {
  const { details } = stillUnchecked(await findUnchecked(tx, id));
  return { accountNumber: secrets.unseal(details).accountNumber };
}

async function recordCheck(services, tx, id, outcome) {
  await announceStatus(services, tx, stillUnchecked(await updateUnchecked(tx, id, outcome)));
  return {};
}

export const verifyAccount = (services, tx, id, { nameAtBank }) =>
  recordCheck(services, tx, id, { status: "verified", nameAtBank });

export const rejectAccount = (services, tx, id, { reason }) =>
  recordCheck(services, tx, id, { status: "rejected", reason });
