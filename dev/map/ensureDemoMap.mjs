import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { migrate } from "../../backend/db/migrate.mjs";
import { openDatabase } from "../../backend/db/pool.mjs";
import { activeMap } from "../../backend/features/maps/activeMap.mjs";
import { importMap } from "../../backend/features/maps/import/importMap.mjs";
import { drawDemoMap } from "./drawDemoMap.mjs";
import { writePbf } from "./writePbf.mjs";

/** Runs `work(pbfFile)` on a fresh extract of the demo map. */
export async function withDemoExtract(work) {
  const dir = await mkdtemp(path.join(tmpdir(), "payana-"));
  try {
    const pbfFile = path.join(dir, "demo.osm.pbf");
    await writePbf(pbfFile, drawDemoMap());
    return await work(pbfFile);
  } finally {
    await rm(dir, { recursive: true });
  }
}

/** Imports the demo map unless a map is in service. Says whether it did. */
export async function ensureDemoMap({ config, onProgress }) {
  await migrate(config.databaseUrl);
  const db = openDatabase(config);
  if (await activeMap({ db, config }).finally(db.close)) return false;
  onProgress?.("Drawing the demo map");
  await withDemoExtract((pbfFile) => importMap({ config, pbfFile, onProgress }));
  return true;
}
