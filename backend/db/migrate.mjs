import path from "node:path";
import { Logger, runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { connectionSettings } from "./pool.mjs";
import { rethrow } from "./unavailable.mjs";

export const migrationsFolder = path.join(import.meta.dirname, "migrations");

const quiet = () => {};

export async function migrate(databaseUrl) {
  const client = new pg.Client(connectionSettings({ databaseUrl })).on("error", quiet);
  await client.connect().catch(rethrow);
  try {
    // Processes that start together take turns. Closing the connection lets go.
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => quiet) });
    await runner({
      dbClient: client,
      dir: migrationsFolder,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      log: quiet
    });
  } finally {
    await client.end();
  }
}
