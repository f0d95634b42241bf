import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, afterEach, beforeAll, expect, vi } from "vitest";
import { systemClock } from "../../../backend/clock.mjs";
import { readConfig } from "../../../backend/config.mjs";
import { openDatabase } from "../../../backend/db/pool.mjs";
import { sql } from "../../../backend/db/sql.mjs";
import { startInbox } from "../../../dev/inbox/inbox.mjs";
import { startPartners } from "../../../dev/partners/partners.mjs";
import { devSettings } from "../../../dev/settings.mjs";
import { createTestDatabase } from "../../support/database.mjs";
import { startRelay } from "./relay.mjs";
import { createServerProcess } from "./serverProcess.mjs";

const MOST_TRIES = 500;

export const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 50 });

/** Calls as a phone does through a load balancer: any process that is up, again and again with one key. */
function insistentCaller(servers, token) {
  let turn = 0;

  const insist = (method) => async (path, input, headers) => {
    const keyed = { "idempotency-key": randomUUID(), ...headers };
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const up = servers.filter(({ url }) => url);
      try {
        if (up.length) return await up[turn++ % up.length].as(token)[method](path, input, keyed);
      } catch (error) {
        if (error.status && error.status !== 503) throw Object.assign(error, { isRepeat: tries > 0 });
      }
      await sleep(100);
    }
    throw new Error(`${method} ${path} was never answered`);
  };

  const methods = ["get", "post", "put", "patch", "delete"];
  return { token, ...Object.fromEntries(methods.map((method) => [method, insist(method)])) };
}

/**
 * Production processes on one database, one for each entry of `processSettings`, with a relay before
 * the database and each gateway. The helpers in test/support take it as their `backend`.
 */
export function useCluster(processSettings) {
  const cluster = { clock: systemClock, logLines: [] };
  let database;

  beforeAll(async () => {
    database = await createTestDatabase({ demoMap: true });
    const [inbox, partners] = await Promise.all([startInbox(), startPartners(cluster)]);
    const relays = {
      database: await startRelay(database.url, 5432),
      sms: await startRelay(inbox.settings.SMS_URL),
      mail: await startRelay(inbox.settings.SMTP_URL)
    };
    const env = {
      ...devSettings,
      ...partners.settings,
      DATABASE_URL: relays.database.url,
      DATABASE_POOL: "4",
      SMS_URL: relays.sms.url,
      SMTP_URL: relays.mail.url,
      TRAVEL_DEADLINE_MS: "2000",
      PUBLIC_URL: "https://payana.example",
      PORT: "0"
    };
    const servers = processSettings.map((own) => createServerProcess({ ...env, ...own }, cluster.logLines));
    const db = openDatabase({ databaseUrl: database.url, databasePool: 3 });
    const dueJobs = () =>
      db.rows(sql`select task_identifier from graphile_worker.jobs where run_at <= now()`);
    const awaitRow = (query) => eventually(async () => expect(await db.row(query)).not.toBeNull());

    Object.assign(cluster, { config: readConfig(env), db, inbox, partners, relays, servers });
    cluster.as = (token) => insistentCaller(servers, token);
    cluster.settle = () => eventually(async () => expect(await dueJobs()).toEqual([]));
    cluster.awaitLockWaiter = () =>
      awaitRow(
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      );
    cluster.awaitRunningJob = (name) =>
      awaitRow(
        sql`select from graphile_worker.jobs where task_identifier = ${name} and locked_at is not null`
      );
    await Promise.all(servers.map((server) => server.start()));
  });

  afterEach(({ task }) => {
    for (const relay of Object.values(cluster.relays)) relay.restore();
    cluster.partners.intercept();
    const troubles = cluster.logLines.filter((line) => !line.startsWith('{"level":30'));
    if (task.result.state === "fail") console.error(troubles.slice(-20).join("\n"));
  });

  afterAll(async () => {
    const { db, inbox, partners, relays, servers } = cluster;
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([db, inbox, partners, ...Object.values(relays)].map((part) => part.close()));
    await database.drop();
  });

  return cluster;
}
