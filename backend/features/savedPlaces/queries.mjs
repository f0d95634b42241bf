import { savedPlaceKinds } from "@payana/common/savedPlaces.js";
import { columnsAndValues, sql } from "../../db/sql.mjs";

export const listSavedPlaces = (db, userId) =>
  db.rows(sql`
    select id, kind, name, place from saved_places where user_id = ${userId}
    order by array_position(${savedPlaceKinds}::text[], kind), lower(name), id`);

export const findSavedPlace = (db, id) => db.row(sql`select * from saved_places where id = ${id}`);

export const insertSavedPlace = (db, saved) =>
  db.row(sql`insert into saved_places ${columnsAndValues(saved)} returning *`);

export const updateSavedPlace = (db, { id, userId }, { name, place }) =>
  db.row(sql`
    update saved_places
    set name = case when kind = 'other' then coalesce(${name}, name) end, place = coalesce(${place}, place)
    where id = ${id} and user_id = ${userId} returning *`);

export const deleteSavedPlace = (db, { id, userId }) =>
  db.row(sql`delete from saved_places where id = ${id} and user_id = ${userId} returning id`);

export async function listLatestDestinations(db, userId) {
  const rides = await db.rows(sql`
    select destination from rides where user_id = ${userId} and destination is not null
    order by start_at desc limit 40`);
  return rides.map((ride) => ride.destination);
}
