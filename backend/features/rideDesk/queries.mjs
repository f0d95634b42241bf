import { before, DAY, MINUTE } from "@payana/common/durations.js";
import { stuckAfterMinutes } from "@payana/common/staff.js";
import { sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";
import { hasDriver } from "../rides/queries.mjs";
import { liveJoins } from "../tracking/queries.mjs";
import { withRider } from "../travel/queries.mjs";

const LATE_END_LISTED_FOR = DAY;

/** A round trip's driver may switch off while waiting for the return, so that is not silence. */
function stuckReason(now) {
  const since = (reason) => before(now, stuckAfterMinutes[reason] * MINUTE);
  return sql`
    case
      when status = 'started' and reported_ended_at is not null then 'reportedEnded'
      when ended_at > reported_ended_at + make_interval(mins => ${stuckAfterMinutes.endedLate})
        and user_id is not null and not timeline @> '[{"action": "lowerFare"}]' then 'endedLate'
      when status in ('arriving', 'started')
        and greatest(position.at, assigned_at, arrived_at, started_at) < ${since("silent")}
        and (return_at > ${now} and places_reached > 0) is not true then 'silent'
      when status in ('assigned', 'arriving') and greatest(start_at, assigned_at) < ${since("notStarted")}
        then 'notStarted'
      when status = 'started' and expected_end_at < ${since("overdue")} then 'overdue'
    end`;
}

const deskRides = (now) => sql`
  select rides.*, ${stuckReason(now)} as stuck,
    (select json_build_object('name', name, 'phone', phone, 'email', email) from users where id = user_id) as rider
  from rides ${liveJoins}`;

export const findDeskRide = (db, id, now) => db.row(sql`${deskRides(now)} where rides.id = ${id}`);

export const listNewestRides = (db, now, cursor) =>
  db.rows(sql`${deskRides(now)} where user_id is not null ${pageClause("created_at", "id", { cursor })}`);

const soonestFirst = (cursor) => pageClause("start_at", "id", { cursor, ascending: true });

export const listUnassignedRides = (db, now, cursor) =>
  db.rows(
    sql`${deskRides(now)} where status = 'searching' and scheduled_at is not null ${soonestFirst(cursor)}`
  );

export const listStuckRides = (db, now, cursor) =>
  db.rows(sql`
    ${deskRides(now)}
    where (${hasDriver} or (reported_ended_at is not null and ended_at > ${before(now, LATE_END_LISTED_FOR)}))
      and ${stuckReason(now)} is not null
    ${soonestFirst(cursor)}`);

export const listMatchingRides = (db, { userId, reference, cursor }, now) =>
  db.rows(sql`
    ${deskRides(now)} where (user_id = ${userId} or reference = ${reference})
    ${pageClause("start_at", "id", { cursor })}`);

export const listMatchingOrders = (db, { userId, reference, cursor }) =>
  db.rows(sql`
    ${withRider}
    where (user_id = ${userId} or upper(regexp_replace(reference, '[^A-Za-z0-9]', '', 'g')) = ${reference})
    ${pageClause("start_at", "booking.id", { cursor })}`);
