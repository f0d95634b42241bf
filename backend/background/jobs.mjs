import { Logger, parseCronItems, run, runOnce } from "graphile-worker";
import { createPool } from "../db/pool.mjs";
import { sql } from "../db/sql.mjs";

const CONCURRENCY = 12;

/** Durable work on graphile-worker. A job may run more than once, so each checks before it acts. */
export function createJobs({ config, clock, db, log }) {
  const taskList = {};
  const cronItems = [];
  const pgPool = createPool({ databaseUrl: config.databaseUrl, size: 4, log });
  const logger = new Logger(() => (level, message) => level === "error" && log.warn(message));
  const options = { pgPool, taskList, logger, noHandleSignals: true };
  let runner;

  /**
   * Adds a job in the transaction that causes it, to run now or `at` a time. Low priorities go first.
   * A `userId` in its data flags it, so that erasing that rider finds it.
   */
  function add(tx, name, data, { at = clock.now(), priority = 0 } = {}) {
    return tx.row(sql`
      select id from graphile_worker.add_job(
        ${name}, ${JSON.stringify({ data, at })}::json, priority => ${priority}::int,
        flags => ${data?.userId ? [data.userId] : null}::text[],
        run_at => now() + ${at - clock.now()}::float8 * interval '1 millisecond')`);
  }

  /** `work(data)` is retried with growing pauses while it throws. A `cron` is in UTC. */
  function define(name, { work, cron }) {
    taskList[name] = async ({ data, at }, { job }) => {
      // The queue goes by PostgreSQL's clock and the rules go by ours. Never act early.
      if (new Date(at) > clock.now()) await add(db, name, data, { at: new Date(at), priority: job.priority });
      else await work(data);
    };
    if (cron) cronItems.push({ task: name, match: cron, options: { maxAttempts: 3 } });
  }

  return {
    add,
    define,
    runDue: () => runOnce({ ...options, concurrency: 1 }),
    async start() {
      runner = await run({
        ...options,
        concurrency: CONCURRENCY,
        pollInterval: 2000,
        parsedCronItems: parseCronItems(cronItems)
      });
    },
    async stop() {
      await runner?.stop();
      await pgPool.end();
    }
  };
}
