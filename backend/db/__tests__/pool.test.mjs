import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../../../test/support/database.mjs";
import { openDatabase } from "../pool.mjs";
import { sql } from "../sql.mjs";
import { DatabaseUnavailable } from "../unavailable.mjs";

test("a prepared statement works again on the retry after a column is added", async () => {
  const { url, drop } = await createTestDatabase();
  const db = openDatabase({ databaseUrl: url, databasePool: 1 });
  onTestFinished(() => db.close().then(drop));
  const findRule = () => db.row(sql`select *, 'last' as last_column from fare_rules limit 1`);

  await findRule();
  await db.row(sql`alter table fare_rules add column added_column text default 'added'`);
  await expect(findRule()).rejects.toThrow(DatabaseUnavailable);
  expect(await findRule()).toMatchObject({ addedColumn: "added", lastColumn: "last" });
});
