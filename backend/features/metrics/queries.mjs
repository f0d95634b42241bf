import { sql } from "../../db/sql.mjs";

export const countOpenRides = (db) =>
  db.rows(sql`
    select status, count(*) as value from rides
    where status in ('searching', 'assigned', 'arriving', 'started') group by status`);

export const findTimerDelay = (db, now) =>
  db.rows(sql`
    select extract(epoch from ${now} - min(timer_at)) as value from rides where timer_at < ${now}`);

export const findOldestEmergency = (db, now) =>
  db.rows(sql`
    select extract(epoch from ${now} - min(waiting_since)) as value
    from tickets join emergencies using (id)
    where type = 'emergency' and status = 'open' and acknowledged_at is null`);

// The queue goes by PostgreSQL's clock.
export const countDueJobs = (db) =>
  db.rows(sql`
    select task_identifier as kind, count(*) as value from graphile_worker.jobs
    where attempts < max_attempts and (attempts > 0 or run_at < now() + interval '1 minute') group by kind`);

export const findJobDelays = (db) =>
  db.rows(sql`
    select task_identifier as kind, extract(epoch from now() - min(run_at)) as value from graphile_worker.jobs
    where run_at < now() and locked_at is null and attempts < max_attempts group by kind`);
