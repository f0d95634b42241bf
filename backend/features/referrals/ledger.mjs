// Every change to a balance passes through here, with its wallet locked.
import { findLastEntry, insertEntry, setOverpaid } from "./ledgerQueries.mjs";

export const balanceOf = async (db, wallet) => (await findLastEntry(db, wallet?.id)).balance;

async function append({ clock }, tx, wallet, entry) {
  if (entry.amount === 0) return;
  const last = await findLastEntry(tx, wallet.id);
  await insertEntry(tx, {
    ...entry,
    walletId: wallet.id,
    position: last.position + 1,
    balance: last.balance + entry.amount,
    createdAt: clock.now()
  });
}

export const debit = (services, tx, wallet, entry) =>
  append(services, tx, wallet, { ...entry, amount: -entry.amount });

/** Takes back as much of an overpayment as the balance holds, and remembers the rest. */
export async function takeBack(services, tx, wallet, { amount, causeId }) {
  const owed = wallet.overpaid + amount;
  const taken = Math.min(owed, await balanceOf(tx, wallet));
  await debit(services, tx, wallet, { kind: "correction", amount: taken, causeId });
  await setOverpaid(tx, wallet.id, owed - taken);
}

export async function credit(services, tx, wallet, entry) {
  await append(services, tx, wallet, entry);
  if (wallet.overpaid) await takeBack(services, tx, wallet, { amount: 0, causeId: entry.causeId });
}

/** Empties the wallet of a rider who is gone. */
export const lapse = async (services, tx, wallet) =>
  debit(services, tx, wallet, { kind: "lapsed", amount: await balanceOf(tx, wallet) });
