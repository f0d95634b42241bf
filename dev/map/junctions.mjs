import { greatest, group, pairs } from "d3-array";
import Flatbush from "flatbush";
import { between, distance } from "./plane.mjs";

const TOUCH = 1e-6;

const boxOf = ({ from, to }) => [
  Math.min(from[0], to[0]) - 1,
  Math.min(from[1], to[1]) - 1,
  Math.max(from[0], to[0]) + 1,
  Math.max(from[1], to[1]) + 1
];

function crossingOf(a, b) {
  const step = (from, to) => [to[0] - from[0], to[1] - from[1]];
  const cross = (u, v) => u[0] * v[1] - u[1] * v[0];
  const [alongA, alongB, gap] = [step(a.from, a.to), step(b.from, b.to), step(a.from, b.from)];
  const shares = [alongB, alongA].map((along) => cross(gap, along) / cross(alongA, alongB));
  return shares.every((share) => share > -TOUCH && share < 1 + TOUCH)
    ? between(a.from, a.to, shares[0])
    : null;
}

/** Points within the same metre are one junction. */
export const junctionKey = ([x, y]) => Math.round(x) * 1e6 + Math.round(y);

/** Cuts lines wherever they meet, into stretches `{line, from, to}` in each line's own order. */
export function cutAtJunctions(lines) {
  const segments = lines.flatMap((line) =>
    pairs(line.points, (from, to) => ({ line, from, to, stops: [from, to] }))
  );
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...boxOf(segment));
  index.finish();
  segments.forEach((segment, at) => {
    for (const other of index.search(...boxOf(segment), (found) => found > at)) {
      const crossing = crossingOf(segment, segments[other]);
      if (crossing) for (const { stops } of [segment, segments[other]]) stops.push(crossing);
    }
  });
  return segments.flatMap(({ line, from: start, stops }) => {
    stops.sort((a, b) => distance(start, a) - distance(start, b));
    return pairs(stops, (from, to) => ({ line, from, to })).filter(
      ({ from, to }) => junctionKey(from) !== junctionKey(to)
    );
  });
}

/** Drops islands, so that a car can get from any street to any other. */
export function largestNetwork(stretches) {
  const parents = new Map();
  function rootOf(point) {
    const trail = [junctionKey(point)];
    while (parents.has(trail.at(-1))) trail.push(parents.get(trail.at(-1)));
    const root = trail.pop();
    for (const key of trail) parents.set(key, root);
    return root;
  }
  for (const { from, to } of stretches) {
    const [a, b] = [rootOf(from), rootOf(to)];
    if (a !== b) parents.set(b, a);
  }
  return greatest(group(stretches, ({ from }) => rootOf(from)).values(), ({ length }) => length);
}
