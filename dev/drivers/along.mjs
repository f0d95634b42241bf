import { headingBetween, metresBetween } from "@payana/common/geo.js";

/** Gives a function from a share of a path, 0 to 1, to the position and heading there. */
export function along(path) {
  const reached = [0];
  for (const [index, corner] of path.slice(1).entries()) {
    reached.push(reached[index] + metresBetween(path[index], corner));
  }
  return (share) => {
    const metres = Math.min(1, share) * reached.at(-1);
    const next = Math.max(
      1,
      reached.findIndex((mark) => mark >= metres)
    );
    const [from, to = from] = [path[next - 1], path[next]];
    const part = (metres - reached[next - 1]) / (reached[next] - reached[next - 1]) || 0;
    return {
      lat: from.lat + (to.lat - from.lat) * part,
      lng: from.lng + (to.lng - from.lng) * part,
      heading: headingBetween(from, to)
    };
  };
}
