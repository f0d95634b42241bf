import { findRowPerKey } from "../../db/batch.mjs";
import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

export const upsertDriver = (db, id, driver) =>
  db.row(sql`
    insert into drivers ${columnsAndValues({ id, ...driver })}
    on conflict (id) do update set ${assignments(driver)} returning *`);

export const findDriver = (db, id) => db.row(sql`select * from drivers where id = ${id}`);

/** Makes one driver's actions take turns. Lock the driver before any ride. */
export const lockDriver = (tx, id) => tx.row(sql`select * from drivers where id = ${id} for no key update`);

/** A null `suspendedAt` reinstates the driver. */
export const updateStaffSuspension = (db, id, suspendedAt) =>
  db.row(sql`update drivers set staff_suspended_at = ${suspendedAt} where id = ${id} returning *`);

export const listSuspendedDrivers = (db, cursor) =>
  db.rows(sql`
    select * from drivers where suspended_by_staff ${pageClause("staff_suspended_at", "id", { cursor })}`);

export const insertDriverSession = (db, session) =>
  db.row(sql`insert into driver_sessions ${columnsAndValues(session)}`);

export const findDriverSessions = (db, tokenHashes, now) =>
  findRowPerKey(
    db,
    tokenHashes,
    sql`select driver_id as id from driver_sessions where token_hash = batch.key and expires_at > ${now}`
  );

export const deleteOldDriverSessions = (db, { now }) =>
  db.row(sql`delete from driver_sessions where expires_at < ${now}`);
