import { sql } from "../backend/db/sql.mjs";

/** A clock that can be moved on. Given `frozenAt`, it stands still between moves. */
export function createMovableClock({ frozenAt, offset = 0, onMove } = {}) {
  const base = frozenAt ? () => new Date(frozenAt).getTime() : Date.now;

  return {
    now: () => new Date(base() + offset),
    /** The job queue goes by PostgreSQL's clock, so its waiting jobs come forward by the same time. */
    async advance(db, ms) {
      offset += ms;
      onMove?.(offset);
      await db.rows(sql`
        select graphile_worker.reschedule_jobs(
          array[id], run_at => run_at - ${ms}::float8 * interval '1 millisecond')
        from graphile_worker.jobs`);
    }
  };
}
