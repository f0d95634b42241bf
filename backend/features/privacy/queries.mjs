import { sql } from "../../db/sql.mjs";

export const listLeavers = (db, requestedBy) =>
  db.rows(sql`select id from users where deletion_requested_at <= ${requestedBy}`);

export const deleteCodes = (db, sentBefore) =>
  db.row(sql`delete from codes where created_at < ${sentBefore}`);

export const deleteEndedSessions = (db, now) => db.row(sql`delete from sessions where expires_at <= ${now}`);

export const deleteIdempotencyKeys = (db, usedBefore) =>
  db.row(sql`delete from idempotency_keys where created_at < ${usedBefore}`);

export const deleteIdempotencyKeysOf = (db, userId) =>
  db.row(sql`delete from idempotency_keys where actor_id = ${userId}`);

const deleteJobs = (db, condition) =>
  db.row(sql`
    select count(*) from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where ${condition}))`);

export const deleteJobsOf = (db, userId) => deleteJobs(db, sql`flags ? ${userId}`);

// The queue goes by PostgreSQL's clock.
export const deleteFailedJobs = (db, days) =>
  deleteJobs(db, sql`attempts >= max_attempts and run_at < now() - make_interval(days => ${days})`);
