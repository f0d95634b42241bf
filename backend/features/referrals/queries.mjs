import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

export const findCodeOwner = (db, code) =>
  db.row(sql`select * from users where referral_code = ${code} and deletion_requested_at is null`);

export const findCompletedRide = (db, userId) =>
  db.row(sql`select id from rides where user_id = ${userId} and status = 'completed' limit 1`);

export const insertReferral = (db, referral) =>
  db.row(sql`insert into referrals ${columnsAndValues(referral)}`);

export const findReferralOf = (db, refereeId) =>
  db.row(sql`select * from referrals where referee_id = ${refereeId}`);

export const updateReferral = (db, id, changes) =>
  db.row(sql`update referrals set ${assignments(changes)} where id = ${id}`);

const referralsOf = (walletId) => sql`
  select referrals.id, wallets.user_id as referrer_id, referee_id, users.name, status, royalty, referrals.created_at
  from referrals join wallets on wallets.id = wallet_id left join users on users.id = referee_id
  where wallet_id = ${walletId}`;

export const pageReferrals = (db, walletId, cursor) =>
  db.rows(sql`${referralsOf(walletId)} ${pageClause("referrals.created_at", "referrals.id", { cursor })}`);

export const listReferrals = (db, walletId) =>
  db.rows(sql`${referralsOf(walletId)} order by referrals.created_at`);

/** A withdrawal takes the whole balance, so it carries every royalty that no other one does. */
export const holdReferrals = (db, { id, walletId }) =>
  db.row(sql`
    update referrals set withdrawal_id = ${id}
    where wallet_id = ${walletId} and withdrawal_id is null and royalty > 0`);

export const releaseReferrals = (db, withdrawalId) =>
  db.row(sql`update referrals set withdrawal_id = null where withdrawal_id = ${withdrawalId}`);

export const markReferralsPaid = (db, withdrawalId) =>
  db.row(sql`update referrals set status = 'paid' where withdrawal_id = ${withdrawalId}`);

export const deleteUnqualified = (db, { userId, walletId }) =>
  db.row(sql`
    delete from referrals where status = 'joined' and (referee_id = ${userId} or wallet_id = ${walletId})`);

/** Gives null when the hash was there already. */
export const insertRoyaltyPhone = (db, phoneHash) =>
  db.row(sql`insert into royalty_phones values (${phoneHash}) on conflict do nothing returning *`);
