import { SECOND } from "@payana/common/durations.js";
import { decodePath, locateOnPath, metresBetween } from "@payana/common/geo.js";
import { waypointsOf } from "@payana/common/rides.js";

const OFF_ROUTE_METRES = 150;
const BETWEEN_ROUTINGS = 30 * SECOND;
// An outstation destination is often just a town's name.
const REACHED_METRES = { city: 200, rental: 200, outstation: 3000 };

const locate = (polyline, position) => locateOnPath(decodePath(polyline), position);

/** A ride's last place stays ahead until the driver ends it. A rental goes on beyond its stops. */
function countReached(ride, position) {
  if (ride.status !== "started") return 0;
  const passable = ride.destination ? waypointsOf(ride).slice(0, -1) : ride.stops;
  let reachedCount = ride.placesReached;
  if (reachedCount === passable.length) return reachedCount;

  // A stop in a park or on a campus can be farther than REACHED_METRES from the nearest road.
  const routeEnd = ride.route && decodePath(ride.route.polyline).at(-1);
  // After a loss of signal, one batch of fixes can pass several stops.
  for (const fix of [...ride.fixes, position]) {
    const isNear = (point) => point && metresBetween(point, fix) < REACHED_METRES[ride.bookingType];
    if (isNear(passable[reachedCount]) || (reachedCount === ride.placesReached && isNear(routeEnd)))
      reachedCount++;
  }
  return reachedCount;
}

/** Where a driver stands on the way to the next place. A new `route` comes only when one is needed. */
export async function guide(ride, { now, findRoute }) {
  const position = { lat: ride.lat, lng: ride.lng };
  const placesReached = countReached(ride, position);
  const nextPlace = ride.status === "started" ? waypointsOf(ride)[placesReached] : ride.pickup;
  const samePlace = placesReached === ride.placesReached;
  const { route, plannedPolyline, routedAt } = samePlace ? ride : {};

  const spot = route && locate(route.polyline, position);
  const kept = {
    placesReached,
    routedAt,
    routeVersion: ride.routeVersion + (samePlace ? 0 : 1),
    etaSeconds: spot ? Math.round(route.seconds * spot.shareLeft) : null,
    offPlanMetres: (plannedPolyline ? locate(plannedPolyline, position) : spot)?.offMetres ?? 0
  };
  const isOnRoute = spot?.offMetres <= OFF_ROUTE_METRES;
  if (!nextPlace || isOnRoute || (routedAt && now - routedAt < BETWEEN_ROUTINGS)) return kept;

  const fresh = await findRoute([position, nextPlace]);
  if (!fresh) return { ...kept, routedAt: now };
  return {
    ...kept,
    route: fresh,
    plannedPolyline: plannedPolyline ?? route?.polyline,
    routedAt: now,
    routeVersion: ride.routeVersion + 1,
    etaSeconds: fresh.seconds
  };
}
