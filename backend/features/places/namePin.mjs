import { least } from "d3-array";
import { FARTHEST_ROAD_METRES } from "../routing/findRoad.mjs";

const AT_PLACE_METRES = 15;
const ON_ROAD_METRES = 45;
const NEAR_METRES = 400;
const LOCALITY_METRES = 3000;
const AREAS = ["town", "locality"];

/**
 * What to call a point: `{name, isExact, locality}`, where the name is that of the place or road it is on,
 * or else of something near, or null. Gives null for a point with no road around it.
 */
export function namePin({ places, roads }, at) {
  const roadsAround = roads.nearest({ at, metres: FARTHEST_ROAD_METRES, most: 8 });
  if (!roadsAround.length) return null;

  const around = places.nearest({ at, metres: LOCALITY_METRES, most: 60 });
  const isArea = ({ id }) => AREAS.includes(places.category(id));
  const neighbour = around.find((found) => !isArea(found));
  const locality = neighbour ? places.locality(neighbour.id) : null;
  const called = (source, { id }, isExact) => ({ name: source.label(id), isExact, locality });

  // A driver knows the mall, not the kiosk beside it.
  const gap = ({ id, metres }) => (metres - places.radius(id)) / (0.5 + 4 * places.fame(id));
  const spots = around.filter((found) => !isArea(found) && places.category(found.id) !== "road");
  const spot = least(spots, gap);
  const road = roadsAround.find(({ id }) => roads.label(id));
  const isOnRoad = road?.metres <= ON_ROAD_METRES;
  // A large place's circle spills over the roads around it.
  const isAtSpot = spot && gap(spot) <= AT_PLACE_METRES && !(isOnRoad && spot.metres > 2 * ON_ROAD_METRES);

  if (isAtSpot) return called(places, spot, true);
  if (isOnRoad) return called(roads, road, true);
  if (spot?.metres <= NEAR_METRES) return called(places, spot, false);
  if (road?.metres <= NEAR_METRES) return called(roads, road, false);
  const area = around.find(isArea);
  return area
    ? { ...called(places, area, false), locality: places.locality(area.id) }
    : { name: null, locality };
}
