// The gazetteer is all that search and reverse look-up know of one map. It is kept in columns, so that
// a server loads it quickly and holds it in little memory.
import { readFile, writeFile } from "node:fs/promises";
import { deserialize, serialize } from "node:v8";
import Flatbush from "flatbush";
import { indexPoints, nearest, within } from "./nearby.mjs";

const MICRODEGREES = 1e6;

function packTexts(rows, key) {
  const ids = new Map();
  const idOf = (text) => ids.get(text) ?? ids.set(text, ids.size).get(text);
  return { ids: Uint32Array.from(rows, (row) => idOf(row[key])), texts: [...ids.keys()] };
}

const unpackTexts =
  ({ ids, texts }) =>
  (id) =>
    texts[ids[id]];

const packPoints = (points) => ({
  lats: Int32Array.from(points, ({ lat }) => Math.round(lat * MICRODEGREES)),
  lngs: Int32Array.from(points, ({ lng }) => Math.round(lng * MICRODEGREES)),
  labels: packTexts(points, "label"),
  tree: indexPoints(points)?.data
});

function unpackPoints({ lats, lngs, labels, tree }) {
  const index = tree && Flatbush.from(tree);
  const point = (id) => ({ lat: lats[id] / MICRODEGREES, lng: lngs[id] / MICRODEGREES });
  return {
    point,
    label: unpackTexts(labels),
    nearest: (search) => nearest(index, point, search),
    within: (at, metres) => within(index, at, metres)
  };
}

export const writeGazetteer = (file, { places, roadSamples, names }) =>
  writeFile(
    file,
    serialize({
      names,
      roads: packPoints(roadSamples),
      places: {
        ...packPoints(places),
        localities: packTexts(places, "locality"),
        categories: packTexts(places, "category"),
        fames: Float64Array.from(places, ({ fame }) => Math.min(1, fame)),
        radii: Float32Array.from(places, ({ radius }) => radius)
      }
    })
  );

export async function readGazetteer(file) {
  const { names, roads, places } = deserialize(await readFile(file));
  return {
    names,
    roads: unpackPoints(roads),
    places: {
      ...unpackPoints(places),
      locality: unpackTexts(places.localities),
      category: unpackTexts(places.categories),
      fame: (id) => places.fames[id],
      radius: (id) => places.radii[id]
    }
  };
}
