import { promisify } from "node:util";
import zlib from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { MAX_TILE_ZOOM } from "@payana/common/mapStyle.js";
import { mapColors } from "@payana/common/palette.js";
import { range } from "d3-array";
import { LRUCache } from "lru-cache";
import { PbfReader } from "pbf";
import sharp from "sharp";
import { readTile } from "../maps/tiles.mjs";

const ROAD_WIDTHS = { street: 0.7, road: 1.3, highway: 2.3 };
const MAX_CACHE_BYTES = 16_000_000;
const ZLIB_OPTIONS = { chunkSize: 2 ** 18 };

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export const formatSvgPath = (lines) =>
  lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join(" ")}`).join("");

function drawLayer(layer, sizePixels) {
  const scale = sizePixels / layer.extent;
  const color = mapColors[layer.name];
  const width = ROAD_WIDTHS[layer.name];
  const paint = width ? `stroke="${color}" stroke-width="${width / scale}"` : `fill="${color}"`;
  const lines = range(layer.length).flatMap((index) => layer.feature(index).loadGeometry());
  return `<path transform="scale(${scale})" ${paint} d="${formatSvgPath(lines)}"/>`;
}

async function rasterizeTile(map, { z, x, y, size }) {
  // Above MAX_TILE_ZOOM, a raster tile is an enlarged part of a vector tile.
  const overzoom = 2 ** Math.max(0, z - MAX_TILE_ZOOM);
  const source = { z: Math.min(z, MAX_TILE_ZOOM), x: Math.floor(x / overzoom), y: Math.floor(y / overzoom) };
  const { layers } = new VectorTile(new PbfReader(await gunzip(await readTile(map, source))));
  // At lower zooms, side streets are illegible and cost more to draw than all other layers.
  const paths = ["park", "water", ...(z >= MAX_TILE_ZOOM ? ["street"] : []), "road", "highway"]
    .filter((name) => layers[name])
    .map((name) => drawLayer(layers[name], size * overzoom));
  const viewBox = [(x % overzoom) * size, (y % overzoom) * size, size, size].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="none">${paths.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: mapColors.land }).raw().toBuffer();
}

// Entries are compressed, so that a whole city fits.
const cache = new LRUCache({ maxSize: MAX_CACHE_BYTES, sizeCalculation: (compressed) => compressed.length });

/** Returns tile `{z, x, y}` at `size` pixels square, as raw RGB. */
export async function getRasterTile(map, tile) {
  const key = [map.tilesDir, tile.z, tile.x, tile.y, tile.size].join();
  if (cache.has(key)) return gunzip(cache.get(key), ZLIB_OPTIONS);
  const pixels = await rasterizeTile(map, tile);
  cache.set(key, await gzip(pixels));
  return pixels;
}
