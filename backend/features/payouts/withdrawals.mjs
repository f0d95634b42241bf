import { limits } from "@payana/common/limits.js";
import { formatMoney } from "@payana/common/money.js";
import { found, Refusal } from "../../refusal.mjs";
import { randomReadable } from "../../secrets.mjs";
import { lockUser } from "../accounts/queries.mjs";
import { balanceOf, credit, debit, lapse } from "../referrals/ledger.mjs";
import { lockWallet, lockWalletOf } from "../referrals/ledgerQueries.mjs";
import { holdReferrals, markReferralsPaid, releaseReferrals } from "../referrals/queries.mjs";
import { announce } from "./announce.mjs";
import { findBankAccountOf } from "./bankAccountQueries.mjs";
import { maskedDetails, withdrawalView } from "./schemas.mjs";
import { insertWithdrawal, lockWithdrawal, updateWithdrawal } from "./withdrawalQueries.mjs";

const REFERENCE_LENGTH = 10;

function checkWithdrawal(balance, account) {
  if (balance < limits.minimumWithdrawal) {
    throw new Refusal(409, "payouts:balanceTooLow", {
      minimum: formatMoney(limits.minimumWithdrawal),
      balance: formatMoney(balance)
    });
  }
  if (!account) throw new Refusal(409, "payouts:noBankAccount");
  if (account.status === "checking") throw new Refusal(409, "payouts:accountNotVerified");
  if (account.status === "rejected") throw new Refusal(409, "payouts:accountRejected");
}

export async function requestWithdrawal(services, tx, { id, userId }) {
  const { clock, secrets } = services;
  found(await lockUser(tx, userId));
  const wallet = await lockWalletOf(tx, userId);
  const amount = await balanceOf(tx, wallet);
  const account = await findBankAccountOf(tx, userId);
  checkWithdrawal(amount, account);

  const withdrawal = await insertWithdrawal(tx, {
    id,
    reference: randomReadable(REFERENCE_LENGTH),
    walletId: wallet.id,
    userId,
    amount,
    payee: secrets.seal({ ...secrets.unseal(account.details), holderName: account.nameAtBank }),
    at: clock.now()
  });
  await debit(services, tx, wallet, { kind: "withdrawal", amount, causeId: id });
  await holdReferrals(tx, withdrawal);
  await announce(services, tx, userId);
  return withdrawal;
}

async function lockUnsettled(tx, id) {
  const withdrawal = found(await lockWithdrawal(tx, id));
  if (withdrawal.status !== "requested") throw new Refusal(409, "payouts:alreadySettled");
  return { withdrawal, wallet: await lockWallet(tx, withdrawal.walletId) };
}

async function settle(services, tx, { id, userId, amount, payee }, { status, ...note }) {
  const values = { ...maskedDetails(services, payee), amount: formatMoney(amount) };
  await announce(services, tx, userId, `payouts:${status}`, values);
  // An erased rider's bank details were kept only for this moment.
  const kept = userId ? note : { payee: null };
  const settled = await updateWithdrawal(tx, id, { ...kept, status, settledAt: services.clock.now() });
  return withdrawalView(services, settled);
}

export async function markPaid(services, tx, id, { bankReference }) {
  const { withdrawal } = await lockUnsettled(tx, id);
  if (!withdrawal.batchId) throw new Refusal(409, "payouts:notInBatch");
  await markReferralsPaid(tx, id);
  return settle(services, tx, withdrawal, { status: "paid", bankReference });
}

export async function rejectWithdrawal(services, tx, id, { reason }) {
  const { withdrawal, wallet } = await lockUnsettled(tx, id);
  await credit(services, tx, wallet, { kind: "returned", amount: withdrawal.amount, causeId: id });
  if (!wallet.userId) await lapse(services, tx, wallet);
  await releaseReferrals(tx, id);
  return settle(services, tx, withdrawal, { status: "rejected", reason });
}
