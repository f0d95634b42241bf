import { decodePath } from "@payana/common/geo.js";
import { useMemo } from "react";

/** MapView's props for a whole ride: its places, and its route if it has one. */
export function useRideMap({ pickup, stops, destination, polyline }) {
  return useMemo(() => {
    const route = polyline ? decodePath(polyline) : [];
    return { pickup, stops, destination, route, fit: [pickup, ...stops, destination, ...route] };
  }, [pickup, stops, destination, polyline]);
}
