import DataLoader from "dataloader";
import { sql } from "./sql.mjs";

const MAX_BATCH_SIZE = 100;
// Bounds the wait for the previous batch, so that one stalled connection does not block later requests.
const MAX_WAIT_MS = 20;

// p-timeout captures a stack trace per call, which is too costly on this path.
function waitUntilSettled(promise, timeoutMs) {
  let timer;
  return new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, resolve);
  }).then(() => clearTimeout(timer));
}

/**
 * Merges concurrent calls into one statement, because a round trip costs more than an indexed row.
 * `executeBatch(inputs)` resolves to one result per input. Calls accumulate while the previous batch runs.
 * Nothing is cached, and a statement always starts after the calls that it serves.
 */
export function createBatcher(executeBatch) {
  let previousBatch = Promise.resolve();
  const loader = new DataLoader((inputs) => (previousBatch = executeBatch(inputs)), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    async batchScheduleFn(dispatch) {
      await waitUntilSettled(previousBatch, MAX_WAIT_MS);
      setImmediate(dispatch);
    }
  });
  return (input) => loader.load(input);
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
