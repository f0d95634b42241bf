import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

const waiting = sql`batch_id is null and status = 'requested'`;

export const insertWithdrawal = (db, withdrawal) =>
  db.row(sql`insert into withdrawals ${columnsAndValues(withdrawal)} returning *`);

export const lockWithdrawal = (tx, id) => tx.row(sql`select * from withdrawals where id = ${id} for update`);

export const updateWithdrawal = (db, id, changes) =>
  db.row(sql`update withdrawals set ${assignments(changes)} where id = ${id} returning *`);

export const pageWithdrawalsOf = (db, userId, cursor) =>
  db.rows(sql`select * from withdrawals where user_id = ${userId} ${pageClause("at", "id", { cursor })}`);

export const listWithdrawalsOf = (db, userId) =>
  db.rows(sql`select * from withdrawals where user_id = ${userId} order by at`);

/** One that is still to be paid keeps its payee until it is settled. */
export const anonymiseWithdrawals = (db, userId) =>
  db.row(sql`
    update withdrawals
    set user_id = null, bank_reference = null, reason = null,
        payee = case when status = 'requested' then payee end
    where user_id = ${userId}`);

export const pageWithdrawals = (db, { batchId, cursor }) =>
  db.rows(sql`
    select * from withdrawals where ${batchId ? sql`batch_id = ${batchId}` : waiting}
    ${pageClause("at", "id", { cursor, ascending: true })}`);

export const sumWaiting = (db) =>
  db.row(sql`select count(*), coalesce(sum(amount), 0) as total from withdrawals where ${waiting}`);

export const lockWaiting = (tx, most) =>
  tx.rows(sql`select id from withdrawals where ${waiting} order by at, id limit ${most} for update`);

export async function insertBatch(tx, batch, withdrawalIds) {
  await tx.row(sql`insert into payout_batches ${columnsAndValues(batch)}`);
  await tx.row(sql`update withdrawals set batch_id = ${batch.id} where id = any(${withdrawalIds})`);
}

const batches = sql`
  select * from payout_batches batch, lateral (
    select count(*), sum(amount) as total, count(*) filter (where status = 'requested') as unsettled
    from withdrawals where batch_id = batch.id) figures`;

export const findBatch = (db, id) => db.row(sql`${batches} where id = ${id}`);

export const pageBatches = (db, cursor) =>
  db.rows(sql`${batches} where true ${pageClause("created_at", "id", { cursor })}`);

export const listUnsettled = (db, batchId) =>
  db.rows(
    sql`select * from withdrawals where batch_id = ${batchId} and status = 'requested' order by at, id`
  );
