import { EventEmitter, once } from "node:events";
import { metresBetween } from "@payana/common/geo.js";
import { greatest, least, median, rollup } from "d3-array";
import { gatherPlaces } from "../../places/build/gatherPlaces.mjs";
import { indexNames } from "../../places/build/indexNames.mjs";
import { kindOf } from "../../places/kinds.mjs";
import { sampleRoads } from "../../places/build/sampleRoads.mjs";
import { writeGazetteer } from "../../places/gazetteer.mjs";
import { buildGraph } from "../../routing/buildGraph.mjs";
import { mapFiles } from "../activeMap.mjs";
import { cutTiles } from "./cutTiles.mjs";
import { readShapes } from "./readShapes.mjs";
import { boundsOf } from "./shapes.mjs";
import { areaLayer, drawingOfPlace, drawingOfShape, isRoad } from "./tileLayers.mjs";

/** The town that holds the most places. A map without towns is centred on a road in its middle. */
function findCity(places, roads) {
  const sizes = rollup(
    places,
    ({ length }) => length,
    ({ locality }) => locality?.split(", ").at(-1)
  );
  const towns = places.filter(({ category }) => category === "town");
  const city = greatest(towns, ({ label, fame }) => (sizes.get(label) ?? 0) + fame);
  if (city) return { name: city.label, centre: { lat: city.lat, lng: city.lng } };

  const starts = roads.map(({ coords: [lng, lat] }) => ({ lat, lng }));
  const middle = { lat: median(starts, ({ lat }) => lat), lng: median(starts, ({ lng }) => lng) };
  return { name: null, centre: least(starts, (start) => metresBetween(start, middle)) };
}

async function buildPlacesAndTiles({ shapes, roads, files, onProgress }) {
  onProgress("Gathering places");
  const places = gatherPlaces(shapes);
  onProgress(`Indexing ${places.length} places`);
  await writeGazetteer(files.placesFile, {
    places,
    names: indexNames(places),
    roadSamples: sampleRoads(roads)
  });

  onProgress("Cutting tiles");
  // Where labels collide, the first in the tile wins, and that is the better known.
  const drawings = [...shapes.map(drawingOfShape), ...places.map(drawingOfPlace)].filter(Boolean);
  const tiles = await cutTiles(drawings, files.tilesDir);
  return { ...findCity(places, roads), bounds: boundsOf(roads), places: places.length, tiles };
}

/** Turns an extract into the files of one map, in `dir`. */
export async function buildMap({ pbfFile, dir, onProgress = () => {} }) {
  const files = mapFiles(dir);
  onProgress("Reading the file");
  const shapes = await readShapes(pbfFile, (tags) => isRoad(tags) || areaLayer(tags) || kindOf(tags));
  const roads = shapes.filter(({ type, tags }) => type === "line" && isRoad(tags));
  if (!roads.length) throw new Error(`${pbfFile} has no roads.`);

  // Valhalla works in a process of its own, so this one turns to the rest as soon as that has begun.
  const stages = new EventEmitter().on("stage", onProgress);
  const graph = buildGraph({
    pbfFile,
    graphDir: files.graphDir,
    onProgress: (words) => stages.emit("stage", words)
  });
  await Promise.race([once(stages, "stage"), graph]);
  return buildPlacesAndTiles({ shapes, roads, files, onProgress }).finally(() => graph);
}
