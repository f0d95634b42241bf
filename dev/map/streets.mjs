import { extent, least, min, pairs, range } from "d3-array";
import { Delaunay } from "d3-delaunay";
import { polygonCentroid } from "d3-polygon";
import { between, distance, towards } from "./plane.mjs";

const DISTRICT_METRES = 950;
const NAMED_STREET_METRES = 420;
const ordinals = new Intl.PluralRules("en", { type: "ordinal" });
const ordinal = (number) =>
  number + { one: "st", two: "nd", few: "rd", other: "th" }[ordinals.select(number)];

/** Uneven convex districts that cover the settlements. `outskirts` runs from 0 at a centre to 1 at the rim. */
function layDistricts(settlements, random) {
  const seeds = new Map();
  for (const { at, radius } of settlements) {
    const steps = (middle) =>
      range(Math.floor((middle - radius) / DISTRICT_METRES) - 2, (middle + radius) / DISTRICT_METRES + 2);
    for (const x of steps(at[0])) {
      for (const y of steps(at[1]))
        seeds.set(
          `${x} ${y}`,
          [x, y].map((step) => (step + random()) * DISTRICT_METRES)
        );
    }
  }
  const cells = Delaunay.from([...seeds.values()]).voronoi([-1e6, -1e6, 1e6, 1e6]);
  return [...seeds.values()].flatMap((seed, index) => {
    const outskirts = min(
      settlements,
      ({ at, radius }) => distance(at, seed) / (radius + DISTRICT_METRES / 3)
    );
    return outskirts < 0.9 + random() * 0.2 ? { outline: cells.cellPolygon(index).slice(1), outskirts } : [];
  });
}

const sidesOf = (outline) => pairs([...outline, outline[0]]);

function cutInTwo(outline, sideOf) {
  const halves = [[], []];
  const cut = [];
  for (const [from, to] of sidesOf(outline)) {
    const [here, there] = [sideOf(from), sideOf(to)];
    halves[here < 0 ? 0 : 1].push(from);
    if (here < 0 === there < 0) continue;
    const crossing = between(from, to, here / (here - there));
    for (const points of [cut, ...halves]) points.push(crossing);
  }
  return { halves, cut };
}

/** Halves a district again and again into blocks, as Bengaluru's layouts of mains and crosses are. */
function fillDistrict({ outline, outskirts }, random, { lines, greens }) {
  const blockMetres = (70 + 150 * outskirts ** 2) * (0.8 + random() * 0.6);
  const counts = { Main: 0, Cross: 0 };

  function divide(block, heading, depth) {
    const angle =
      heading +
      (depth === 2 && random() < 0.4 ? Math.PI / 2 : 0) +
      (random() - 0.5) * (depth < 3 ? 0.3 : 0.04);
    const axes = [
      ["Cross", angle, blockMetres],
      ["Main", angle + Math.PI / 2, blockMetres * (depth < 2 ? 1 : 2.6)]
    ].map(([kind, turn, size]) => {
      const [cos, sin] = towards([0, 0], turn, 1);
      const along = ([x, y]) => x * cos + y * sin;
      const [low, high] = extent(block, along);
      return { kind, along, low, high, blocks: (high - low) / size };
    });
    const { kind, along, low, high, blocks } = least(axes, (axis) => -axis.blocks);
    if (blocks < 1.4 || (depth > 2 && random() < 0.04)) {
      if (random() < (blocks < 1.4 ? 0.012 : 0.3))
        greens.push(block.map((corner) => between(corner, polygonCentroid(block), 0.12)));
      return;
    }
    const middle = low + (high - low) * (0.36 + random() * 0.28);
    const { halves, cut } = cutInTwo(block, (point) => along(point) - middle);
    const named = distance(...cut) > NAMED_STREET_METRES && {
      name: `${ordinal(++counts[kind])} ${kind} Road`
    };
    const isDeadEnd = blocks < 2 && depth > 3 && random() < 0.25;
    lines.push({
      points: isDeadEnd ? [cut[0], between(...cut, 0.65)] : cut,
      tags: { highway: depth === 0 && random() < 0.3 ? "tertiary" : "residential", ...named }
    });
    for (const half of halves) divide(half, angle, depth + 1);
  }

  const [from, to] = least(sidesOf(outline), (side) => -distance(...side));
  divide(outline, Math.atan2(to[1] - from[1], to[0] - from[0]), 0);
}

/** Invents the streets `{points, tags}` and small parks of settlements `{at, radius}`. */
export function layStreets(settlements, random) {
  const town = { lines: [], greens: [] };
  const borders = new Map();
  for (const district of layDistricts(settlements, random)) {
    fillDistrict(district, random, town);
    for (const side of sidesOf(district.outline)) borders.set(String(side.toSorted()), side);
  }
  for (const points of borders.values()) {
    town.lines.push({ points, tags: { highway: random() < 0.68 ? "tertiary" : "unclassified" } });
  }
  return town;
}
