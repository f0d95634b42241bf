import { createApp } from "./app.mjs";
import { systemClock } from "./clock.mjs";
import { runCommand } from "./command.mjs";
import { readConfig } from "./config.mjs";
import { migrate } from "./db/migrate.mjs";
import { openRouter } from "./features/routing/router.mjs";
import { createGateways } from "./gateways/index.mjs";

await runCommand(async () => {
  const config = readConfig(process.env);
  await migrate(config.databaseUrl);
  const app = await createApp({ config, clock: systemClock, gateways: createGateways(config), openRouter });
  await app.startBackground();
  await app.listen();
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
});
