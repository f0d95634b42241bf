import { assignments, columnsAndValues, empty, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

/** Gives null when the same people already hold this journey or stay. */
export const insertBooking = (db, booking) =>
  db.row(sql`insert into travel_bookings ${columnsAndValues(booking)} on conflict do nothing returning *`);

export const findBooking = (db, id) => db.row(sql`select * from travel_bookings where id = ${id}`);

export const findOwnBooking = (db, userId, id) =>
  db.row(sql`select * from travel_bookings where id = ${id} and user_id = ${userId}`);

export const lockBooking = (tx, id) =>
  tx.row(sql`select * from travel_bookings where id = ${id} for no key update`);

export const updateBooking = (db, id, changes) =>
  db.row(sql`update travel_bookings set ${assignments(changes)} where id = ${id} returning *`);

/** Lets one caller send an order again, and only if the last try began before `quietSince`. */
export const claimResend = (db, id, { now, quietSince }) =>
  db.row(sql`
    update travel_bookings set order_sent_at = ${now}
    where id = ${id} and status = 'pending' and order_sent_at <= ${quietSince} returning id`);

export function listBookings(db, { userId, tab, now, ...page }) {
  const upcoming = sql`(status in ('pending', 'confirmed') and end_at > ${now})`;
  return db.rows(sql`
    select * from travel_bookings
    where user_id = ${userId} ${tab ? sql`and ${upcoming} = ${tab === "upcoming"}` : empty}
    ${pageClause("start_at", "id", page)}`);
}

export const allBookings = (db, userId) =>
  db.rows(sql`select * from travel_bookings where user_id = ${userId} order by start_at`);

export const hasBookings = async (db, userId) =>
  Boolean(await db.row(sql`select id from travel_bookings where user_id = ${userId} limit 1`));

export const deleteBookings = (db, userId) =>
  db.row(sql`delete from travel_bookings where user_id = ${userId}`);

export const withRider = sql`
  select booking.*, json_build_object('id', users.id, 'name', name, 'phone', phone) as rider
  from travel_bookings booking join users on users.id = booking.user_id`;

export const findWithRider = (db, id) => db.row(sql`${withRider} where booking.id = ${id}`);

export const listWaiting = (db, since, cursor) =>
  db.rows(sql`
    ${withRider} where waiting_since <= ${since}
    ${pageClause("waiting_since", "booking.id", { cursor, ascending: true })}`);

export const linkCab = (db, travelBookingId, rideId) =>
  db.row(sql`
    insert into travel_cabs ${columnsAndValues({ travelBookingId, rideId })}
    on conflict (travel_booking_id) do update set ride_id = excluded.ride_id`);

export const findCab = (db, travelBookingId) =>
  db.row(sql`
    select rides.id, status, scheduled_at from travel_cabs join rides on rides.id = ride_id
    where travel_booking_id = ${travelBookingId} and status not in ('cancelled', 'noDriver')`);
