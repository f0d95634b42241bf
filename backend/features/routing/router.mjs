import pLimit from "p-limit";
import { createGate } from "../../http/capacity.mjs";
import { Refusal } from "../../refusal.mjs";
import { activeMap } from "../maps/activeMap.mjs";
import { findRoad } from "./findRoad.mjs";
import { checkPlatform } from "./valhalla.mjs";

// Valhalla works on libuv's four threads. One stays free for files, DNS and compression.
const AT_ONCE = 3;
const MOST_WAITING = 60;
const SECONDS_PER_METRE = 0.15;

export function openRouter({ config, db }) {
  checkPlatform();
  const threads = pLimit(AT_ONCE);
  const gate = createGate({ atOnce: AT_ONCE, mostWaiting: MOST_WAITING });

  async function route(points, { live = false } = {}) {
    const map = await activeMap({ db, config });
    const search = () => threads(() => findRoad(map.graphDir, points));
    const road = map && (await (live ? search() : gate(search)));
    if (!road) throw new Refusal(422, "routing:areaNotServed");
    const { metres, polyline } = road;
    return { metres, seconds: Math.round(metres * SECONDS_PER_METRE), polyline };
  }

  return { route, close() {} };
}
