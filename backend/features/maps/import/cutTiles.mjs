import { mkdir, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { MAX_TILE_ZOOM } from "@payana/common/mapStyle.js";
import { group, groups } from "d3-array";
import GeoJSONVT from "geojson-vt";
import { tileFile } from "../activeMap.mjs";
import { tileColumn, tileRow } from "../tiles.mjs";
import { boundsOf, pointsOf } from "./shapes.mjs";

// Each tile at a band's first zoom is cut by itself, so memory does not hold every tile of the map.
const ZOOM_BANDS = [
  [0, 7],
  [8, 11],
  [12, MAX_TILE_ZOOM]
];
const EXTENT = 4096;
const BUFFER = 64;
const LINE = 2;

function* tilesUnder(drawings, z) {
  const first = (at) => Math.max(0, Math.floor(at - BUFFER / EXTENT));
  const last = (at) => Math.min(2 ** z - 1, at + BUFFER / EXTENT);
  for (const drawing of drawings) {
    const { south, west, north, east } = boundsOf([drawing.shape]);
    for (let x = first(tileColumn(west, z)); x <= last(tileColumn(east, z)); x++) {
      for (let y = first(tileRow(north, z)); y <= last(tileRow(south, z)); y++) yield { x, y, drawing };
    }
  }
}

function geometryOf({ type, coords, holes = [] }) {
  const pairs = (ring) => pointsOf(ring).map(({ lat, lng }) => [lng, lat]);
  if (type === "point") return { type: "Point", coordinates: coords };
  if (type === "line") return { type: "LineString", coordinates: pairs(coords) };
  return { type: "Polygon", coordinates: [coords, ...holes].map(pairs) };
}

/** Roads of one name become one feature, which is far smaller to send and quicker to draw. */
function packLayer(features, z) {
  const named = (name) => (name ? { name } : {});
  if (features[0].type !== LINE)
    return features.map((feature) => ({ ...feature, tags: named(feature.tags.name) }));
  return groups(features, ({ tags }) => z === MAX_TILE_ZOOM && tags.name).map(([name, lines]) => ({
    type: LINE,
    tags: named(name),
    geometry: lines.flatMap(({ geometry }) => geometry)
  }));
}

function encodeTile(features, z) {
  const layers = groups(features, ({ tags }) => tags.layer).map(([name, members]) => [
    name,
    { features: packLayer(members, z) }
  ]);
  return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
}

function* descend(cutter, { z, x, y }, lastZoom) {
  const tile = cutter.getTile(z, x, y);
  if (!tile) return;
  const features = tile.features.filter(({ tags }) => tags.minZoom <= z);
  if (features.length) yield { z, x, y, features };
  if (z === lastZoom) return;
  for (const quarter of [0, 1, 2, 3]) {
    yield* descend(cutter, { z: z + 1, x: x * 2 + (quarter & 1), y: y * 2 + (quarter >> 1) }, lastZoom);
  }
}

/** Writes every tile that has something on it, gzipped, and gives their number. */
export async function cutTiles(drawings, tilesDir) {
  await mkdir(tilesDir, { recursive: true });
  let count = 0;
  for (const [z, lastZoom] of ZOOM_BANDS) {
    const shown = drawings.filter(({ minZoom }) => minZoom <= lastZoom);
    for (const members of group(tilesUnder(shown, z), ({ x, y }) => x * 2 ** z + y).values()) {
      const features = members.map(({ drawing }) => ({
        type: "Feature",
        properties: drawing,
        geometry: geometryOf(drawing.shape)
      }));
      const cutter = new GeoJSONVT(
        { type: "FeatureCollection", features },
        { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER }
      );
      for (const tile of descend(cutter, { ...members[0], z }, lastZoom)) {
        await writeFile(tileFile(tilesDir, tile), encodeTile(tile.features, tile.z));
        count++;
      }
    }
  }
  return count;
}
