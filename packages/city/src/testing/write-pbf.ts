import { deflateSync } from 'node:zlib';
import { file, osm } from 'osm-pbf-parser/lib/parsers.js';
import type { OsmElement, Tags } from '../osm/elements';

const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

const deltas = (values: number[]): number[] =>
  values.map((value, at) => value - (values[at - 1] ?? 0));

function frame(type: string, block: Buffer): Buffer {
  const blob = file.Blob.encode({ zlib_data: deflateSync(block) });
  const header = file.BlobHeader.encode({ type, datasize: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** A small .osm.pbf file, for tests and for benchmarks that make their own map. */
export function encodePbf(elements: OsmElement[]): Buffer {
  const strings = new Map([['', 0]]);
  const idOf = (text = ''): number => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) as number;
  };
  const tagged = (id: number, tags: Tags): object => ({
    id,
    keys: Object.keys(tags).map(idOf),
    vals: Object.values(tags).map(idOf),
  });
  const nodes = elements.filter((element) => element.type === 'node');
  const dense = {
    id: deltas(nodes.map(({ id }) => id)),
    lat: deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))),
    lon: deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))),
    keys_vals: nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(idOf), 0]),
  };
  const ways = elements
    .filter((element) => element.type === 'way')
    .map(({ id, tags, refs }) => ({ ...tagged(id, tags), refs: deltas(refs) }));
  const relations = elements
    .filter((element) => element.type === 'relation')
    .map(({ id, tags, members }) => ({
      ...tagged(id, tags),
      roles_sid: members.map(({ role }) => idOf(role)),
      memids: deltas(members.map((member) => member.id)),
      types: members.map(({ type }) => MEMBER_TYPES[type]),
    }));
  const stringtable = { s: [...strings.keys()].map((text) => Buffer.from(text)) };
  const primitivegroup = [{ dense }, { ways }, { relations }];
  return Buffer.concat([
    frame('OSMHeader', osm.HeaderBlock.encode({ required_features: ['DenseNodes'] })),
    frame('OSMData', osm.PrimitiveBlock.encode({ stringtable, primitivegroup })),
  ]);
}
