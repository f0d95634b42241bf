import { encodePath, metresBetween } from "@payana/common/geo.js";
import { Refusal } from "../../backend/refusal.mjs";

const SECONDS_PER_METRE = 0.15;

const inSouthIndia = ({ lat, lng }) => lat > 8 && lat < 19 && lng > 73 && lng < 81;

/** Routes in straight lines at 24 km/h, so that 10 km takes exactly 25 minutes. */
export const openStraightRouter = () => ({
  async route(points) {
    if (!points.every(inSouthIndia)) throw new Refusal(422, "routing:areaNotServed");
    const legs = points.slice(1).map((point, index) => metresBetween(points[index], point));
    const metres = Math.round(legs.reduce((sum, leg) => sum + leg, 0));
    return { metres, seconds: Math.round(metres * SECONDS_PER_METRE), polyline: encodePath(points) };
  },
  close() {}
});
