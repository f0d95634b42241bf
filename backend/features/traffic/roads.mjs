/**
 * Km/h on empty roads, junctions included. The road graph is built with these speeds, and Valhalla
 * tells nothing else about the pieces of a route, so no two may be equal: a speed names its road.
 */
export const FREE_SPEEDS = {
  city: { motorway: 60, trunk: 38, primary: 37, secondary: 34, tertiary: 31, street: 21, lane: 11 },
  suburb: { motorway: 70, trunk: 46, primary: 41, secondary: 36, tertiary: 33, street: 22, lane: 12 },
  country: { motorway: 85, trunk: 66, primary: 54, secondary: 45, tertiary: 39, street: 25, lane: 13 }
};

const ROADS = Object.keys(FREE_SPEEDS)
  .flatMap((area) =>
    Object.entries(FREE_SPEEDS[area]).map(([roadClass, speed]) => ({ area, roadClass, speed }))
  )
  .sort((a, b) => a.speed - b.speed);

export const roadWithSpeed = (kmPerHour) =>
  ROADS.find((road) => road.speed >= Math.round(kmPerHour)) ?? ROADS.at(-1);
