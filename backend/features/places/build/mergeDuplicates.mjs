import { metresBetween, METRES_PER_DEGREE } from "@payana/common/geo.js";
import { group, groups, least } from "d3-array";
import Flatbush from "flatbush";
import { boundsOf, metresAcross, middleOf, pointsOf } from "../../maps/import/shapes.mjs";
import { inIndianScript } from "../words/latin.mjs";
import { nameKey, wordsOf } from "../words/words.mjs";
import { fameOf, kindOf, labelOf, namesOf } from "../kinds.mjs";

const SAME_PLACE_METRES = { town: 3000, locality: 1200, airport: 1500, road: 200 };
const SAME_SPOT_METRES = 300;
const MOST_NAMES = 16;

function describe(shape) {
  const kind = kindOf(shape.tags);
  if (!kind || (shape.type === "line" && kind.category !== "road")) return [];
  const label = labelOf(shape.tags, kind);
  const bounds = boundsOf([shape]);
  return { shape, kind, label, bounds, fame: fameOf(shape.tags, kind, metresAcross(bounds)) };
}

/** Splits namesakes into those that are one place, the best known first. A road grows piece by piece. */
function* clusters(namesakes) {
  if (namesakes.length === 1) return yield namesakes;
  const index = new Flatbush(namesakes.length);
  for (const { bounds } of namesakes) index.add(bounds.west, bounds.south, bounds.east, bounds.north);
  index.finish();
  const loose = new Set(namesakes.toSorted((a, b) => b.fame - a.fame));
  for (const first of loose) {
    loose.delete(first);
    const { category } = first.kind;
    const margin = (SAME_PLACE_METRES[category] ?? SAME_SPOT_METRES) / METRES_PER_DEGREE;
    const members = [first];
    for (const { bounds } of category === "road" ? members : [first]) {
      const { south, west, north, east } = bounds;
      for (const id of index.search(west - margin, south - margin, east + margin, north + margin)) {
        if (loose.delete(namesakes[id])) members.push(namesakes[id]);
      }
    }
    yield members;
  }
}

/** What one stretch of a road is also called, or the bus stop outside a park, does not name the whole. */
function sharedNames(members) {
  const { category } = members[0].kind;
  const names = members.flatMap(({ shape, kind }) =>
    [...new Set(namesOf(shape.tags))].filter(
      (name) => kind.category !== "bus" || category === "bus" || inIndianScript(name)
    )
  );
  if (category !== "road") return names;
  return groups(names, (name) => name).flatMap(([name, uses]) =>
    uses.length > members.length / 2 ? name : []
  );
}

function merge(members) {
  const [{ shape, kind, label, bounds }] = members;
  const names = new Set([label, ...sharedNames(members)]);
  const place = {
    label,
    category: kind.category,
    names: [...names].slice(0, MOST_NAMES),
    kindWords: [...new Set(members.flatMap((member) => member.kind.words))],
    address: [shape.tags["addr:street"], shape.tags["addr:suburb"]].join(" ")
  };
  if (kind.category !== "road") {
    return { ...place, ...middleOf(bounds), fame: members[0].fame, radius: metresAcross(bounds) / 4 };
  }
  const whole = boundsOf(members.map((member) => member.shape));
  const middle = middleOf(whole);
  const points = members.flatMap((member) => pointsOf(member.shape.coords));
  const onRoad = least(points, (point) => metresBetween(point, middle));
  return { ...place, ...onRoad, fame: fameOf(shape.tags, kind, metresAcross(whole)), radius: 0 };
}

/** One place for each named thing, however many points, outlines and stretches of road it is mapped as. */
export function mergeDuplicates(shapes) {
  const keyOf = ({ label, kind }) => `${kind.category === "road"} ${nameKey(wordsOf(label))}`;
  return [...group(shapes.flatMap(describe), keyOf).values()].flatMap((namesakes) =>
    Array.from(clusters(namesakes), merge)
  );
}
