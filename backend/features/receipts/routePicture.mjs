import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { MAX_TILE_ZOOM } from "@payana/common/mapStyle.js";
import { mapColors } from "@payana/common/palette.js";
import { cross, extent, mean, range, transpose } from "d3-array";
import pLimit from "p-limit";
import { PbfReader } from "pbf";
import sharp from "sharp";
import { readTile, tileColumn, tileRow } from "../maps/tiles.mjs";

const WIDTH = 960;
const HEIGHT = 540;
const MARGIN = 50;
const TILE_PIXELS = 400;
const CLOSEST_ZOOM = 15;
const ROAD_WIDTHS = { street: 1, road: 2, highway: 3.5 };

// sharp works on libuv's threads, which routing needs too, and no picture is drawn twice.
const oneAtATime = pLimit(1);
sharp.cache(false);

/** The view that fits a path. `world` is the width of the whole earth in its pixels. */
function frameAround(path) {
  const xs = extent(path, ({ lng }) => tileColumn(lng, 0));
  const ys = extent(path, ({ lat }) => tileRow(lat, 0));
  const fit = (pixels, [least, most]) => (pixels - 2 * MARGIN) / (most - least);
  const world = Math.min(fit(WIDTH, xs), fit(HEIGHT, ys), TILE_PIXELS * 2 ** CLOSEST_ZOOM);
  return { world, left: mean(xs) * world - WIDTH / 2, top: mean(ys) * world - HEIGHT / 2 };
}

const outline = (lines) => lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join(" ")}`).join("");

function drawLayer(layer, { left, top, size }) {
  const scale = size / layer.extent;
  const color = mapColors[layer.name];
  const width = ROAD_WIDTHS[layer.name];
  const paint = width ? `stroke="${color}" stroke-width="${width / scale}"` : `fill="${color}"`;
  const lines = range(layer.length).flatMap((index) => layer.feature(index).loadGeometry());
  return `<path transform="translate(${left} ${top}) scale(${scale})" ${paint} d="${outline(lines)}"/>`;
}

async function drawBaseMap({ world, left, top }, map) {
  const z = Math.min(MAX_TILE_ZOOM, Math.floor(Math.log2(world / TILE_PIXELS)));
  const size = world / 2 ** z;
  const across = (from, pixels) => range(Math.floor(from / size), (from + pixels) / size);
  // From farther away, side streets are a haze that costs more to draw than all the rest.
  const layerNames = ["park", "water", ...(z === MAX_TILE_ZOOM ? ["street"] : []), "road", "highway"];
  const pathsByTile = [];
  // One tile per event-loop turn, so that a receipt does not delay polls.
  for (const [x, y] of cross(across(left, WIDTH), across(top, HEIGHT))) {
    const { layers } = new VectorTile(new PbfReader(gunzipSync(await readTile(map, { z, x, y }))));
    const placement = { left: x * size - left, top: y * size - top, size };
    pathsByTile.push(layerNames.map((name) => layers[name] && drawLayer(layers[name], placement)));
  }
  return transpose(pathsByTile).flat().join("");
}

function drawPath({ world, left, top }, path) {
  const points = path.map(({ lat, lng }) => ({
    x: (tileColumn(lng, 0) * world - left).toFixed(1),
    y: (tileRow(lat, 0) * world - top).toFixed(1)
  }));
  const [start, end] = [points[0], points.at(-1)];
  const line = `stroke="${mapColors.route}" d="${outline([points])}"`;
  return `
    <g stroke-linecap="round" stroke-linejoin="round">
      <path ${line} stroke-width="18" stroke-opacity="0.2"/><path ${line} stroke-width="6"/>
    </g>
    <g stroke="${mapColors.land}" stroke-width="5">
      <rect x="${end.x - 13}" y="${end.y - 13}" width="26" height="26" rx="5" fill="${mapColors.destination}"/>
      <circle cx="${start.x}" cy="${start.y}" r="14" fill="${mapColors.pickup}"/>
    </g>`;
}

/** A JPEG of `path`, over our own tiles when there is a `map`. Mail apps do not show SVG. */
export const drawRoute = (path, map) =>
  oneAtATime(async () => {
    const frame = frameAround(path);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" fill="none">
      <rect width="100%" height="100%" fill="${mapColors.land}"/>
      ${map ? await drawBaseMap(frame, map) : ""}${drawPath(frame, path)}
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 80, chromaSubsampling: "4:4:4" }).toBuffer();
  });
