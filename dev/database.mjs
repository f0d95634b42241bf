import pg from "pg";

export const devDatabaseUrl = process.env.DATABASE_URL || "postgres://postgres@127.0.0.1:5432/payana";

export const databaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** The address of another database on the same server. */
export const siblingUrl = (name) => Object.assign(new URL(devDatabaseUrl), { pathname: name }).href;

/** Runs `work` on a connection that can create and drop databases. */
export async function administer(work) {
  const client = new pg.Client(siblingUrl("postgres"));
  await client.connect();
  const quote = pg.escapeIdentifier;
  try {
    return await work({
      lock: (name) => client.query("select pg_advisory_lock(hashtextextended($1, 0))", [name]),
      exists: async (name) =>
        (await client.query("select from pg_database where datname = $1", [name])).rowCount > 0,
      create: (name, template = "template1") =>
        client.query(`create database ${quote(name)} template ${quote(template)}`),
      rename: (from, to) => client.query(`alter database ${quote(from)} rename to ${quote(to)}`),
      drop: (name) => client.query(`drop database if exists ${quote(name)} with (force)`)
    });
  } finally {
    await client.end();
  }
}
