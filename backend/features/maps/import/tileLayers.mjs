// What the base map shows: each shape's layer in common/mapStyle.js, and the first tile zoom that holds it.
import { boundsOf, metresAcross } from "./shapes.mjs";

const ROADS = new Map(
  Object.entries({
    motorway: ["highway", 4],
    trunk: ["highway", 4],
    primary: ["highway", 7],
    secondary: ["road", 9],
    tertiary: ["road", 11],
    motorway_link: ["road", 12],
    trunk_link: ["road", 12],
    primary_link: ["road", 12],
    secondary_link: ["road", 12],
    tertiary_link: ["road", 12],
    unclassified: ["street", 11],
    road: ["street", 12],
    residential: ["street", 12],
    living_street: ["street", 13],
    pedestrian: ["street", 14],
    service: ["street", 14]
  })
);
const GREEN = /^(park|garden|golf_course|nature_reserve|recreation_ground|forest|wood|grass|village_green)$/;
const EQUATOR_METRES = 40_075_000;
// An area is drawn once it spans this share of a tile.
const SMALLEST_AREA = 1 / 100;

export const isRoad = (tags) => ROADS.has(tags.highway);

export function areaLayer({ natural, landuse, leisure, waterway }) {
  if (natural === "water" || landuse === "reservoir" || waterway === "riverbank") return "water";
  return [leisure, landuse, natural].some((value) => value && GREEN.test(value)) ? "park" : null;
}

export function drawingOfShape(shape) {
  if (shape.type === "line" && isRoad(shape.tags)) {
    const [layer, minZoom] = ROADS.get(shape.tags.highway);
    return { shape, layer, minZoom, name: shape.tags["name:en"] ?? shape.tags.name };
  }
  const layer = shape.type === "area" && areaLayer(shape.tags);
  if (!layer) return null;
  return {
    shape,
    layer,
    minZoom: Math.log2((EQUATOR_METRES * SMALLEST_AREA) / metresAcross(boundsOf([shape])))
  };
}

function labelLayer({ category, fame }) {
  if (category === "road" || fame < 0.48) return null;
  if (category === "town") return ["town", fame >= 0.95 ? 4 : 7];
  if (category === "locality") return ["locality", fame >= 0.7 ? 11 : fame >= 0.62 ? 12 : 13];
  return ["landmark", category === "airport" ? 10 : fame >= 0.65 ? 13 : 14];
}

export function drawingOfPlace(place) {
  const [layer, minZoom] = labelLayer(place) ?? [];
  return (
    layer && { shape: { type: "point", coords: [place.lng, place.lat] }, layer, minZoom, name: place.label }
  );
}
