import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";

export async function checkExtract(pbfFile) {
  const opening = await buffer(createReadStream(pbfFile, { end: 31 })).catch((cause) => {
    const problem = cause.code === "ENOENT" ? "does not exist" : `cannot be read (${cause.code})`;
    throw new Error(`${pbfFile} ${problem}.`, { cause });
  });
  if (!opening.includes("OSMHeader")) throw new Error(`${pbfFile} is not an OpenStreetMap .osm.pbf file.`);
}

/** One pass through the file. `visitors` has a function for each wanted type: node, way or relation. */
export async function readElements(pbfFile, visitors) {
  const withTags = { node: "node" in visitors, way: "way" in visitors, relation: "relation" in visitors };
  // The parser throws from inside `write`. That reaches us only from an iterator with nothing queued.
  const chunks = createReadStream(pbfFile).iterator();
  await pipeline(chunks, new OSMTransform({ withTags }, { highWaterMark: 1 }), async (batches) => {
    for await (const batch of batches) for (const element of batch) visitors[element.type]?.(element);
  }).catch((cause) => {
    throw new Error(`${pbfFile} is damaged or cut short. Download it again.`, { cause });
  });
}
