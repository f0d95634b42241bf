import { readFile } from "node:fs/promises";
import path from "node:path";
import { createZone, systemClock } from "../backend/clock.mjs";
import { runCommand } from "../backend/command.mjs";
import { readConfig } from "../backend/config.mjs";
import { openDatabase } from "../backend/db/pool.mjs";
import { activeMap } from "../backend/features/maps/activeMap.mjs";
import { openRouter } from "../backend/features/routing/router.mjs";
import { meterTrace } from "../backend/metering/meter.mjs";
import { readTrace } from "../backend/metering/traceFile.mjs";

async function openRoads(env) {
  if (!env.DATABASE_URL) return {};
  const config = readConfig(env, ["DATABASE_URL", "DATABASE_POOL", "MAP_DIR", "SERVICE_TIME_ZONE"]);
  const parts = { config, clock: systemClock, db: openDatabase(config) };
  if (await activeMap(parts).catch(() => null)) {
    return { db: parts.db, router: openRouter({ ...parts, zone: createZone(parts) }) };
  }
  console.error("No map was found through DATABASE_URL and MAP_DIR, so gaps are measured in straight lines.");
  return { db: parts.db };
}

await runCommand(async () => {
  const files = process.argv.slice(2);
  if (!files.length) throw new Error("Usage: npm run trip:meter -- FILE.csv…");
  const { db, router } = await openRoads(process.env);

  for (const file of files) {
    try {
      // npm runs scripts from the root, and keeps the caller's folder in INIT_CWD.
      const fixes = readTrace(await readFile(path.resolve(process.env.INIT_CWD ?? "", file), "utf8"));
      const { metres, goodFixes } = await meterTrace(fixes, { router });
      if (!goodFixes) console.error(`${file}: no usable fixes, so billing would go by the estimate.`);
      console.log(JSON.stringify({ file, metres }));
    } catch (error) {
      console.error(`${file}: ${error.code === "ENOENT" ? "there is no such file." : error.message}`);
      process.exitCode = 1;
    }
  }
  router?.close();
  await db?.close();
});
