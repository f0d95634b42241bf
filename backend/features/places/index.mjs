import { setImmediate as nextTurn } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { createGate } from "../../http/capacity.mjs";
import { followMap } from "../maps/activeMap.mjs";
import { readGazetteer } from "./gazetteer.mjs";
import { addPlaceRoutes } from "./routes.mjs";

export function createFeature(services) {
  const currentMap = followMap(services);
  const gazetteers = new LRUCache({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: (file) => readGazetteer(file)
  });
  const gate = createGate({ atOnce: 4, mostWaiting: 200 });

  /** Look-ups run in this process, a few in each turn of the event loop, so that live trips get theirs. */
  const lookUp = (work) =>
    gate(async () => {
      const map = await currentMap();
      const gazetteer = await gazetteers.fetch(map.placesFile);
      await nextTurn();
      return work(gazetteer, map);
    });

  return { routes: (api) => addPlaceRoutes(api, lookUp) };
}
