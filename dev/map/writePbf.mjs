// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
import { writeFile } from "node:fs/promises";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

const ELEMENTS_PER_BLOCK = 8000;
const MEMBER_TYPES = ["node", "way", "relation"];

const deltas = (values) => values.map((value, at) => value - (values[at - 1] ?? 0));

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function frame(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const tagged = ({ id, tags = {} }, stringId, writeRest) =>
  message((pbf) => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
    pbf.writePackedVarint(3, Object.values(tags).map(stringId));
    writeRest(pbf);
  });

function writeNodes(group, nodes, stringId) {
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
    const tagIds = nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(stringId), 0]);
    pbf.writePackedVarint(10, tagIds);
  });
  group.writeBytesField(2, dense);
}

function writeWays(group, ways, stringId) {
  for (const way of ways) {
    const body = tagged(way, stringId, (pbf) => pbf.writePackedSVarint(8, deltas(way.refs)));
    group.writeBytesField(3, body);
  }
}

function writeRelations(group, relations, stringId) {
  for (const { members, ...relation } of relations) {
    const roles = members.map(({ role }) => stringId(role));
    const types = members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    const body = tagged(relation, stringId, (pbf) => {
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    });
    group.writeBytesField(4, body);
  }
}

function* blocks(elements, write) {
  for (let first = 0; first < elements.length; first += ELEMENTS_PER_BLOCK) {
    const strings = new Map([["", 0]]);
    const stringId = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
    const group = message((pbf) => write(pbf, elements.slice(first, first + ELEMENTS_PER_BLOCK), stringId));
    const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
    const block = message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
    yield frame("OSMData", block);
  }
}

/** Writes nodes `{id, lat, lng, tags}`, ways `{id, refs, tags}` and relations `{id, members, tags}`, each sorted by id. */
export function writePbf(file, { nodes, ways, relations = [] }) {
  const header = message((pbf) => {
    for (const feature of ["OsmSchema-V0.6", "DenseNodes"]) pbf.writeStringField(4, feature);
  });
  return writeFile(file, [
    frame("OSMHeader", header),
    ...blocks(nodes, writeNodes),
    ...blocks(ways, writeWays),
    ...blocks(relations, writeRelations)
  ]);
}
