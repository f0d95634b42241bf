import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

export const findBankAccountOf = (db, userId) =>
  db.row(sql`select * from bank_accounts where user_id = ${userId}`);

export const findUnchecked = (db, id) =>
  db.row(sql`select * from bank_accounts where id = ${id} and status = 'checking'`);

export async function replaceBankAccount(tx, account) {
  await tx.row(sql`delete from bank_accounts where user_id = ${account.userId}`);
  return tx.row(sql`insert into bank_accounts ${columnsAndValues(account)} returning *`);
}

/** Gives null when the account was edited or checked meanwhile. */
export const updateUnchecked = (db, id, changes) =>
  db.row(sql`
    update bank_accounts set ${assignments(changes)} where id = ${id} and status = 'checking' returning *`);

export const pageUnchecked = (db, cursor) =>
  db.rows(sql`
    select account.*, json_build_object('name', users.name, 'phone', users.phone) as rider
    from bank_accounts account join users on users.id = user_id
    where status = 'checking' ${pageClause("account.created_at", "account.id", { cursor, ascending: true })}`);
