import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";

export const findSettings = async (db, userId) =>
  (await db.row(
    sql`select share_at_night, check_in_at_night from home_safe_settings where user_id = ${userId}`
  )) ?? {
    shareAtNight: false,
    checkInAtNight: false
  };

export const saveSettings = (db, settings) =>
  db.row(sql`
    insert into home_safe_settings ${columnsAndValues(settings)}
    on conflict (user_id) do update set ${assignments(settings)}`);

export const findCheckIn = (db, rideId) => db.row(sql`select * from check_ins where ride_id = ${rideId}`);

export const listCheckIns = (db, userId) =>
  db.rows(sql`
    select ride_id as booking_id, due_at, alerted_at,
      reminded or coalesce(ended_at, reported_ended_at, alerted_at) is not null as pressing
    from check_ins join rides on rides.id = ride_id where check_ins.user_id = ${userId} order by due_at`);

export const saveCheckIn = (tx, checkIn) =>
  tx.row(sql`
    insert into check_ins ${columnsAndValues(checkIn)} on conflict (ride_id) do update set ${assignments(checkIn)}`);

export const deleteCheckIn = (tx, rideId) =>
  tx.row(sql`delete from check_ins where ride_id = ${rideId} returning *`);

export const deleteCheckInsOfRider = (tx, userId) =>
  tx.row(sql`delete from check_ins where user_id = ${userId}`);

export const deleteCheckInsBefore = (tx, moment) =>
  tx.row(sql`delete from check_ins where due_at < ${moment} and alerted_at is not null`);
