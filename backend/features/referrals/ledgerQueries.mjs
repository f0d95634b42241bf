import { columnsAndValues, sql } from "../../db/sql.mjs";

export const findWallet = (db, userId) => db.row(sql`select * from wallets where user_id = ${userId}`);

/** Makes one wallet's entries take turns. Lock a rider or a withdrawal first, and referrals after. */
export const lockWallet = (tx, id) => tx.row(sql`select * from wallets where id = ${id} for no key update`);

/** Locks a rider's wallet, which is made on first use. */
export const lockWalletOf = (tx, userId) =>
  tx.row(sql`
    insert into wallets (user_id) values (${userId})
    on conflict (user_id) do update set overpaid = wallets.overpaid returning *`);

export const setOverpaid = (tx, id, overpaid) =>
  tx.row(sql`update wallets set overpaid = ${overpaid} where id = ${id}`);

export async function findLastEntry(db, walletId) {
  const entry = await db.row(sql`
    select position, balance from ledger where wallet_id = ${walletId} order by position desc limit 1`);
  return entry ?? { position: 0, balance: 0 };
}

export const insertEntry = (tx, entry) => tx.row(sql`insert into ledger ${columnsAndValues(entry)}`);

export const listEntries = (db, walletId) =>
  db.rows(sql`
    select kind, amount, balance, created_at from ledger where wallet_id = ${walletId} order by position`);
