import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { migrate } from "../../../db/migrate.mjs";
import { openDatabase } from "../../../db/pool.mjs";
import { randomReadable } from "../../../secrets.mjs";
import { allowLongWait, databaseName, insertMap, newestMaps, takeImportLock } from "../queries.mjs";
import { buildMap } from "./buildMap.mjs";

// The map before the newest stays, for routes that are under way during the switch.
const MAPS_KEPT = 2;
const VERSION_FOLDER = /^map-[A-Z\d]{12}$/;

const remove = (dir) => rm(dir, { recursive: true, force: true, maxRetries: 3 });

/** Removes old maps and whatever a killed import left. */
async function removeUnused(tx, mapDir, home) {
  const kept = (await newestMaps(tx, MAPS_KEPT)).map(({ folder }) => folder);
  for (const name of await readdir(path.join(mapDir, home))) {
    if (VERSION_FOLDER.test(name) && !kept.includes(`${home}/${name}`))
      await remove(path.join(mapDir, home, name));
  }
}

/**
 * Builds a map in a new folder, then puts it in service with one insert. Until that commits, the old map
 * serves. `config` needs only `databaseUrl` and `mapDir`. Gives `{name, centre, bounds, places, tiles}`.
 */
export async function importMap({ config, pbfFile, onProgress }) {
  await migrate(config.databaseUrl);
  const db = openDatabase({ ...config, databasePool: 1 });
  try {
    return await db.transaction(async (tx) => {
      if (!(await takeImportLock(tx))) throw new Error("Another map import is running. Wait for it to end.");
      await allowLongWait(tx);
      // Databases that share a MAP_DIR must not remove each other's maps.
      const home = `db-${encodeURIComponent(await databaseName(tx))}`;
      const folder = `${home}/map-${randomReadable(12)}`;
      const dir = path.resolve(config.mapDir, folder);
      await mkdir(path.dirname(dir), { recursive: true }).catch((cause) => {
        throw new Error(`MAP_DIR (${config.mapDir}) cannot be written to (${cause.code}).`, { cause });
      });
      await removeUnused(tx, config.mapDir, home);
      const map = await buildMap({ pbfFile, dir, onProgress }).catch(async (error) => {
        await remove(dir);
        throw error;
      });
      await insertMap(tx, { ...map, folder });
      await removeUnused(tx, config.mapDir, home);
      return map;
    });
  } finally {
    await db.close();
  }
}
