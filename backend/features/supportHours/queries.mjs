import { sql } from "../../db/sql.mjs";

export const listHolidays = (db, fromDay) =>
  db.rows(sql`select day, name from holidays where day >= ${fromDay} order by day limit 366`);

export const saveHoliday = (tx, { day, name }) =>
  tx.row(sql`
    insert into holidays (day, name) values (${day}, ${name})
    on conflict (day) do update set name = excluded.name returning *`);

export const deleteHoliday = (tx, day) => tx.row(sql`delete from holidays where day = ${day} returning *`);
