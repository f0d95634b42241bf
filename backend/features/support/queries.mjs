import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

const inFull = sql`
  select emergencies.*, tickets.*, ride_id as booking_id,
    json_build_object('name', name, 'phone', phone, 'email', email) as rider
  from tickets join users on users.id = user_id left join emergencies on emergencies.id = tickets.id`;

export const insertTicket = (tx, ticket) =>
  tx.row(sql`insert into tickets ${columnsAndValues(ticket)} returning *`);

export const updateTicket = (tx, id, changes) =>
  tx.row(sql`update tickets set ${assignments(changes)} where id = ${id}`);

export const findTicket = (db, id) => db.row(sql`${inFull} where tickets.id = ${id}`);

/** Also guards the ticket's emergency, which is read once the lock is held. */
export const lockTicket = async (tx, id) =>
  (await tx.row(sql`select id from tickets where id = ${id} for no key update`)) && findTicket(tx, id);

/** The open ticket that a new one of this type, and about this ride and driver if given, would join. */
export async function lockOngoing(tx, { userId, type, rideId, driverId }) {
  const ongoing = await tx.row(sql`
    select id from tickets where user_id = ${userId} and type = ${type} and closed_at is null
      and (${!rideId} or (ride_id, driver_id) = (${rideId}, ${driverId}))
    limit 1 for no key update`);
  return ongoing && findTicket(tx, ongoing.id);
}

export const countTicketsSince = (db, userId, since) =>
  db.row(sql`select count(*) from tickets where user_id = ${userId} and created_at > ${since}`);

export const listTicketsOfRider = (db, userId, page) =>
  db.rows(sql`${inFull} where user_id = ${userId} ${pageClause("tickets.created_at", "tickets.id", page)}`);

/** Open tickets are a queue, so they come oldest first. */
export const listTickets = (db, { type, status, cursor }) =>
  db.rows(sql`
    ${inFull} where status = ${status} and ${type ? sql`type = ${type}` : sql`type <> 'emergency'`}
    ${pageClause("tickets.created_at", "tickets.id", { cursor, ascending: status === "open" })}`);

export const countWaiting = (db) =>
  db.rows(sql`select type, count(*) from tickets where status = 'open' and awaits_staff group by type`);

export const insertReply = (tx, reply) => tx.row(sql`insert into ticket_replies ${columnsAndValues(reply)}`);

export const listReplies = (db, ticketId) =>
  db.rows(sql`select * from ticket_replies where ticket_id = ${ticketId} order by turn`);

export const exportTickets = (db, userId) =>
  db.rows(sql`
    select reference, type, ride_id as booking_id, text, status, created_at, position, told as contacts_told, (
      select coalesce(json_agg(json_build_object('sender', sender, 'text', text, 'at', at) order by turn), '[]')
      from ticket_replies where ticket_id = tickets.id) as replies
    from tickets left join emergencies using (id) where user_id = ${userId} order by created_at`);
