import { assignments, columnsAndValues, empty, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";
import { liveColumns, liveJoins } from "../tracking/queries.mjs";

// Spelled out, as the partial indexes are: PostgreSQL cannot match one against a parameter.
export const isOpen = sql`status in ('searching', 'assigned', 'arriving', 'started')`;
export const hasDriver = sql`status in ('assigned', 'arriving', 'started')`;

const sealedShareToken = sql`(select sealed_token from share_links where ride_id = rides.id) as sealed_share_token`;

export const insertRide = (tx, ride) => tx.row(sql`insert into rides ${columnsAndValues(ride)} returning *`);

export const updateRide = (tx, id, changes) =>
  tx.row(sql`update rides set ${assignments(changes)} where id = ${id} returning *`);

export const findRide = (db, id) => db.row(sql`select * from rides where id = ${id}`);

export const lockRide = (tx, id) => tx.row(sql`select * from rides where id = ${id} for no key update`);

/** A ride with its live figures and its polyline: the way ahead, or afterwards the way driven. */
export const findRideInFull = (db, id) =>
  db.row(sql`
    select rides.*, ${liveColumns}, ${sealedShareToken},
      coalesce(path.polyline, route ->> 'polyline') as polyline
    from rides ${liveJoins} left join ride_paths path on path.ride_id = rides.id
    where rides.id = ${id}`);

export const findOpenRides = (db, userId) =>
  db.rows(sql`
    select id, quote_id, status, scheduled_at from rides where user_id = ${userId} and ${isOpen} order by start_at`);

export const findUnpaidRide = (db, userId, endedAfter) =>
  db.row(sql`
    select id from (
      select id, paid_at, ended_at from rides
      where user_id = ${userId} and status = 'completed' order by start_at desc limit 1) newest
    where paid_at is null and ended_at > ${endedAfter}`);

export const findRidesOfDriver = (db, driverId) =>
  db.rows(sql`select * from rides where driver_id = ${driverId} and ${hasDriver} order by start_at`);

export const lockRidesOfDriver = (tx, driverId) =>
  tx.rows(
    sql`select * from rides where driver_id = ${driverId} and ${hasDriver} order by id for no key update`
  );

export const lockOpenRides = (tx, userId) =>
  tx.rows(sql`select * from rides where user_id = ${userId} and ${isOpen} order by id for no key update`);

export const findDueRides = (db, now, most) =>
  db.rows(sql`select id from rides where timer_at <= ${now} order by timer_at limit ${most}`);

const tabs = { upcoming: sql`and ${isOpen}`, past: sql`and not ${isOpen}` };

export const listRides = (db, { userId, tab, ...page }) =>
  db.rows(sql`
    select rides.*, ${sealedShareToken} from rides where user_id = ${userId} ${tabs[tab] ?? empty} ${pageClause("start_at", "id", page)}`);

export const listRidesWithPaths = (db, userId) =>
  db.rows(sql`
    select rides.*, polyline from rides left join ride_paths on ride_id = id
    where user_id = ${userId} order by start_at`);

/** Lets another feature put a small fact, such as a count of unread messages, in the ride's poll. */
export const flagRide = (tx, id, flags) =>
  tx.row(sql`update rides set flags = flags || ${flags} where id = ${id}`);

export const anonymiseRides = (tx, userId) =>
  tx.row(sql`
    update rides set reference = '', pickup = null, stops = '[]', destination = null, rider_car = null,
      driver_id = null, driver = null, excluded_drivers = '{}', rating = null, timeline = '[]', flags = '{}'
    where user_id = ${userId}`);
