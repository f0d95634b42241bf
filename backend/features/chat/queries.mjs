import { columnsAndValues, sql } from "../../db/sql.mjs";

const messageColumns = sql`*, ride_id as booking_id`;

export const insertMessage = (tx, message) =>
  tx.row(sql`insert into ride_messages ${columnsAndValues(message)} returning ${messageColumns}`);

export const findMessage = (db, id) =>
  db.row(sql`select ${messageColumns} from ride_messages where id = ${id}`);

/** The thread with the ride's present driver. */
export const listMessages = (db, { id, driverId }) =>
  db.rows(
    sql`select ${messageColumns} from ride_messages where ride_id = ${id} and driver_id = ${driverId} order by turn`
  );

export const listMessagesOfRider = (db, userId) =>
  db.rows(
    sql`select ride_id as booking_id, sender, text, at from ride_messages where user_id = ${userId} order by turn`
  );
