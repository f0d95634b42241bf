import { mapColors } from "@payana/common/palette.js";
import { cross, extent, mean, range } from "d3-array";
import pLimit from "p-limit";
import sharp from "sharp";
import { tileColumn, tileRow } from "../maps/tiles.mjs";
import { formatSvgPath, getRasterTile } from "./rasterTiles.mjs";

// The mail displays the picture 520 pixels wide, and the cost of a receipt grows with its pixel count.
const WIDTH = 640;
const HEIGHT = 360;
const CHANNELS = 3;
const MARGIN = 24;
// The scale snaps to one of these, so that receipts share cached raster tiles.
const TILE_SIZES = [250, 354];
const MAX_ZOOM = 15;

// sharp works on libuv's threads, which routing needs too, and no picture is drawn twice.
const oneAtATime = pLimit(1);
sharp.cache(false);

/** The viewport that fits `path`. `worldPixels` is the width of the whole map at its scale. */
function fitViewport(path) {
  const xs = extent(path, ({ lng }) => tileColumn(lng, 0));
  const ys = extent(path, ({ lat }) => tileRow(lat, 0));
  const fitExtent = (pixels, [min, max]) => (pixels - 2 * MARGIN) / (max - min);
  const maxWorldPixels = Math.min(fitExtent(WIDTH, xs), fitExtent(HEIGHT, ys));
  const z = Math.min(MAX_ZOOM, Math.floor(Math.log2(maxWorldPixels / TILE_SIZES[0])));
  const size = TILE_SIZES.findLast((tileSize) => tileSize * 2 ** z <= maxWorldPixels);
  const worldPixels = size * 2 ** z;
  const left = Math.round(mean(xs) * worldPixels - WIDTH / 2);
  const top = Math.round(mean(ys) * worldPixels - HEIGHT / 2);
  return { z, size, worldPixels, left, top };
}

/** Returns raw RGB. Copying rows is several times faster than sharp's `composite`. */
async function drawBaseMap({ z, size, left, top }, map) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNELS, mapColors.land.slice(1), "hex");
  if (!map) return pixels;
  const listTileIndexes = (start, length) => range(Math.floor(start / size), (start + length) / size);
  for (const [x, y] of cross(listTileIndexes(left, WIDTH), listTileIndexes(top, HEIGHT))) {
    const tile = await getRasterTile(map, { z, x, y, size });
    const [tileLeft, tileTop] = [x * size - left, y * size - top];
    const firstColumn = Math.max(0, tileLeft);
    const rowBytes = (Math.min(WIDTH, tileLeft + size) - firstColumn) * CHANNELS;
    for (const row of range(Math.max(0, tileTop), Math.min(HEIGHT, tileTop + size))) {
      const sourceStart = ((row - tileTop) * size + firstColumn - tileLeft) * CHANNELS;
      tile.copy(pixels, (row * WIDTH + firstColumn) * CHANNELS, sourceStart, sourceStart + rowBytes);
    }
  }
  return pixels;
}

function drawPath({ worldPixels, left, top }, path) {
  const points = path.map(({ lat, lng }) => ({
    x: (tileColumn(lng, 0) * worldPixels - left).toFixed(1),
    y: (tileRow(lat, 0) * worldPixels - top).toFixed(1)
  }));
  const [start, end] = [points[0], points.at(-1)];
  const line = `stroke="${mapColors.route}" d="${formatSvgPath([points])}"`;
  return `
    <g stroke-linecap="round" stroke-linejoin="round">
      <path ${line} stroke-width="12" stroke-opacity="0.2"/><path ${line} stroke-width="4"/>
    </g>
    <g stroke="${mapColors.land}" stroke-width="3">
      <rect x="${end.x - 9}" y="${end.y - 9}" width="18" height="18" rx="3" fill="${mapColors.destination}"/>
      <circle cx="${start.x}" cy="${start.y}" r="10" fill="${mapColors.pickup}"/>
    </g>`;
}

/** A JPEG of `path`, over our own tiles when there is a `map`. Mail apps do not show SVG. */
export const drawRoute = (path, map) =>
  oneAtATime(async () => {
    const viewport = fitViewport(path);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" fill="none">
      ${drawPath(viewport, path)}
    </svg>`;
    return sharp(await drawBaseMap(viewport, map), {
      raw: { width: WIDTH, height: HEIGHT, channels: CHANNELS }
    })
      .composite([{ input: Buffer.from(svg) }])
      .jpeg({ quality: 80, chromaSubsampling: "4:4:4" })
      .toBuffer();
  });
