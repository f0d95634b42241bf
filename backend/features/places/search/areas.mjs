// In "apollo jayanagar" one word names the place and the other an area around it.
import { metresBetween, METRES_PER_DEGREE } from "@payana/common/geo.js";
import { reachOf } from "../nearby.mjs";
import { createShortlist } from "./shortlist.mjs";

const LEAST_COVERAGE = 0.6;
const IN_THE_AREA = 0.92;
// A road or landmark that is typed first is more likely the place itself.
const TYPED_FIRST = 0.75;
const FARTHEST_REACHES = 2.5;

/** The towns, localities, main roads and landmarks that the query names. */
export function findAreas({ names, places }, { weights }, matches, remoteness) {
  const reachAt = (id) => reachOf(places.category(id), places.fame(id));
  const lists = { town: createShortlist(1), locality: createShortlist(3), other: createShortlist(3) };
  for (let slot = 0; weights.length > 1 && slot < matches.found.length; slot++) {
    const id = names.placeOfName[matches.found[slot]];
    if (!reachAt(id) || matches.coverage(slot) < LEAST_COVERAGE) continue;
    const score = 4 * matches.fit(slot) + matches.coverage(slot) + 2 * places.fame(id) - remoteness(id);
    const best = lists[places.category(id)] ?? lists.other;
    const trust = best === lists.other && matches.quality(slot, 0) ? TYPED_FIRST : IN_THE_AREA;
    if (best.wants(score)) best.add({ id, slot, score, trust, reach: reachAt(id), point: places.point(id) });
  }
  const areas = Object.values(lists).flatMap(({ entries }) => entries);
  const floors = new Float64Array(weights.length);
  function raiseFloors({ slot, trust }, closeness) {
    for (let word = 0; word < floors.length; word++) {
      floors[word] = Math.max(floors[word], trust * closeness * matches.quality(slot, word));
    }
  }

  return {
    areas,
    /** The most that any place can be credited for each typed word. */
    mostCredit() {
      floors.fill(0);
      for (const area of areas) raiseFloors(area, 1);
      return floors.slice();
    },
    /** What a place is credited for each typed word, by lying in a larger area of that name. */
    creditFor(id) {
      const point = places.point(id);
      const ownReach = places.category(id) === "road" ? 0 : reachAt(id);
      floors.fill(0);
      for (const area of areas) {
        const farthest = FARTHEST_REACHES * area.reach;
        const isPlainlyFar = Math.abs(point.lat - area.point.lat) * METRES_PER_DEGREE > farthest;
        if (isPlainlyFar || area.id === id || area.reach < ownReach) continue;
        raiseFloors(area, 1 - (metresBetween(point, area.point) / farthest) ** 2);
      }
      return floors;
    }
  };
}
