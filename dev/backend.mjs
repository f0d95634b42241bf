import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DAY, SECOND } from "@payana/common/durations.js";
import { createApp } from "../backend/app.mjs";
import { startLoops } from "../backend/background/loops.mjs";
import { readConfig } from "../backend/config.mjs";
import { openDatabase } from "../backend/db/pool.mjs";
import { sql } from "../backend/db/sql.mjs";
import { openRouter } from "../backend/features/routing/router.mjs";
import { createGateways } from "../backend/gateways/index.mjs";
import { LOOPBACK } from "./addresses.mjs";
import { createMovableClock } from "./clock.mjs";
import { administer, databaseName, devDatabaseUrl } from "./database.mjs";
import { createFleet } from "./drivers/fleet.mjs";
import { startInbox } from "./inbox/inbox.mjs";
import { ensureDemoMap } from "./map/ensureDemoMap.mjs";
import { startPartners } from "./partners/partners.mjs";
import { addSamples, SAMPLE_DAYS } from "./samples.mjs";
import { devSettings } from "./settings.mjs";
import { startTools } from "./tools/server.mjs";

const name = databaseName(devDatabaseUrl);
const keptFolder = path.join(import.meta.dirname, "../var/dev", name);
const clockFile = path.join(keptFolder, "clock-offset");

/** Creates and migrates the database and gives it a map. Says whether it has no riders yet. */
async function prepareDatabase(onProgress) {
  await administer(async (server) => (await server.exists(name)) || server.create(name));
  const config = readConfig({ ...process.env, DATABASE_URL: devDatabaseUrl }, ["DATABASE_URL", "MAP_DIR"]);
  await ensureDemoMap({ config, onProgress });
  const db = openDatabase(config);
  return !(await db.row(sql`select id from users limit 1`).finally(db.close));
}

/** The real backend with every stand-in handed in. `keep` is given each part that must be closed. */
export async function startDevBackend({ addresses: { host, ports, urlOf }, keep, onProgress }) {
  const isNew = await prepareDatabase(onProgress);
  if (isNew) rmSync(keptFolder, { recursive: true, force: true });
  mkdirSync(keptFolder, { recursive: true });

  // Time that was skipped stays skipped: stored rides must not lie in the future after a restart.
  const keptOffset = existsSync(clockFile) ? Number(readFileSync(clockFile)) : 0;
  const clock = createMovableClock({
    offset: isNew ? -SAMPLE_DAYS * DAY : Math.max(0, keptOffset),
    onMove: (offset) => writeFileSync(clockFile, String(offset))
  });

  const inbox = keep(await startInbox());
  const ordersFile = path.join(keptFolder, "partner-orders.json");
  const partners = keep(await startPartners({ clock, ordersFile, host, port: ports.partners }));
  const config = readConfig({
    LOG_LEVEL: "warn",
    ...devSettings,
    ...process.env,
    ...inbox.settings,
    ...partners.settings,
    DATABASE_URL: devDatabaseUrl,
    HOST: host,
    PORT: String(ports.api),
    PUBLIC_URL: urlOf("web"),
    CORS_ORIGINS: [host, LOOPBACK, "localhost"].map((known) => `http://${known}:${ports.phone}`).join()
  });

  const app = keep(await createApp({ config, clock, gateways: createGateways(config), openRouter }));
  const { services } = app;
  const apiUrl = `${await app.listen()}/api`;
  const fleet = createFleet(services, { apiUrl, photosUrl: `${urlOf("tools")}/photos` });
  if (isNew) {
    onProgress("Adding sample records");
    await addSamples({ services, apiUrl, inbox, fleet });
    await clock.advance(services.db, Math.max(0, Date.now() - clock.now()));
  }

  app.startBackground();
  keep({ close: startLoops({ fleet: { work: fleet.work, everyMs: SECOND } }, services.log) });
  keep(await startTools({ services, inbox, fleet, host, port: ports.tools }));
}
