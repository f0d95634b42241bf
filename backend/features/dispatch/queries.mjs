// Offers are worked out when a driver asks, from the rides and positions as they stand. Nothing is
// stored, so no offer can go stale and any process can answer.
import { before, MINUTE } from "@payana/common/durations.js";
import { METRES_PER_DEGREE } from "@payana/common/geo.js";
import { limits } from "@payana/common/limits.js";
import { findRowPerKey } from "../../db/batch.mjs";
import { raw, sql } from "../../db/sql.mjs";
import { faceCheckedSince } from "../rides/assignedDriver.mjs";

const ON_DUTY_FOR = 2 * MINUTE;

const constant = (number) => raw(String(number));
const DEGREE = constant(METRES_PER_DEGREE);
const REACH_NOW = constant(10_000);
const REACH_SCHEDULED = constant(40_000);
// An offer starts with the nearest driver and those about as near, and widens by the second.
const FIRST_CIRCLE = constant(500);
const WIDENS_EACH_SECOND = constant(100);
const NEARBY_METRES = constant(1000);
// By then an offer has widened to REACH_SCHEDULED.
const MAX_WIDENING_TIME = 7 * MINUTE;
// As in the driver_positions table.
const CELLS_PER_DEGREE = constant(50);

const rideLat = sql`(ride.pickup -> 'lat')::float8`;
const rideLng = sql`(ride.pickup -> 'lng')::float8`;
const getMetresPerLngDegree = (lat) => sql`(${DEGREE} * cosd(${lat}))`;
const getMetresTo = (lat, lng) => sql`
  (point(0, 0) <-> point((position.lng - ${lng}) * ${getMetresPerLngDegree(lat)}, (position.lat - ${lat}) * ${DEGREE}))`;
const metresToPickup = getMetresTo(rideLat, rideLng);

// Hides the value from the planner, which would otherwise plan the statement again on every call.
const toOpaqueTime = (time) => sql`(select ${time}::timestamptz)`;

/** Whether `driver` may take `ride`. Half an hour lies between two of a driver's rides. */
const isEligible = (now) => sql`
  not driver.suspended and not driver.suspended_by_staff
  and driver.face_verified_at > ${toOpaqueTime(faceCheckedSince(now))}
  and coalesce(ride.vehicle_class, ride.transmission) = any(driver.serves)
  and driver.id <> all(ride.excluded_drivers)
  and not exists (
    select from rides other
    where other.driver_id = driver.id and other.status in ('assigned', 'arriving', 'started')
      and (other.status <> 'assigned' or other.start_at - interval '30 minutes' < greatest(ride.expected_end_at, ${now}))
      and ride.start_at - interval '30 minutes' < greatest(other.expected_end_at, ${now}))`;

const isOnDuty = (now) => sql`position.at > ${toOpaqueTime(before(now, ON_DUTY_FOR))}`;

const isInReach = sql`
  ${metresToPickup} <= case when ride.scheduled_at is null then ${REACH_NOW} else ${REACH_SCHEDULED} end`;

const cell = (degrees) => sql`floor((${degrees}) * ${CELLS_PER_DEGREE})::int`;

function hasEligibleDriverWithin({ lat, lng, metres }, now) {
  const latRadius = sql`${metres} / ${DEGREE}`;
  const lngRadius = sql`${metres} / ${getMetresPerLngDegree(lat)}`;
  // The scan stops at the first match, so it starts from the pickup's own row of cells.
  return sql`
    exists (
      select from (
        select generate_series(${cell(lat)}, ${cell(sql`${lat} + ${latRadius}`)}) as band
        union all select generate_series(${cell(lat)} - 1, ${cell(sql`${lat} - ${latRadius}`)}, -1)) bands
      cross join lateral (
        select driver_id from driver_positions position
        where lat_cell = band
          and lng_cell between ${cell(sql`${lng} - ${lngRadius}`)} and ${cell(sql`${lng} + ${lngRadius}`)}
          and ${isOnDuty(now)} and ${getMetresTo(lat, lng)} < ${metres}
        offset 0) near
      join drivers driver on driver.id = near.driver_id
      where ${isEligible(now)})`;
}

const offerCircle = { lat: sql`pickup_lat`, lng: sql`pickup_lng`, metres: sql`rivals_within` };
const pickupColumns = sql`${rideLat} as pickup_lat, ${rideLng} as pickup_lng`;

/** A ride is not offered to a driver while another eligible driver is within this distance of its pickup. */
const getRivalRadius = (now) => sql`
  ${metresToPickup} - ${FIRST_CIRCLE} - ${WIDENS_EACH_SECOND} * date_part('epoch', ${now} - ride.searching_since)`;

export async function listRideIdsWithNearbyDriver(db, now) {
  const rides = await db.rows(sql`
    select id from (
      select ride.*, ${pickupColumns} from rides ride
      where status = 'searching' and searching_since > ${before(now, MAX_WIDENING_TIME)} offset 0) ride
    where ${hasEligibleDriverWithin({ ...offerCircle, metres: NEARBY_METRES }, now)} is true`);
  return rides.map(({ id }) => id);
}

const findOfferDistances = (db, { driverId, rideIdsWithNearbyDriver }, now) =>
  db.rows(sql`
    select id, metres_to_pickup from (
      select ride.*, ${pickupColumns}, round(${metresToPickup})::int as metres_to_pickup,
        ${getRivalRadius(now)} as rivals_within
      from drivers driver
      join driver_positions position on position.driver_id = driver.id
      join rides ride on ride.status = 'searching' and point(${rideLng}, ${rideLat})
        <@ circle(point(position.lng, position.lat), ${REACH_SCHEDULED} / (1 + ${DEGREE} * cosd(position.lat)))
      where driver.id = ${driverId} and ride.search_until > ${toOpaqueTime(now)}
        and ${isOnDuty(now)} and ${isInReach} and ${isEligible(now)}
        and (${getRivalRadius(now)} < ${NEARBY_METRES}
          or ride.id <> all((select ${rideIdsWithNearbyDriver}::uuid[])::uuid[]))
      order by ride.scheduled_at nulls first, metres_to_pickup
      offset 0) ride
    where rivals_within <= 0 or not ${hasEligibleDriverWithin(offerCircle, now)}
    limit ${constant(limits.page)}`);

/** Most calls find no offer, so the wide ride rows are read in a second statement. */
export async function findOffers(db, options, now) {
  const distances = await findOfferDistances(db, options, now);
  if (!distances.length) return [];
  const rides = await findRowPerKey(
    db,
    distances.map(({ id }) => id),
    sql`select * from rides where id = batch.key::uuid`
  );
  return rides
    .map((ride, index) => ({ ...ride, ...distances[index] }))
    .filter(({ status }) => status === "searching");
}

export const findStanding = (db, { rideId, driverId }, now) =>
  db.row(sql`
    select ${isEligible(now)} as eligible, ${isOnDuty(now)} and ${isInReach} as near
    from rides ride, drivers driver left join driver_positions position on position.driver_id = driver.id
    where ride.id = ${rideId} and driver.id = ${driverId}`);

/** For staff who assign by hand: eligible drivers, on duty or not, nearest first. */
export const findCandidates = (db, rideId, now) =>
  db.rows(sql`
    select driver.*, round(${metresToPickup})::int as metres_to_pickup, position.at as seen_at
    from rides ride, drivers driver join driver_positions position on position.driver_id = driver.id
    where ride.id = ${rideId} and ${isInReach} and ${isEligible(now)}
    order by metres_to_pickup limit ${constant(limits.page)}`);
