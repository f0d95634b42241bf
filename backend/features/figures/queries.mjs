import { CLOSE_PERCENT } from "@payana/common/staff.js";
import { raw, sql } from "../../db/sql.mjs";

const during = (column, { from, until }) => sql`${raw(column)} >= ${from} and ${raw(column)} < ${until}`;

export const countBooked = (db, day) =>
  db.row(sql`
    select count(*) as booked,
      count(*) filter (where status = 'cancelled') as cancelled,
      count(*) filter (where status = 'noDriver') as no_driver,
      (select count(*) from ride_progress) as under_way
    from rides where ${during("created_at", day)}`);

/** Fares are compared before their discounts, so that neither a promo nor a lowered fare hides a poor estimate. */
export const sumCompleted = (db, day) =>
  db.row(sql`
    select count(*) as completed, coalesce(sum(final_fare), 0) as fares,
      count(*) filter (where gap < -${CLOSE_PERCENT}::int) as below,
      count(*) filter (where abs(gap) <= ${CLOSE_PERCENT}::int) as close,
      count(*) filter (where gap > ${CLOSE_PERCENT}::int) as above,
      percentile_cont(0.5) within group (order by abs(gap)) as median_gap_percent
    from (
      select final_fare, 100::float8 * (final_fare + discount - estimated) / nullif(estimated, 0) as gap
      from rides, lateral (
        select estimate_fare
          - jsonb_path_query_first(estimate, '$.lines[*] ? (@.code == "discount").amount')::int as estimated
        offset 0) quoted
      where ${during("ended_at", day)}) ended`);

export const sumTravel = (db, day) =>
  db.row(sql`
    select count(*) filter (where status = 'confirmed') as confirmed,
      count(*) filter (where status = 'pending') as pending,
      count(*) filter (where status = 'failed') as failed,
      coalesce(sum(price) filter (where status = 'confirmed'), 0) as sales
    from travel_bookings where ${during("created_at", day)}`);
