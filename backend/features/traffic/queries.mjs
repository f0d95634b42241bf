import { columnsAndValues, lockName, sql } from "../../db/sql.mjs";
import { withLearned } from "./slowdowns.mjs";

export const readSlowdowns = async (db) =>
  withLearned(await db.rows(sql`select hour, slowdown, trips from traffic_hours`));

/** City taxi trips that ran from start to end on GPS. Rentals and hires spend their hours waiting. */
export const findUntimedTrips = (db, endedAfter, most) =>
  db.rows(sql`
    select id, pickup, destination, final, started_at, ended_at from rides
    where ended_at > ${endedAfter} and status = 'completed' and kind = 'taxi' and booking_type = 'city'
      and final ->> 'distanceSource' = 'gps' and reported_ended_at is null
      and timeline @> '[{"action": "complete", "by": "driver"}]'
      and not exists (select from trip_paces where ride_id = rides.id)
    order by ended_at desc limit ${most}`);

export const insertPace = (db, pace) =>
  db.row(sql`insert into trip_paces ${columnsAndValues(pace)} on conflict do nothing`);

export async function sumUpPaces(tx, endedAfter) {
  await lockName(tx, "traffic");
  await tx.row(sql`delete from trip_paces where ended_at < ${endedAfter}`);
  await tx.row(sql`delete from traffic_hours`);
  await tx.row(sql`
    insert into traffic_hours (hour, slowdown, trips)
    select hour, percentile_cont(0.5) within group (order by slowdown), count(*)
    from trip_paces where slowdown is not null group by hour`);
}
