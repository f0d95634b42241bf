import { existsSync } from "node:fs";
import path from "node:path";
import { Refusal } from "../../refusal.mjs";
import { newestMaps } from "./queries.mjs";

/** Where the parts of one version of the map lie. */
export const mapFiles = (dir) => ({
  graphDir: path.join(dir, "graph"),
  tilesDir: path.join(dir, "tiles"),
  // The number rises when the file's layout changes, so that an older map asks for a new import.
  placesFile: path.join(dir, "places-1.bin")
});

export const tileFile = (tilesDir, { z, x, y }) => path.join(tilesDir, `${z}-${x}-${y}.mvt.gz`);

/**
 * The map in service: `{id, name, centre, bounds, graphDir, tilesDir, placesFile}`. It is null before
 * the first import, and when MAP_DIR lacks the files that the database names. Each call is one indexed read.
 */
export async function activeMap({ db, config }) {
  const [map] = await newestMaps(db, 1);
  if (!map) return null;
  const files = mapFiles(path.resolve(config.mapDir, map.folder));
  return existsSync(files.placesFile) ? { ...map, ...files } : null;
}

/**
 * Gives a function that answers with the map in service, or refuses. Callers who ask together share one
 * read, so a crowd of them holds a single connection.
 */
export function followMap(services) {
  let reading;
  return async () => {
    const map = await (reading ??= activeMap(services).finally(() => (reading = null)));
    if (!map) throw new Refusal(503, "maps:noMap");
    return map;
  };
}
