import { columnsAndValues, sql } from "../../db/sql.mjs";

export const newestMaps = (db, count) =>
  db.rows(sql`select id, folder, name, centre, bounds from maps order by id desc limit ${count}`);

export const insertMap = (db, { folder, name, centre, bounds }) =>
  db.row(sql`insert into maps ${columnsAndValues({ folder, name, centre, bounds })}`);

export const databaseName = async (db) => (await db.row(sql`select current_database() as name`)).name;

export const allowLongWait = (tx) =>
  tx.row(sql`
    select set_config(name, '0', true) from pg_settings
    where name in ('idle_in_transaction_session_timeout', 'lock_timeout', 'statement_timeout', 'transaction_timeout')`);

/** False while another import holds the lock. A killed import lets go with its connection. */
export const takeImportLock = async (tx) =>
  (await tx.row(sql`select pg_try_advisory_xact_lock(hashtextextended('map import', 0)) as taken`)).taken;
