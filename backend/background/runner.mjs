// Left alone, graphile-worker keeps a dead process's jobs locked for four hours, and does not outlive a
// database that is lost while a job ends. So it runs in shifts. A shift holds an advisory lock, which
// PostgreSQL drops with its connection, and frees the jobs of every shift whose lock is gone. Any
// trouble with the database ends the shift, and a new one begins.
import { addAbortListener, EventEmitter } from "node:events";
import { SECOND } from "@payana/common/durations.js";
import { run } from "graphile-worker";
import { createPool } from "../db/pool.mjs";
import { sql } from "../db/sql.mjs";
import { pause } from "./pause.mjs";

const SLOTS = 24;
// One holds the lock and one listens.
const CONNECTIONS = 5;
const LOOK_EVERY = 3 * SECOND;

const takeLock = (shiftId, { databaseTimeoutMs }) => sql`
  select pg_advisory_lock(hashtextextended(${shiftId}, 0)),
         set_config('idle_session_timeout', ${LOOK_EVERY + databaseTimeoutMs}, false)`;

const freeAbandonedJobs = (shiftId) => sql`
  with holders as materialized (
    select distinct locked_by as id from graphile_worker.jobs where locked_by <> ${shiftId})
  select graphile_worker.force_unlock_workers(array[id]) from holders
  where pg_try_advisory_xact_lock(hashtextextended(id, 0))`;

/** Takes jobs until `shift` is aborted. Gives its id, and a signal for when its last job is over. */
async function startWorkers({ forbiddenFlags, ...options }, shift, lock) {
  const events = new EventEmitter();
  const over = new AbortController();
  let working = SLOTS;
  let id, locking;

  events.on("pool:create", ({ workerPool }) => (id = workerPool.id));
  // A lost answer may have left a job locked that nobody runs.
  for (const name of ["worker:getJob:error", "pool:fatalError"])
    events.on(name, ({ error }) => shift.abort(error));
  // After such trouble the runner's own `stop` may never settle.
  events.on("worker:stop", () => --working || setTimeout(() => over.abort(), LOOK_EVERY).unref());

  const runner = await run({
    ...options,
    events,
    concurrency: SLOTS,
    forbiddenFlags: () => (locking ??= lock(id)).then(forbiddenFlags)
  });
  addAbortListener(shift.signal, () => Promise.allSettled([runner.stop()]).then(() => over.abort()));
  return { id, over: over.signal };
}

async function workShift({ config, log }, options, shift) {
  const pgPool = createPool({ ...config, size: CONNECTIONS, log });
  let connection;
  try {
    connection = await pgPool.connect();
    const lock = (id) => connection.query(takeLock(id, config));
    const { id, over } = await startWorkers({ ...options, pgPool }, shift, lock);
    while (!over.aborted) {
      await connection.query(freeAbandonedJobs(id));
      await pause(LOOK_EVERY, over);
    }
  } catch (error) {
    shift.abort(error);
  }
  connection?.release(true);
  await pgPool.end();
}

/** `options` are graphile-worker's. Returns the function that stops, once running jobs are over. */
export function startRunner({ config, log }, options) {
  let shift, working, nextStart;

  function begin() {
    shift = new AbortController();
    shift.signal.onabort = () => {
      log.warn({ err: shift.signal.reason }, "job runner restarting");
      nextStart = setTimeout(begin, SECOND);
    };
    working = workShift({ config, log }, options, shift);
  }

  begin();
  return () => {
    clearTimeout(nextStart);
    shift.signal.onabort = null;
    shift.abort();
    return working;
  };
}
