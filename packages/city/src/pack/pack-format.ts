import { CityDataError } from '../errors';
import type { PackSection } from '../map-data';

/** Raise this whenever a section's layout or meaning changes, the gazetteer's included. */
export const PACK_FORMAT_VERSION = 1;

/** A pack starts with these four bytes, its version, its length and the length of its contents. */
const MAGIC = Buffer.from('RSFP').readUInt32LE();
const PREAMBLE_BYTES = 16;
const arrayTypes = { Uint8Array, Uint16Array, Int32Array, Uint32Array, Float32Array };

type PackArray = PackSection['arrays'][string];
type Slot = [type: keyof typeof arrayTypes, offset: number, length: number];
type Contents = Record<string, { arrays: Record<string, Slot>; json: Slot }>;

const align = (offset: number): number => Math.ceil(offset / 8) * 8;

const mapValues = <From, To>(
  record: Record<string, From>,
  change: (value: From) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

/** Lays sections out so that they can be used where they lie, by any number of threads. */
export function encodePack(sections: Record<string, PackSection>): SharedArrayBuffer {
  const parts: [offset: number, array: PackArray][] = [];
  let bodyBytes = 0;
  const place = (array: PackArray): Slot => {
    const offset = bodyBytes;
    parts.push([offset, array]);
    bodyBytes = align(offset + array.byteLength);
    return [array[Symbol.toStringTag], offset, array.length];
  };
  const contents: Contents = mapValues(sections, ({ arrays, json }) => ({
    arrays: mapValues(arrays, place),
    json: place(Buffer.from(JSON.stringify(json))),
  }));
  const text = Buffer.from(JSON.stringify(contents));
  const bodyStart = align(PREAMBLE_BYTES + text.length);
  const buffer = new SharedArrayBuffer(bodyStart + bodyBytes);
  new Uint32Array(buffer).set([MAGIC, PACK_FORMAT_VERSION, buffer.byteLength, text.length]);
  const bytes = new Uint8Array(buffer);
  bytes.set(text, PREAMBLE_BYTES);
  for (const [offset, array] of parts) {
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), bodyStart + offset);
  }
  return buffer;
}

/** Arrays are views on the buffer. A section's `json` is parsed when it is first read. */
export function decodePack(buffer: SharedArrayBuffer, name: string): Record<string, PackSection> {
  const words = buffer.byteLength < PREAMBLE_BYTES ? [] : new Uint32Array(buffer, 0, 4);
  const [magic, version, totalBytes, textBytes] = words;
  const advice = 'Build it again with "fleet city build".';
  if (magic === MAGIC && version !== PACK_FORMAT_VERSION) {
    const message = `${name} has format ${version}, and this release reads ${PACK_FORMAT_VERSION}.`;
    throw new CityDataError('outdatedPack', `${message} ${advice}`);
  }
  if (magic !== MAGIC || totalBytes !== buffer.byteLength) {
    throw new CityDataError('damagedPack', `${name} is not a whole street pack. ${advice}`);
  }
  const bodyStart = align(PREAMBLE_BYTES + textBytes);
  const parse = (offset: number, length: number): unknown =>
    JSON.parse(Buffer.from(buffer, offset, length).toString());
  const view = ([type, offset, length]: Slot): PackArray => {
    const Type: new (from: SharedArrayBuffer, at: number, count: number) => PackArray =
      arrayTypes[type];
    return new Type(buffer, bodyStart + offset, length);
  };
  return mapValues(parse(PREAMBLE_BYTES, textBytes) as Contents, ({ arrays, json: slot }) => {
    let parsed: unknown;
    return {
      arrays: mapValues(arrays, view),
      get json() {
        return (parsed ??= parse(bodyStart + slot[1], slot[2]));
      },
    };
  });
}
