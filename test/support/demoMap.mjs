import { hash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "../../backend/db/pool.mjs";
import { buildMap } from "../../backend/features/maps/import/buildMap.mjs";
import { insertMap } from "../../backend/features/maps/queries.mjs";
import { administer } from "../../dev/database.mjs";
import { withDemoExtract } from "../../dev/map/ensureDemoMap.mjs";

const root = path.join(import.meta.dirname, "../..");
const SOURCES = [
  "dev/map",
  ...["maps", "places", "routing", "traffic"].map((name) => `backend/features/${name}`)
];

function hashSources() {
  const texts = SOURCES.flatMap((folder) =>
    readdirSync(path.join(root, folder), { recursive: true })
      .filter((file) => path.extname(file) && !file.includes("__tests__"))
      .sort()
      .map((file) => readFileSync(path.join(root, folder, file), "utf8"))
  );
  return hash("sha1", texts.join() + readFileSync(path.join(root, "backend/package.json"))).slice(0, 12);
}

/** Builds the demo map once for each version of its sources. Processes that ask together take turns. */
async function cachedDemoMap() {
  const dir = path.join(root, "var/test-maps", hashSources());
  const summary = path.join(dir, "map.json");
  await administer(async (server) => {
    await server.lock(dir);
    if (existsSync(summary)) return;
    await rm(dir, { recursive: true, force: true });
    const map = await withDemoExtract((pbfFile) => buildMap({ pbfFile, dir }));
    await writeFile(`${summary}.part`, JSON.stringify(map));
    await rename(`${summary}.part`, summary);
  });
  return { ...JSON.parse(await readFile(summary)), folder: dir };
}

let demoMap;

/** Puts the demo map in service on a migrated database. Its folder is absolute, so any MAP_DIR will do. */
export async function addDemoMap(databaseUrl) {
  const map = await (demoMap ??= cachedDemoMap());
  const db = openDatabase({ databaseUrl });
  await insertMap(db, map).finally(db.close);
}
