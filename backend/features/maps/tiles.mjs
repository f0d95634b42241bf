import { readFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";
import { tileFile } from "./activeMap.mjs";

const EMPTY_TILE = gzipSync("");

export const tileColumn = (lng, z) => ((lng + 180) / 360) * 2 ** z;
export const tileRow = (lat, z) =>
  (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z;

/** A gzipped tile. Only tiles with something on them are stored. */
export const readTile = (map, address) =>
  readFile(tileFile(map.tilesDir, address)).catch((error) => {
    if (error.code === "ENOENT") return EMPTY_TILE;
    throw error;
  });
