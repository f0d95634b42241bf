import { mapLayerOptions } from "@payana/common/mapStyle.js";
import * as protomaps from "protomaps-leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";

export function StreetTiles({ apiUrl }) {
  const map = useMap();
  useEffect(() => {
    const layer = protomaps.leafletLayer(mapLayerOptions(apiUrl, protomaps)).addTo(map);
    return () => void layer.remove();
  }, [map, apiUrl]);
  return null;
}
