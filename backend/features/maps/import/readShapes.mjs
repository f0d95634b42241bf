import { bisectLeft } from "d3-array";
import { checkExtract, readElements } from "./readElements.mjs";
import { boundsOf, joinRings } from "./shapes.mjs";

async function readOutlines(pbfFile, wanted) {
  const outlines = [];
  const relations = [];
  await readElements(pbfFile, {
    way({ refs, tags }) {
      if (!tags || !wanted(tags)) return;
      const isArea = refs.length > 3 && refs[0] === refs.at(-1) && !tags.highway;
      outlines.push({ type: isArea ? "area" : "line", tags, coords: refs });
    },
    relation({ members, tags }) {
      if (tags?.type !== "multipolygon" || !wanted(tags)) return;
      relations.push({ tags, members: members.filter(({ type }) => type === "way") });
    }
  });
  if (!relations.length) return outlines;

  const ways = new Map(relations.flatMap(({ members }) => members.map(({ ref }) => [ref, null])));
  await readElements(pbfFile, { way: ({ id, refs }) => ways.has(id) && ways.set(id, refs) });
  const ringsOf = (members) => joinRings(members.map(({ ref }) => ways.get(ref)).filter(Boolean));
  for (const { tags, members } of relations) {
    const holes = ringsOf(members.filter(({ role }) => role === "inner"));
    for (const coords of ringsOf(members.filter(({ role }) => role !== "inner"))) {
      outlines.push({ type: "area", tags, coords, holes });
    }
  }
  return outlines;
}

/** Keeps the positions of only the nodes that the outlines use. Most of an extract's are buildings' corners. */
function createPositions(outlines) {
  const rings = outlines.flatMap(({ coords, holes = [] }) => [coords, ...holes]);
  const used = new Float64Array(rings.reduce((count, ring) => count + ring.length, 0));
  let filled = 0;
  for (const ring of rings) for (const id of ring) used[filled++] = id;
  const ids = used.sort().filter((id, at) => id !== used[at - 1]);
  const positions = new Float64Array(ids.length * 2).fill(NaN);

  return {
    note({ id, lat, lon }) {
      const at = bisectLeft(ids, id);
      if (ids[at] === id) positions.set([lon, lat], at * 2);
    },
    // A way that leaves the extract names nodes that the file lacks.
    coordsOf(ring) {
      const coords = [];
      for (const id of ring) {
        const at = bisectLeft(ids, id) * 2;
        if (!Number.isNaN(positions[at])) coords.push(positions[at], positions[at + 1]);
      }
      // A copy has none of the spare room that a growing list keeps.
      return coords.slice();
    }
  };
}

function holesWithin(shape, holes) {
  const { south, west, north, east } = boundsOf([shape]);
  return holes.filter(([lng, lat]) => lat > south && lat < north && lng > west && lng < east);
}

/** The points, lines and areas of an extract whose tags are `wanted`. */
export async function readShapes(pbfFile, wanted) {
  await checkExtract(pbfFile);
  const outlines = await readOutlines(pbfFile, wanted);
  const positions = createPositions(outlines);
  const points = [];
  await readElements(pbfFile, {
    node(node) {
      positions.note(node);
      const { tags, lat, lon } = node;
      if (tags && wanted(tags)) points.push({ type: "point", tags, coords: [lon, lat] });
    }
  });
  // Until here an outline held node ids.
  for (const shape of outlines) {
    shape.coords = positions.coordsOf(shape.coords);
    shape.holes &&= holesWithin(shape, shape.holes.map(positions.coordsOf));
  }
  return points.concat(outlines.filter(({ coords }) => coords.length >= 4));
}
