import { execFileSync } from "node:child_process";
import { after, DAY, HOUR } from "@payana/common/durations.js";
import { afterAll, beforeAll, expect, test } from "vitest";
import { migrate } from "../../backend/db/migrate.mjs";
import { raw, sql } from "../../backend/db/sql.mjs";
import { administer, databaseName, siblingUrl } from "../../dev/database.mjs";
import { lastCode, newPhone } from "../support/riders.mjs";
import { bookRide, reread } from "../support/rides.mjs";
import { startBackend } from "../support/startBackend.mjs";
import { useTravelBackend } from "../support/travelBackend.mjs";
import { createFixtures } from "./support/fixtures.mjs";

const { backend: original, partners } = useTravelBackend();
const pendingPhone = newPhone();
let fixtures, scheduledRide, restored, restoredName;

/** Returns every row of every table, and every sequence's value, including the job queue's. */
async function readContents({ db }) {
  const tables = await db.rows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const contents = {
    sequences: await db.rows(sql`select sequencename, last_value from pg_sequences order by 1`)
  };
  for (const { name } of tables) {
    contents[name] = await db.rows(sql`select to_jsonb(record)::text from ${raw(name)} record order by 1`);
  }
  return contents;
}

beforeAll(async () => {
  const names = [
    "contact",
    "message",
    "link",
    "question",
    "savedPlace",
    "ticket",
    "flight",
    "promo",
    "batch"
  ];
  fixtures = await createFixtures(original, names);
  scheduledRide = await bookRide(fixtures.rider, { scheduledAt: after(original.clock.now(), 3 * HOUR) });
  await original.as().post("/auth/code", { phone: pendingPhone });

  const { databaseUrl } = original.config;
  restoredName = `${databaseName(databaseUrl)}_restored`;
  const restoredUrl = siblingUrl(restoredName);
  await administer((server) => server.create(restoredName, "template0"));
  const dump = execFileSync("pg_dump", ["--format", "custom", databaseUrl], { maxBuffer: Infinity });
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", restoredUrl], {
    input: dump
  });
  await migrate(restoredUrl);
  restored = await startBackend({
    settings: { ...partners.settings, DATABASE_URL: restoredUrl },
    frozenAt: original.clock.now()
  });
});

afterAll(async () => {
  await restored?.close();
  await administer((server) => server.drop(restoredName));
});

test("every row and sequence is restored", async () => {
  expect(await readContents(restored)).toEqual(await readContents(original));
});

test("a rider's session reads the same data, encrypted values included", async () => {
  const { rider } = fixtures;
  expect(await restored.as(rider.token).get("/me/data")).toEqual(await rider.get("/me/data"));
});

test("a queued sign-in code is sent and accepted", async () => {
  const code = await lastCode(restored, pendingPhone);
  expect(await restored.as().post("/auth/verify", { phone: pendingPhone, code })).toHaveProperty("token");
});

test("a trip in progress can be completed", async () => {
  const driver = restored.as(fixtures.driver.token);
  expect(await driver.post(`/driver/bookings/${fixtures.ride.id}/complete`)).toMatchObject({
    status: "completed"
  });
});

test("a scheduled ride's timer fires", async () => {
  await restored.advance(DAY);
  expect(await reread(restored.as(fixtures.rider.token), scheduledRide)).toMatchObject({
    status: "noDriver"
  });
});
