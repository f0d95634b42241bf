import pg from "pg";

const { INT8, NUMERIC, DATE } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// Naming a statement lets PostgreSQL plan it once for each connection.
const statements = new Map();

function statementFor(text) {
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}` });
  return statements.get(text);
}

function queriesOn(connection) {
  async function rows({ text, values }) {
    const statement = statementFor(text);
    const result = await connection.query({ name: statement.name, text, values, types, rowMode: "array" });
    const keys = (statement.keys ??= result.fields.map((field) => camelCase(field.name)));
    return result.rows.map((cells) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row;
    });
  }
  return { rows, row: async (query) => (await rows(query))[0] ?? null };
}

export function createPool({ databaseUrl, size, log }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: 10_000,
    keepAlive: true
  });
  // Without listeners a dropped connection would end the process. The pool opens another.
  const noteLoss = (error) => log?.warn({ code: error.code }, "database connection lost");
  return pool.on("error", noteLoss).on("connect", (client) => client.on("error", noteLoss));
}

/** `rows` and `row` take a `sql` template and give camelCase rows. A transaction has the same two. */
export function openDatabase({ databaseUrl, databasePool }, log) {
  const pool = createPool({ databaseUrl, size: databasePool, log });

  async function transaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query("begin");
      const result = await work(queriesOn(client));
      await client.query("commit");
      return result;
    } catch (error) {
      await client.query("rollback").catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}
