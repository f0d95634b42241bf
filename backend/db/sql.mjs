import pg from "pg";
import sql, { empty, join, raw } from "sql-template-tag";

export { empty, join, raw, sql };

const column = (key) => raw(pg.escapeIdentifier(key.replace(/[A-Z]/g, "_$&").toLowerCase()));

/** `(a, b) values (…)` from an object. A list bound for a jsonb column needs JSON.stringify first. */
export const columnsAndValues = (record) =>
  sql`(${join(Object.keys(record).map(column))}) values (${join(Object.values(record))})`;

/** `a = …, b = …` from an object, leaving out what is undefined. */
export const assignments = (changes) =>
  join(
    Object.entries(changes)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => sql`${column(key)} = ${value}`)
  );

/** Makes transactions that use the same name take turns, across processes. */
export const lockName = (tx, name) => tx.row(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
