import { after, MINUTE } from "@payana/common/durations.js";
import { findRowPerKey } from "../../db/batch.mjs";
import { sql } from "../../db/sql.mjs";

const FIX_PAGE_MS = 30 * MINUTE;

/**
 * Updates each driver's position and stores the fixes of started rides. A position is dated no later than
 * `now`. Rows are written in key order, so that concurrent batches cannot deadlock.
 */
export const saveFixes = (db, fixes, now) =>
  db.row(sql`
    with fix as (
      select * from rows from (json_to_recordset(${JSON.stringify(fixes)}) as (
        "driverId" uuid, at timestamptz, lat float8, lng float8, accuracy real, heading smallint)) with ordinality),
    moved as (
      insert into driver_positions as known (driver_id, lat, lng, heading, at)
      select distinct on ("driverId") "driverId", lat, lng, heading, least(fix.at, ${now})
      from fix order by "driverId", fix.at desc, ordinality desc
      on conflict (driver_id) do update
      set lat = excluded.lat, lng = excluded.lng, heading = excluded.heading, at = excluded.at
      where excluded.at >= known.at)
    insert into ride_fixes (ride_id, at, lat, lng, accuracy, heading)
    select ride.id, at, lat, lng, accuracy, heading
    from fix, lateral (
      select id from rides where driver_id = "driverId" and status = 'started' and started_at <= at limit 1) ride
    order by ride.id, at
    on conflict do nothing`);

const fixList = sql`
  coalesce(json_agg(json_build_object(
    'lat', lat, 'lng', lng, 'accuracy', accuracy, 'at', round(extract(epoch from at) * 1000)) order by at), '[]')`;

/**
 * Yields a ride's fixes up to `until` in time order, in pages so that a long trace cannot block the event
 * loop. A page is a time range: with `limit`, PostgreSQL may sort the rest of the trace for every page.
 */
export async function* readFixPages(db, { id, startedAt }, until) {
  for (let from = startedAt; from <= until; from = after(from, FIX_PAGE_MS)) {
    const { fixes } = await db.row(sql`
      select ${fixList} as fixes from ride_fixes
      where ride_id = ${id} and at >= ${from} and at < ${after(from, FIX_PAGE_MS)} and at <= ${until}`);
    yield fixes;
  }
}

/** With `liveJoins`, what `liveView` needs besides the ride's own columns. */
export const liveColumns = sql`
  route_version, eta_seconds, places_reached, progress.metres,
  position.lat, position.lng, position.heading, position.at as fix_at`;

// A driver is seen only through a progress row, which exists only while the ride is under way.
export const liveJoins = sql`
  left join ride_progress progress on progress.ride_id = rides.id
  left join driver_positions position on position.driver_id = rides.driver_id and progress.ride_id is not null`;

export const findLiveRides = (db, rideIds) =>
  findRowPerKey(
    db,
    rideIds,
    sql`
      select rides.id, user_id, status, version, flags, rates, started_at, ${liveColumns}
      from rides ${liveJoins} where rides.id = batch.key::uuid`
  );

export const deleteProgress = (tx, rideId) =>
  tx.row(sql`delete from ride_progress where ride_id = ${rideId}`);

export const insertProgress = (tx, { id, version }) =>
  tx.row(sql`insert into ride_progress (ride_id, leg) values (${id}, ${version}) on conflict do nothing`);

const movedRides = sql`
  ride_progress progress
  join rides on rides.id = ride_id
  join driver_positions position on position.driver_id = rides.driver_id and position.at is distinct from fix_at`;

/** Ids of the rides that have a new position, and whose last tracked fix is no later than `trackedBefore`. */
export async function listMovedRideIds(db, trackedBefore) {
  const rides = await db.rows(sql`
    select id from ${movedRides} where fix_at is null or fix_at <= ${trackedBefore} order by fix_at nulls first`);
  return rides.map(({ id }) => id);
}

/** Claims those of `rideIds` that no other process has claimed for their current position. */
export const claimMovedRides = (db, rideIds) =>
  db.rows(sql`
    with moved as (
      select ride.* from json_array_elements_text(${JSON.stringify(rideIds)}) requested_id, lateral (
        select rides.id, user_id, status, kind, booking_type, trip_way, pickup, stops, destination, started_at,
          position.lat, position.lng, position.at
        from ${movedRides} where ride_id = requested_id::uuid
        for no key update of progress skip locked) ride)
    update ride_progress progress set fix_at = moved.at from moved where ride_id = moved.id
    returning moved.*, progress.*, (
      select ${fixList} from ride_fixes
      where ride_id = moved.id and at > coalesce(metered_until, '-infinity')) as fixes`);

/** Gives the rides saved: not those that began another leg, or were taken up again, meanwhile. */
export const saveProgress = (tx, figures) =>
  tx.rows(sql`
    with fresh as (
      select fresh.* from ride_progress
      join json_to_recordset(${JSON.stringify(figures)}) as fresh(
        id uuid, leg int, "fixAt" timestamptz, route jsonb, "routedAt" timestamptz, "routeVersion" int,
        "plannedPolyline" text, "placesReached" int, "etaSeconds" int, meter json,
        "meteredUntil" timestamptz, metres int)
        on (id, fresh.leg, "fixAt") = (ride_id, ride_progress.leg, fix_at)
      for no key update of ride_progress skip locked)
    update ride_progress progress set
      route = case when route_version = "routeVersion" then progress.route else fresh.route end,
      planned_polyline = case when route_version = "routeVersion" then planned_polyline else "plannedPolyline" end,
      route_version = "routeVersion", routed_at = "routedAt", places_reached = "placesReached",
      eta_seconds = "etaSeconds", meter = fresh.meter, metered_until = "meteredUntil", metres = fresh.metres
    from fresh where ride_id = id returning id`);

export const insertPath = (tx, rideId, polyline, at) =>
  tx.row(sql`insert into ride_paths (ride_id, polyline, at) values (${rideId}, ${polyline}, ${at})`);

const deleteTraces = (tx, condition) =>
  tx.row(sql`
    with fixes as (delete from ride_fixes where ${condition})
    delete from ride_paths where ${condition}`);

export const deleteTracesOfRider = (tx, userId) =>
  deleteTraces(tx, sql`ride_id in (select id from rides where user_id = ${userId})`);

export const deleteTracesBefore = (tx, moment) => deleteTraces(tx, sql`at < ${moment}`);
