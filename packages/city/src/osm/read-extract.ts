// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the parser ships no types
/// <reference path="./osm-pbf-parser.d.ts" />
import { basename } from 'node:path';
import type { LatLng } from '../city';
import { CityDataError } from '../errors';
import { ClipArea } from './clip-area';
import { ExtractBuilder, type Extract } from './extract-builder';
import { readBlocks } from './pbf-blocks';

const ORDER = { node: 0, way: 1, relation: 2 };

/** Reads an .osm.pbf file in one pass, keeping what lies in or near the service area. */
export async function readExtract(
  file: string,
  serviceArea: readonly LatLng[],
  onProgress?: (share: number) => void,
): Promise<Extract> {
  const builder = new ExtractBuilder(new ClipArea(serviceArea));
  let stage = ORDER.node;
  let lastNodeId = -Infinity;
  for await (const { elements, share } of readBlocks(file)) {
    for (const element of elements) {
      if (ORDER[element.type] < stage || (element.type === 'node' && element.id < lastNodeId)) {
        const message = `${basename(file)} is not sorted. Run "osmium sort" on it first.`;
        throw new CityDataError('unsortedFile', message);
      }
      stage = ORDER[element.type];
      if (element.type === 'way') builder.addWay(element);
      else if (element.type === 'relation') builder.addRelation(element);
      else {
        lastNodeId = element.id;
        builder.addNode(element);
      }
    }
    onProgress?.(share);
  }
  return builder.finish();
}
