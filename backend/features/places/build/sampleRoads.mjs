import { METRES_PER_DEGREE } from "@payana/common/geo.js";
import { pointsAlong, pointsOf } from "../../maps/import/shapes.mjs";
import { kindOf, labelOf } from "../kinds.mjs";

// A named road must be told from the next street. Any other only shows that the area is served.
const NAMED_STEP_METRES = 40;
const UNNAMED_STEP_METRES = 300;

/** Points `{lat, lng, label}` along the roads, no closer together than a look-up needs. */
export function sampleRoads(roads) {
  const samples = [];
  const cellsByLabel = new Map();
  for (const { tags, coords } of roads) {
    const kind = kindOf(tags);
    const label = kind ? labelOf(tags, kind) : null;
    const step = label ? NAMED_STEP_METRES : UNNAMED_STEP_METRES;
    const steps = (degrees) => Math.round((degrees * METRES_PER_DEGREE) / step);
    const cells = cellsByLabel.get(label) ?? cellsByLabel.set(label, new Set()).get(label);
    for (const { lat, lng } of pointsAlong(pointsOf(coords), step)) {
      const cell = steps(lat) * 2 ** 21 + steps(lng);
      if (!cells.has(cell)) samples.push({ lat, lng, label });
      cells.add(cell);
    }
  }
  return samples;
}
