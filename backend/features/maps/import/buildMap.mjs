import { buildGraph } from "../../routing/buildGraph.mjs";
import { mapFiles } from "../activeMap.mjs";
import { cutTiles } from "./cutTiles.mjs";
import { readShapes } from "./readShapes.mjs";
import { boundsOf, middleOf } from "./shapes.mjs";
import { areaLayer, drawingOfShape, isRoad } from "./tileLayers.mjs";

/** Turns an extract into the files of one map, in `dir`. */
export async function buildMap({ pbfFile, dir, onProgress }) {
  const { graphDir, tilesDir } = mapFiles(dir);
  onProgress("Reading the file");
  const shapes = await readShapes(pbfFile, (tags) => isRoad(tags) || areaLayer(tags));
  const roads = shapes.filter(({ type, tags }) => type === "line" && isRoad(tags));
  if (!roads.length) throw new Error(`${pbfFile} has no roads.`);
  await buildGraph({ pbfFile, graphDir, onProgress });
  onProgress("Cutting tiles");
  const tiles = await cutTiles(shapes.map(drawingOfShape).filter(Boolean), tilesDir);
  const bounds = boundsOf(roads);
  return { name: null, centre: middleOf(bounds), bounds, places: 0, tiles };
}
