import { createJobs } from "./background/jobs.mjs";
import { createOutbox } from "./background/outbox.mjs";
import { createZone } from "./clock.mjs";
import { openDatabase } from "./db/pool.mjs";
import { createEvents } from "./events.mjs";
import { createLog } from "./log.mjs";
import { createSecrets } from "./secrets.mjs";

/** What every feature is handed. */
export async function createServices({ config, clock, gateways, openRouter }) {
  const log = createLog(config);
  const db = openDatabase(config, log);
  const zone = createZone({ config, clock });
  const secrets = createSecrets(config);
  const jobs = createJobs({ config, clock, db, log });
  const outbox = createOutbox({ clock, gateways, jobs, log, secrets });
  const router = await openRouter({ config, clock, db, log, zone });
  return { config, clock, db, events: createEvents(), gateways, jobs, log, outbox, router, secrets, zone };
}

export async function closeServices({ db, jobs, router }) {
  await jobs.stop();
  await router.close();
  await db.close();
}
