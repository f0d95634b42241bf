import { assignments, columnsAndValues, sql } from "../../db/sql.mjs";

export const insertEmergency = (tx, emergency) =>
  tx.row(sql`insert into emergencies ${columnsAndValues(emergency)}`);

export const updateEmergency = (tx, id, changes) =>
  tx.row(sql`update emergencies set ${assignments(changes)} where id = ${id}`);

/** Keeps a fix only during an emergency, and never in place of a newer one. */
export const savePosition = (db, userId, position) =>
  db.row(sql`
    update emergencies set position = ${position} from tickets
    where tickets.id = emergencies.id and user_id = ${userId} and type = 'emergency' and status = 'open'
      and (position is null or (position ->> 'at')::timestamptz <= ${position.at})
    returning emergencies.id`);

/** The trip that a rider is on, else the booking named, else the one just begun or ended. */
export const findRideAtHand = (db, { userId, bookingId, endedAfter }) =>
  db.row(sql`
    select * from rides
    where user_id = ${userId} and (id = ${bookingId} or status in ('arriving', 'started')
      or (scheduled_at is null and (status = 'assigned' or status = 'searching' and excluded_drivers <> '{}'))
      or (status = 'completed' and ended_at > ${endedAfter}))
    order by status = 'started' desc, id = ${bookingId} desc, start_at desc limit 1`);

export const forgetPositionsBefore = (tx, moment) =>
  tx.row(sql`update emergencies set position = null where position is not null and link_ends_at < ${moment}`);
