import { createApp } from "../../backend/app.mjs";
import { readConfig } from "../../backend/config.mjs";
import { createGateways } from "../../backend/gateways/index.mjs";
import { createCaller } from "../../dev/caller.mjs";
import { createMovableClock } from "../../dev/clock.mjs";
import { startInbox } from "../../dev/inbox/inbox.mjs";
import { devSettings } from "../../dev/settings.mjs";
import { createTestDatabase } from "./database.mjs";
import { openStraightRouter } from "./straightRouter.mjs";

const MONDAY_NOON = "2027-01-11T12:00:00+05:30";

/**
 * The real backend on a database of its own, sending real SMS and mail to an inbox. Its clock stands
 * still, and background work runs only in `settle` and `advance`, so that tests never race it.
 * `demoMap: true` gives it places and tiles; with the backend's own `openRouter` it also routes on them.
 */
export async function startBackend({
  settings,
  demoMap,
  openRouter = openStraightRouter,
  frozenAt = MONDAY_NOON
} = {}) {
  const [database, inbox] = await Promise.all([createTestDatabase({ demoMap }), startInbox()]);
  const config = readConfig({
    ...devSettings,
    ...inbox.settings,
    DATABASE_URL: database.url,
    PUBLIC_URL: "https://payana.example",
    PORT: "0",
    LOG_LEVEL: "error",
    ...settings
  });
  const clock = createMovableClock({ frozenAt });
  const app = await createApp({ config, clock, gateways: createGateways(config), openRouter });
  const { db, jobs } = app.services;
  const url = await app.listen();
  const gather = (kind) => Object.assign({}, ...app.features.map((feature) => feature[kind]));

  async function settle() {
    for (const loop of Object.values(gather("loops"))) await loop.work();
    await jobs.runDue();
  }

  async function advance(ms) {
    await clock.advance(db, ms);
    await settle();
  }

  return {
    url,
    config,
    clock,
    db,
    inbox,
    services: app.services,
    as: (token) => createCaller(`${url}/api`, token),
    settle,
    advance,
    advanceTo: (moment) => advance(new Date(moment) - clock.now()),
    runJob: (name, data) => gather("jobs")[name].work(data),
    async close() {
      await app.close();
      await Promise.all([inbox.close(), database.drop()]);
    }
  };
}
