import { columnsAndValues, sql } from "../../db/sql.mjs";

const follows = ({ rideId, emergencyId }) =>
  rideId ? sql`ride_id = ${rideId}` : sql`emergency_id = ${emergencyId}`;

export const insertLink = (tx, link) => tx.row(sql`insert into share_links ${columnsAndValues(link)}`);

export const findLinkTo = (db, subject) =>
  db.row(sql`select sealed_token from share_links where ${follows(subject)}`);

const endLinks = (tx, condition) =>
  tx.row(sql`update share_links set ride_id = null, emergency_id = null where ${condition}`);

export const endLinkTo = (tx, subject) => endLinks(tx, follows(subject));
export const endLinksOf = (tx, userId) => endLinks(tx, sql`user_id = ${userId}`);

export const findLinkByToken = (db, tokenHash) =>
  db.row(sql`
    select users.name, emergency_id, coalesce(link.ride_id, tickets.ride_id) as ride_id,
      tickets.closed_at, link_ends_at, position
    from share_links link
    join users on users.id = link.user_id
    left join emergencies on emergencies.id = emergency_id
    left join tickets on tickets.id = emergency_id
    where token_hash = ${tokenHash}`);

export const deleteLinksBefore = (tx, moment) =>
  tx.row(sql`delete from share_links where created_at < ${moment}`);
