import DataLoader from "dataloader";
import { sql } from "./sql.mjs";

const TARGET_BATCH_SIZE = 8;
const MAX_BATCH_SIZE = 100;
const DEBOUNCE_MS = 8;
const CONCURRENCY_WINDOW_MS = 200;

/**
 * Merges concurrent calls into one statement, because a round trip costs more than an indexed row.
 * `executeBatch(inputs)` resolves to one result per input. If calls have recently overlapped, a batch waits
 * for TARGET_BATCH_SIZE calls or a gap of DEBOUNCE_MS. Nothing is cached, and a statement always starts
 * after the calls that it serves.
 */
export function createBatcher(executeBatch) {
  const dispatchers = [];
  const loader = new DataLoader(executeBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => dispatchers.push(dispatch)
  });
  let queuedCount = 0;
  let unsettledCount = 0;
  let lastOverlapAt = -Infinity;
  let timer;

  function flushQueue() {
    queuedCount = 0;
    for (const dispatch of dispatchers.splice(0)) dispatch();
  }

  return function enqueueCall(input) {
    if (++unsettledCount > 1) lastOverlapAt = performance.now();
    const isConcurrent = performance.now() - lastOverlapAt < CONCURRENCY_WINDOW_MS;
    clearTimeout(timer);
    if (++queuedCount < TARGET_BATCH_SIZE && isConcurrent) timer = setTimeout(flushQueue, DEBOUNCE_MS);
    else setImmediate(flushQueue);
    return loader.load(input).finally(() => unsettledCount--);
  };
}

/** Returns the first row of `query`, or null, for each of `keys`. `query` reads the text column `batch.key`. */
export async function findRowPerKey(db, keys, query) {
  // The lateral join forces one index lookup per key, and a JSON parameter keeps the prepared plan generic.
  const rows = await db.rows(sql`
    select match.*, key_number
    from json_array_elements_text(${JSON.stringify(keys)}) with ordinality batch(key, key_number),
      lateral (${query} limit 1) match`);
  const results = keys.map(() => null);
  for (const row of rows) results[row.keyNumber - 1] = row;
  return results;
}
