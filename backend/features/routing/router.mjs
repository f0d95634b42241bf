import { MINUTE } from "@payana/common/durations.js";
import { formatPoint } from "@payana/common/geo.js";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { createGate } from "../../http/capacity.mjs";
import { Refusal } from "../../refusal.mjs";
import { followMap } from "../maps/activeMap.mjs";
import { readSlowdowns } from "../traffic/queries.mjs";
import { hourOfWeek } from "../traffic/slowdowns.mjs";
import { travelSeconds } from "../traffic/travelTime.mjs";
import { startEngine } from "./engine.mjs";
import { checkPlatform } from "./valhalla.mjs";

const AT_ONCE = 3;
const MOST_WAITING = 100;
const REMEMBERED_POLYLINE_CHARACTERS = 2_000_000;

/**
 * `route(points, {at, live})` gives `{metres, seconds, polyline}` for a departure `at` a time. A `live`
 * call, for a trip under way or its bill, is never shed and waits behind no queued estimate.
 */
export function openRouter({ config, clock, db, zone }) {
  checkPlatform();
  const currentMap = followMap({ config, db });
  const threads = pLimit(AT_ONCE);
  const gate = createGate({ atOnce: AT_ONCE, mostWaiting: MOST_WAITING });
  const slowdownsByMinute = new LRUCache({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => readSlowdowns(db)
  });
  // A rider who changes the time or tries a promo asks for the same road again.
  const roads = new LRUCache({
    maxSize: REMEMBERED_POLYLINE_CHARACTERS,
    sizeCalculation: (road) => road.polyline.length + 100
  });
  let newestMap;
  let engine;

  function engineFor(map) {
    // A search that waited through an import must not bring the old map back.
    if (!newestMap || map.id > newestMap.id) newestMap = map;
    if (!engine?.serves(newestMap.graphDir)) {
      engine?.close();
      engine = startEngine(newestMap.graphDir);
    }
    return engine;
  }

  async function roadThrough(points, live) {
    const map = await currentMap().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (!map) return null;
    const key = `${map.id} ${points.map(formatPoint)}`;
    const search = () => threads(() => engineFor(map).findRoad(points));
    const road = roads.get(key) ?? (await (live ? search() : gate(search)));
    if (road) roads.set(key, road);
    return road;
  }

  async function route(points, { at, live = false } = {}) {
    const road = await roadThrough(points, live);
    if (!road) throw new Refusal(422, "routing:areaNotServed");
    const slowdowns = await slowdownsByMinute.fetch(Math.floor(clock.now() / MINUTE));
    const hour = hourOfWeek(at ?? clock.now(), zone.utcOffsetMinutes());
    return { metres: road.metres, seconds: travelSeconds(road, hour, slowdowns), polyline: road.polyline };
  }

  return { route, close: () => engine?.close() };
}
