import { findRowPerKey } from "../../db/batch.mjs";
import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";

export const findUser = (db, id) => db.row(sql`select * from users where id = ${id}`);

/** Makes one rider's changes take turns. Lock the rider before any ride of theirs. */
export const lockUser = (tx, id) => tx.row(sql`select * from users where id = ${id} for no key update`);

export const findUserByAddress = (db, { phone, email }) =>
  db.row(sql`select * from users where phone = ${phone} or email = ${email}`);

/** Gives null when the address or the referral code is taken. */
export const insertUser = (db, user) =>
  db.row(sql`insert into users ${columnsAndValues(user)} on conflict do nothing returning *`);

export const updateUser = (db, id, changes) =>
  db.row(sql`update users set ${assignments(changes)} where id = ${id} returning *`);

export const forgetReferrer = (db, id) =>
  db.row(sql`update users set referred_by = null where referred_by = ${id}`);

export const deleteUser = (db, id) => db.row(sql`delete from users where id = ${id}`);

export const insertSession = (db, session) => db.row(sql`insert into sessions ${columnsAndValues(session)}`);

export const findLiveSessions = (db, tokenHashes, now) =>
  findRowPerKey(
    db,
    tokenHashes,
    sql`
      select users.id, token_hash, expires_at, deletion_requested_at
      from sessions join users on users.id = user_id
      where token_hash = batch.key and expires_at > ${now}`
  );

export const extendSession = (db, tokenHash, expiresAt) =>
  db.row(sql`update sessions set expires_at = ${expiresAt} where token_hash = ${tokenHash}`);

export const moveSessions = (db, fromId, toId) =>
  db.row(sql`update sessions set user_id = ${toId} where user_id = ${fromId}`);

export const deleteSessions = (db, userId, tokenHash) =>
  db.row(
    sql`delete from sessions where user_id = ${userId} and token_hash = coalesce(${tokenHash}, token_hash)`
  );
