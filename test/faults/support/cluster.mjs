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

const MAX_ATTEMPTS = 500;

export const waitUntil = (check) => vi.waitFor(check, { timeout: 50_000, interval: 50 });

/** Acts as a phone behind a load balancer: round-robin over running servers, retrying with one idempotency key. */
function createRetryingClient(servers, token) {
  let requestCount = 0;

  const withRetries = (method) => async (path, input, headers) => {
    const requestHeaders = { "idempotency-key": randomUUID(), ...headers };
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const running = servers.filter(({ url }) => url);
      const client = running[requestCount++ % running.length]?.as(token);
      try {
        if (client) return await client[method](path, input, requestHeaders);
      } catch (error) {
        if (error.status && error.status !== 503) throw Object.assign(error, { isRetry: attempt > 0 });
      }
      await sleep(100);
    }
    throw new Error(`${method} ${path} got no response in ${MAX_ATTEMPTS} attempts`);
  };

  const methods = ["get", "post", "put", "patch", "delete"];
  return { token, ...Object.fromEntries(methods.map((method) => [method, withRetries(method)])) };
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
      TRUSTED_PROXIES: "127.0.0.1",
      PORT: "0"
    };
    const servers = processSettings.map((settings) =>
      createServerProcess({ ...env, ...settings }, cluster.logLines)
    );
    const db = openDatabase({ databaseUrl: database.url, databasePool: 3 });
    const listDueJobs = () =>
      db.rows(sql`select task_identifier from graphile_worker.jobs where run_at <= now()`);
    const waitForRow = (query) => waitUntil(async () => expect(await db.row(query)).not.toBeNull());

    Object.assign(cluster, { config: readConfig(env), db, inbox, partners, relays, servers });
    cluster.as = (token) => createRetryingClient(servers, token);
    cluster.settle = () => waitUntil(async () => expect(await listDueJobs()).toEqual([]));
    cluster.waitForBlockedQuery = () =>
      waitForRow(
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      );
    cluster.waitForLockedJob = (name) =>
      waitForRow(
        sql`select from graphile_worker.jobs where task_identifier = ${name} and locked_at is not null`
      );
    await Promise.all(servers.map((server) => server.start()));
  });

  afterEach(({ task }) => {
    for (const relay of Object.values(cluster.relays)) relay.restore();
    cluster.partners.intercept();
    const warnings = cluster.logLines.filter((line) => !line.startsWith('{"level":30'));
    if (task.result.state === "fail") console.error(warnings.slice(-20).join("\n"));
  });

  afterAll(async () => {
    const { db, inbox, partners, relays, servers } = cluster;
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([db, inbox, partners, ...Object.values(relays)].map((part) => part.close()));
    await database.drop();
  });

  return cluster;
}
