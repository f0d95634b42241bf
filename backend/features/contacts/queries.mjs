import { columnsAndValues, sql } from "../../db/sql.mjs";

export const listContacts = (db, userId) =>
  db.rows(sql`select * from trusted_contacts where user_id = ${userId} order by name, phone`);

export const hasContacts = async (db, userId) => (await listContacts(db, userId)).length > 0;

export const findContact = (db, id) => db.row(sql`select * from trusted_contacts where id = ${id}`);

export const insertContact = (tx, contact) =>
  tx.row(sql`insert into trusted_contacts ${columnsAndValues(contact)} returning *`);

export const deleteContact = (db, id, userId) =>
  db.row(sql`delete from trusted_contacts where id = ${id} and user_id = ${userId} returning id`);
