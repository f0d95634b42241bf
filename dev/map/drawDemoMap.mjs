import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { range } from "d3-array";
import { polygonContains } from "d3-polygon";
import { randomLcg } from "d3-random";
import { cutAtJunctions, junctionKey, largestNetwork } from "./junctions.mjs";
import { between, distance, toGlobe, toPlane, towards } from "./plane.mjs";
import { layStreets } from "./streets.mjs";

const SEED = 0.1537;
const BEND_METRES = 90;

export const readTable = (file) => parse(readFileSync(new URL(file, import.meta.url)), { columns: true });
const filledIn = (columns) => Object.fromEntries(Object.entries(columns).filter(([, value]) => value));

// A radius is the size of a park or lake. Around anything else, it is how far streets reach.
const readPlaces = () =>
  readTable("places.csv").map(({ tags, lat, lng, radius, ...names }) => ({
    at: toPlane({ lat: Number(lat), lng: Number(lng) }),
    radius: Number(radius),
    tags: { ...filledIn(names), ...Object.fromEntries(tags.split(" ").map((tag) => tag.split("="))) }
  }));

const readMainRoads = () =>
  readTable("roads.csv").map(({ course, ...tags }) => ({
    isMain: true,
    tags: { ...filledIn(tags), oneway: "no" },
    points: course.split(";").map((pair) => {
      const [lat, lng] = pair.split(" ").map(Number);
      return toPlane({ lat, lng });
    })
  }));

function unevenOutline({ at, radius }, random) {
  const waves = [2, 3, 5, 8].map((count) => ({ count, phase: random() * 2 * Math.PI }));
  return range(0, 2 * Math.PI, 0.1).map((angle) => {
    const swell = waves.reduce((sum, { count, phase }) => sum + Math.sin(angle * count + phase) / count, 0);
    return towards(at, angle, radius * (0.95 + 0.26 * swell));
  });
}

function toElements({ points, areas, stretches }) {
  const nodes = [];
  const ways = [];
  const junctions = new Map();
  const addNode = (at, tags) => nodes.push({ id: nodes.length + 1, ...toGlobe(at), tags });
  const addWay = (refs, tags) => ways.push({ id: ways.length + 1, refs, tags });
  function junction(at) {
    const key = junctionKey(at);
    if (!junctions.has(key)) junctions.set(key, addNode(at));
    return junctions.get(key);
  }

  for (const { line, from, to } of stretches) {
    const goesOn = ways.at(-1)?.tags === line.tags && ways.at(-1).refs.at(-1) === junction(from);
    if (!goesOn) addWay([junction(from)], line.tags);
    const steps = Math.ceil(distance(from, to) / BEND_METRES);
    ways
      .at(-1)
      .refs.push(...range(1, steps).map((step) => addNode(between(from, to, step / steps))), junction(to));
  }
  for (const { outline, tags } of areas) {
    const refs = outline.map((corner) => addNode(corner));
    addWay([...refs, refs[0]], tags);
  }
  for (const { at, tags } of points) addNode(at, tags);
  return { nodes, ways };
}

/** OpenStreetMap elements: invented streets around real places and main roads, the same on every run. */
export function drawDemoMap() {
  const random = randomLcg(SEED);
  const places = readPlaces();
  const isOpenSpace = ({ radius, tags }) => radius && (tags.leisure || tags.natural);
  const points = places.filter((place) => !isOpenSpace(place));
  const openSpaces = places
    .filter(isOpenSpace)
    .map((place) => ({ ...place, outline: unevenOutline(place, random) }));
  const inOpenSpace = (point) =>
    openSpaces.some(
      ({ at, radius, outline }) =>
        Math.abs(at[0] - point[0]) + Math.abs(at[1] - point[1]) < radius * 2 &&
        polygonContains(outline, point)
    );

  const settlements = points.filter(({ radius }) => radius);
  const { lines, greens } = layStreets(settlements, random);
  const stretches = cutAtJunctions([...readMainRoads(), ...lines]).filter(
    ({ line, from, to }) => line.isMain || ![from, between(from, to, 0.5), to].some(inOpenSpace)
  );
  const onMainRoads = stretches
    .filter(({ line }) => line.isMain)
    .map(({ from, to }) => between(from, to, 0.5));
  const parks = greens.filter((outline) => !onMainRoads.some((point) => polygonContains(outline, point)));
  return toElements({
    points,
    areas: [...parks.map((outline) => ({ outline, tags: { leisure: "park" } })), ...openSpaces],
    stretches: largestNetwork(stretches)
  });
}
