import { decodePath, metresBetween } from "@payana/common/geo.js";
import { secondsApart } from "./motion.mjs";

const GAP_SECONDS = 45;
const GAP_METRES = 250;
const LONGEST_DETOUR = 1.6;
const FAST_METRES_PER_SECOND = 33;

export const isGap = (from, to) =>
  secondsApart(from, to) > GAP_SECONDS && metresBetween(from, to) > GAP_METRES;

/** What the road adds to the straight line across a gap. Nothing, unless the route is believable. */
export async function bridgeGap(router, from, to) {
  const straight = metresBetween(from, to);
  const route = await router.route([from, to], { at: new Date(from.at), live: true }).catch(() => null);
  const longest = Math.min(LONGEST_DETOUR * straight, FAST_METRES_PER_SECOND * secondsApart(from, to));
  if (!route || route.metres > longest || route.metres < straight + 1) return { extraMetres: 0, path: [] };
  return { extraMetres: route.metres - straight, path: decodePath(route.polyline) };
}
