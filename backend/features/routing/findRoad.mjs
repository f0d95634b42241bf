import { FREE_SPEEDS, roadWithSpeed } from "../traffic/roads.mjs";
import { actorFor } from "./valhalla.mjs";

export const FARTHEST_ROAD_METRES = 1000;
const ROAD_WIDTH_METRES = 35;
const KMH_PER_MS = 3.6;
const NO_WAY_CODES = new Set([154, 170, 171, 442, 443]);

// Every road near a point is as good as the nearest, which may be the wrong side of a divided road.
const asLocation = ({ lat, lng }) => ({
  lat,
  lon: lng,
  radius: ROAD_WIDTH_METRES,
  rank_candidates: false,
  search_cutoff: FARTHEST_ROAD_METRES
});

function stretchesOf({ annotation: { speed, distance } }) {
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
  try {
    const { routes } = await actor.route({
      locations: points.map(asLocation),
      costing: "auto",
      // Riders pay by the km, so a shorter road is worth a little time.
      costing_options: { auto: { use_distance: 0.2, top_speed: FREE_SPEEDS.country.motorway } },
      directions_type: "none",
      format: "osrm",
      filters: { action: "include", attributes: ["shape_attributes.speed", "shape_attributes.length"] }
    });
    const [{ distance, geometry, legs }] = routes;
    return { metres: Math.round(distance), polyline: geometry, stretches: legs.flatMap(stretchesOf) };
  } catch (error) {
    if (NO_WAY_CODES.has(error.code)) return null;
    throw error;
  }
}
