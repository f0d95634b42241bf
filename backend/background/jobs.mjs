import { after } from "@payana/common/durations.js";
import { Logger, parseCronItems, runOnce } from "graphile-worker";
import { createPool } from "../db/pool.mjs";
import { sql } from "../db/sql.mjs";
import { startRunner } from "./runner.mjs";

/** Durable work on graphile-worker. A job may run more than once, so each checks before it acts. */
export function createJobs({ config, clock, db, log }) {
  const taskList = {};
  const cronItems = [];
  const fullKinds = new Set();
  const options = {
    taskList,
    // graphile-worker's log lines include whole error messages. Failures are logged here and by the runner.
    logger: new Logger(() => () => {}),
    noHandleSignals: true,
    // Without batching, the query that records a job's result is neither awaited nor caught.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } }
  };
  const runDuePool = createPool({ ...config, size: 2, log });
  let stopRunner;

  /**
   * Adds a job in the transaction that causes it, to run now or `at` a time. Low priorities go first.
   * A `userId` in its data flags it, so that erasing that rider finds it.
   */
  function add(tx, name, data, { at = clock.now(), priority = 0 } = {}) {
    return tx.row(sql`
      select id from graphile_worker.add_job(
        ${name}, ${JSON.stringify({ data, at })}::json, priority => ${priority}::int,
        flags => ${[name, data?.userId].filter(Boolean)}::text[],
        run_at => now() + ${at - clock.now()}::float8 * interval '1 millisecond')`);
  }

  /**
   * `work(data)` is retried with growing pauses while it throws, or after `retryInMs(error, data)` if that
   * gives a number. A process runs `atOnce` of one kind, so that a slow gateway or partner leaves slots
   * for the rest. A `cron` is in UTC.
   */
  function define(name, { work, cron, atOnce = 4, retryInMs }) {
    let running = 0;

    taskList[name] = async ({ data, at = clock.now() }, { job: { priority, attempts } }) => {
      const putBack = (moment) => add(db, name, data, { at: new Date(moment), priority });
      // The queue goes by PostgreSQL's clock and the rules go by ours. Never act early.
      if (new Date(at) > clock.now() || fullKinds.has(name)) return putBack(at);

      if (++running === atOnce) fullKinds.add(name);
      try {
        await work(data);
      } catch (err) {
        log.warn({ err, job: name, attempts }, "job failed");
        const ms = retryInMs?.(err, data);
        if (!ms) throw err;
        await putBack(after(clock.now(), ms));
      } finally {
        running--;
        fullKinds.delete(name);
      }
    };
    if (cron) cronItems.push({ task: name, match: cron, options: { maxAttempts: 3 } });
  }

  return {
    add,
    define,
    runDue: () => runOnce({ ...options, pgPool: runDuePool, concurrency: 1 }),
    start() {
      stopRunner = startRunner(
        { config, log },
        { ...options, parsedCronItems: parseCronItems(cronItems), forbiddenFlags: () => [...fullKinds] }
      );
    },
    async stop() {
      await stopRunner?.();
      await runDuePool.end();
    }
  };
}
