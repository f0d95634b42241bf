import { columnsAndValues, sql } from "../../db/sql.mjs";
import { pageClause } from "../../http/paging.mjs";

export const saveMember = (db, member) =>
  db.row(sql`
    insert into staff ${columnsAndValues(member)}
    on conflict (email) do update set role = excluded.role returning *`);

export const findMember = (db, email) => db.row(sql`select * from staff where email = ${email}`);

export const insertStaffSession = (db, session) =>
  db.row(sql`insert into staff_sessions ${columnsAndValues(session)}`);

export const findStaffSession = (db, tokenHash, now) =>
  db.row(sql`
    select staff.*, token_hash from staff_sessions join staff on staff.id = staff_id
    where token_hash = ${tokenHash} and expires_at > ${now}`);

export const deleteStaffSession = (db, tokenHash) =>
  db.row(sql`delete from staff_sessions where token_hash = ${tokenHash}`);

export const deleteOldStaffSessions = (db, { now }) =>
  db.row(sql`delete from staff_sessions where expires_at < ${now}`);

export const insertAuditEntry = (db, entry) => db.row(sql`insert into audit_log ${columnsAndValues(entry)}`);

export const listAuditEntries = (db, cursor) =>
  db.rows(sql`select * from audit_log where true ${pageClause("at", "id", { cursor })}`);

export const anonymizeAuditSubject = (tx, { userId }) =>
  tx.row(sql`update audit_log set subject = 'erased' where subject = ${userId}`);

export const listSubjectLabels = (db, ids) =>
  db.rows(sql`
    select id, label from (
      select id, reference as label from rides
      union all select id, reference from tickets
      union all select id, reference from withdrawals
      union all select id, name from drivers
      union all select id, number::text from payout_batches
      union all select id, name from users
      union all select booking.id, coalesce(reference, name)
        from travel_bookings booking join users on users.id = user_id
    ) subjects where id = any(${ids}::uuid[])`);

export const listMembers = (db) => db.rows(sql`select * from staff order by email`);

export const deleteMember = (tx, id) => tx.row(sql`delete from staff where id = ${id} returning *`);
