import { columnsAndValues, raw, sql } from "../../db/sql.mjs";
import { isOpen } from "../rides/queries.mjs";

const during = (column, { from, until }) => sql`${raw(column)} >= ${from} and ${raw(column)} < ${until}`;

export const insertTotal = (tx, total) => tx.row(sql`insert into ride_totals ${columnsAndValues(total)}`);

/** Merges rows with equal keys, and drops those that concern only dates before `oldestDate`. */
export const compactTotals = (db, oldestDate) =>
  db.row(sql`
    with removed as (delete from ride_totals returning *)
    insert into ride_totals (booked_on, ended_on, status, gap_percent, ride_count, fares)
    select booked_on, ended_on, status, gap_percent, sum(ride_count), sum(fares)
    from removed where greatest(booked_on, ended_on) >= ${oldestDate}
    group by booked_on, ended_on, status, gap_percent`);

export const countBooked = (db, day) =>
  db.row(sql`
    select coalesce(sum(ride_count), 0)
        + (select count(*) filter (where ${during("created_at", day)}) from rides where ${isOpen}) as booked,
      coalesce(sum(ride_count) filter (where status = 'cancelled'), 0) as cancelled,
      coalesce(sum(ride_count) filter (where status = 'noDriver'), 0) as no_driver,
      (select count(*) from ride_progress) as under_way
    from ride_totals where booked_on = ${day.date}`);

export const listCompletedByGap = (db, { date }) =>
  db.rows(sql`
    select gap_percent, sum(ride_count) as ride_count, sum(fares) as fares
    from ride_totals where ended_on = ${date} group by gap_percent`);

export const sumTravel = (db, day) =>
  db.row(sql`
    select count(*) filter (where status = 'confirmed') as confirmed,
      count(*) filter (where status = 'pending') as pending,
      count(*) filter (where status = 'failed') as failed,
      coalesce(sum(price) filter (where status = 'confirmed'), 0) as sales
    from travel_bookings where ${during("created_at", day)}`);
