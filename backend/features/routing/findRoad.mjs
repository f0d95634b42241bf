import { FREE_SPEEDS, roadWithSpeed } from "../traffic/roads.mjs";
import { actorFor } from "./valhalla.mjs";

export const FARTHEST_ROAD_METRES = 1000;

const KMH_PER_MS = 3.6;

// Valhalla's error codes.
const TOO_FAR_APART = 154;
const UNCONNECTED_REGIONS = 170;
const NO_ROAD_NEARBY = 171;
const NO_PATH = 442;

// Any road within the radius is as good as the nearest, which may be the wrong side of a divided road.
const NEARBY_ROADS = { radius: 35, rank_candidates: false, search_cutoff: FARTHEST_ROAD_METRES };
// Looks past a campus whose roads are cut off from the rest. It is too slow to try first.
const WELL_JOINED_ROADS = { ...NEARBY_ROADS, minimum_reachability: 1500 };

const requestFor = (points, snapping) => ({
  locations: points.map(({ lat, lng }) => ({ lat, lon: lng, ...snapping })),
  costing: "auto",
  // Riders pay by the km, so a shorter road is worth a little time.
  costing_options: { auto: { use_distance: 0.2, top_speed: FREE_SPEEDS.country.motorway } },
  directions_type: "none",
  format: "osrm",
  filters: { action: "include", attributes: ["shape_attributes.speed", "shape_attributes.length"] }
});

function stretchesOf({ annotation: { speed = [], distance = [] } = {} }) {
  const stretches = [];
  distance.forEach((metres, index) => {
    if (speed[index] === speed[index - 1]) stretches.at(-1).metres += metres;
    else stretches.push({ ...roadWithSpeed(speed[index] * KMH_PER_MS), metres });
  });
  return stretches;
}

/** The best road through `points` as `{metres, polyline, stretches}`, or null when there is none. */
export async function findRoad(graphDir, points) {
  const actor = await actorFor(graphDir);
  for (const snapping of [NEARBY_ROADS, WELL_JOINED_ROADS]) {
    try {
      const { routes } = await actor.route(requestFor(points, snapping));
      const [{ distance, geometry, legs }] = routes;
      return { metres: Math.round(distance), polyline: geometry, stretches: legs.flatMap(stretchesOf) };
    } catch (error) {
      if ([TOO_FAR_APART, UNCONNECTED_REGIONS, NO_ROAD_NEARBY].includes(error.code)) break;
      if (error.code !== NO_PATH) throw error;
    }
  }
  return null;
}
