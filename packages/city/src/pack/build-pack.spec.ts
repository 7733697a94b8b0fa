import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPack, openCity, PACK_FORMAT_VERSION } from '..';
import { encodePbf, gridTown } from '../testing';
import { at, sketchArea } from '../testing/sketch';

const town = encodePbf(gridTown(at(0, 0), 5));
let packDir;
const build = (bytes, onProgress?) => {
  const file = join(packDir, 'town.osm.pbf');
  writeFileSync(file, bytes);
  return buildPack({ file, city: 'cairo', serviceArea: sketchArea, packDir, onProgress });
};

beforeEach(() => (packDir = mkdtempSync(join(tmpdir(), 'fleet-pack-'))));
afterEach(() => rmSync(packDir, { recursive: true }));

it("takes the outline's place, and reports progress", async () => {
  expect(openCity('cairo', { packDir }).info.source).toBe('outline');
  const shares = [];
  const info = await build(town, ({ share }) => shares.push(share));
  expect(info.pack).toMatchObject({
    formatVersion: PACK_FORMAT_VERSION,
    sourceFile: 'town.osm.pbf',
  });
  expect(openCity('cairo', { packDir }).info).toEqual(info);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

it('leaves out roads far from the service area', async () => {
  const road = { type: 'way', id: 1, refs: [1, 2, 3], tags: { highway: 'primary' } };
  const nodes = [0, 1000, 200_000].map((x, id) => ({
    type: 'node',
    id: id + 1,
    lat: at(x, 0).lat,
    lon: at(x, 0).lng,
    tags: {},
  }));
  expect((await build(encodePbf([...nodes, road]))).pack.roadKm).toBe(1);
});

it.each([
  ['truncatedFile', town.subarray(0, town.length - 9)],
  ['truncatedFile', Buffer.alloc(0)],
  ['unreadableFile', Buffer.from('<?xml version="1.0"?><osm></osm>')],
  ['unreadableFile', Buffer.concat([town.subarray(0, town.length - 9), Buffer.alloc(9)])],
  ['unsortedFile', encodePbf(gridTown(at(0, 0), 5).toReversed())],
  ['cityNotCovered', encodePbf(gridTown({ lat: 24, lng: 33 }, 5))],
])('fails with %s and keeps the old pack', async (code, bytes) => {
  const info = await build(town);
  await expect(build(bytes)).rejects.toMatchObject({ name: 'CityDataError', code });
  expect(openCity('cairo', { packDir }).info).toEqual(info);
  expect(readdirSync(packDir).sort()).toEqual(['cairo.pack', 'town.osm.pbf']);
});

it('refuses a pack that is cut short or of another format', async () => {
  await build(town);
  const path = join(packDir, 'cairo.pack');
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.subarray(0, 1001));
  expect(() => openCity('cairo', { packDir })).toThrow('not a whole street pack');
  bytes.writeUInt32LE(PACK_FORMAT_VERSION + 1, 4);
  writeFileSync(path, bytes);
  expect(() => openCity('cairo', { packDir })).toThrow(`has format ${PACK_FORMAT_VERSION + 1}`);
});
