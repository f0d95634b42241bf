import { activeMap } from "./activeMap.mjs";
import { addMapRoutes } from "./routes.mjs";

export async function createFeature(services) {
  if (!(await activeMap(services))) {
    services.log.warn(
      "MAP_DIR holds no map for this database, so places, tiles and fares are off. " +
        "Run: npm run map:import -- FILE.osm.pbf"
    );
  }
  return { routes: (api) => addMapRoutes(api, services) };
}
