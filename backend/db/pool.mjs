import { LRUCache } from "lru-cache";
import pg from "pg";
import { DatabaseUnavailable, rethrow } from "./unavailable.mjs";

const { INT8, NUMERIC, DATE } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const keysByColumn = new LRUCache({ max: 1000, memoMethod: camelCase });

// Naming a statement lets PostgreSQL plan it once for each connection.
let statementCount = 0;
const statementNames = new LRUCache({ max: 10_000, memoMethod: () => `s${statementCount++}` });

/** A migration that adds a column invalidates each prepared `select *`. The client's retry prepares it again. */
function rethrowQueryError(error) {
  if (error.routine !== "RevalidateCachedQuery") rethrow(error);
  statementNames.clear();
  throw new DatabaseUnavailable(error);
}

function queriesOn(connection, timeoutMs) {
  async function rows({ text, values }) {
    const name = statementNames.memo(text);
    const result = await connection
      .query({ name, text, values, types, rowMode: "array", query_timeout: timeoutMs })
      .catch(rethrowQueryError);
    const keys = result.fields.map((field) => keysByColumn.memo(field.name));
    return result.rows.map((cells) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row;
    });
  }
  return { rows, row: async (query) => (await rows(query))[0] ?? null };
}

/** A network can fail without a word, so each side gives up on the other after `databaseTimeoutMs`. */
export const connectionSettings = ({ databaseUrl, databaseTimeoutMs }) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: databaseTimeoutMs ?? 10_000,
  query_timeout: databaseTimeoutMs,
  lock_timeout: databaseTimeoutMs,
  // Otherwise a ride would stay locked by a process that has vanished.
  idle_in_transaction_session_timeout: databaseTimeoutMs,
  // JIT compilation takes longer than any of our statements, and one high cost estimate triggers it.
  options: "-c jit=off",
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000
});

export function createPool({ size, log, ...config }) {
  const pool = new pg.Pool({ ...connectionSettings(config), max: size });
  // Without listeners a dropped connection would end the process. The pool opens another.
  const noteLoss = (error) => log?.warn({ code: error.code }, "database connection lost");
  return pool.on("error", noteLoss).on("connect", (client) => client.on("error", noteLoss));
}

const formatNotify = (channel, payload) =>
  `notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`;

/**
 * `rows` and `row` take a `sql` template and give camelCase rows. `notify(channel, payload)` sends a NOTIFY.
 * A transaction has the same three, and takes a `timeoutMs` for statements that are slow by nature.
 */
export function openDatabase({ databaseUrl, databasePool, databaseTimeoutMs }, log) {
  const pool = createPool({ databaseUrl, databaseTimeoutMs, size: databasePool, log });

  async function transaction(work, { timeoutMs } = {}) {
    const client = await pool.connect().catch(rethrow);
    // PostgreSQL delivers notifications only on commit, so they share its round trip.
    const notifyStatements = [];
    const notify = async (channel, payload) => void notifyStatements.push(formatNotify(channel, payload));
    let broken;
    try {
      await client.query("begin").catch(rethrow);
      const result = await work({ ...queriesOn(client, timeoutMs), notify });
      await client.query([...notifyStatements, "commit"].join(";")).catch(rethrow);
      return result;
    } catch (error) {
      // Closing a connection rolls back too, without a second wait for an answer.
      if (error instanceof DatabaseUnavailable) broken = error;
      else await client.query("rollback").catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...queriesOn(pool),
    transaction,
    notify: async (channel, payload) =>
      void (await pool.query(formatNotify(channel, payload)).catch(rethrow)),
    waiting: () => pool.waitingCount,
    close: () => pool.end()
  };
}
