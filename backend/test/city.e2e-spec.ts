import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tileAt } from '@fleet/city';
import { encodePbf, gridTown } from '@fleet/city/testing';
import { citiesApi, cityCentres } from '@fleet/contracts';
import { fleetCommand, TestApp } from './support';

const dataDir = mkdtempSync(join(tmpdir(), 'fleet-city-'));
const corner = cityCentres.cairo;
const town = encodePbf(gridTown(corner, 6));
const inTown = { lat: corner.lat + 0.004, lng: corner.lng + 0.004 };
const params = { city: 'cairo' };

/** Runs a command on a file with these contents. */
function fleet(command, name, contents) {
  const file = join(dataDir, name);
  writeFileSync(file, contents);
  const [program, ...args] = [...fleetCommand, ...command, file, '--city', 'cairo'];
  return spawnSync(program, args, { env: { FLEET_DATA_DIR: dataDir }, encoding: 'utf8' });
}

let built;
beforeAll(() => {
  built = fleet(['city', 'build'], 'town.osm.pbf', town);
});
afterAll(() => rmSync(dataDir, { recursive: true }));

describe('fleet city build', () => {
  it('builds a pack, and names the districts that the extract misses', () => {
    expect(built.stderr).toMatch(/Built cairo from [\d.]+ km of road/);
    expect(built.stderr).toMatch(/no streets in: .*Maadi/);
    expect(built.status).toBe(0);
  });

  it('refuses a truncated file, and keeps the old pack', () => {
    const readPack = () => readFileSync(join(dataDir, 'packs', 'cairo.pack'));
    const before = readPack();
    const { status, stderr } = fleet(['city', 'build'], 'cut.osm.pbf', town.subarray(0, -9));
    expect(stderr).toContain('cut.osm.pbf is cut short');
    expect(status).toBe(1);
    expect(readPack().equals(before)).toBe(true);
  });
});

describe('fleet geocode', () => {
  it('prints each address with its position and match', () => {
    const csv = 'name,address\nA,Avenue 3\nB,"30.0601, 31.331"\nC,=zzzz\nD,"24.1, 32.9"\n';
    expect(fleet(['geocode'], 'homes.csv', csv).stdout.split('\n')).toEqual([
      'address,lat,lng,match',
      expect.stringMatching(/^Avenue 3,30\.04\d*,31\.23\d*,street$/),
      '"30.0601, 31.331",30.0601,31.331,exact',
      `"'=zzzz",,,none`,
      '"24.1, 32.9",,,none',
      '',
    ]);
  });

  it('says which column is missing', () => {
    const { status, stderr } = fleet(['geocode'], 'names.csv', 'name,phone\nA,01012345678\n');
    expect(stderr).toContain('no "address"');
    expect(status).toBe(1);
  });
});

describe('the city routes', () => {
  let app, rider;
  beforeAll(async () => {
    app = await TestApp.start({ env: { FLEET_DATA_DIR: dataDir } });
    rider = await app.person();
  });
  afterAll(() => app.close());
  const routeTo = (to) => rider.call(citiesApi.route, { params, body: { points: [corner, to] } });

  it('show which data is loaded', async () => {
    expect(await app.anonymous.call(citiesApi.list)).toMatchObject([
      { city: 'cairo', source: 'streets', pack: { sourceFile: 'town.osm.pbf' } },
      { city: 'alexandria', source: 'outline', pack: null },
    ]);
  });

  it('complete, find and name places', async () => {
    const [first] = await rider.call(citiesApi.search, { params, query: { text: 'Maad' } });
    expect(first.label).toEqual({ ar: 'المعادي', en: 'Maadi' });
    const { best } = await rider.call(citiesApi.geocode, { params, query: { text: 'Avenue 3' } });
    expect(best).toMatchObject({ match: 'street' });
    expect(await rider.call(citiesApi.describe, { params, query: inTown })).toMatchObject({
      served: true,
      label: { en: expect.stringMatching(/^(Street|Avenue) 4/) },
    });
  });

  it('mark a route beyond the pack as an estimate, and refuse one beyond the city', async () => {
    const near = await routeTo(inTown);
    expect(near.estimated).toBe(false);
    expect(near.distanceM).toBeGreaterThan(700);
    expect(near.distanceM).toBeLessThan(1200);
    expect(await routeTo({ lat: 29.96, lng: 31.26 })).toMatchObject({ estimated: true });
    await expect(routeTo({ lat: 24.1, lng: 32.9 })).rejects.toMatchObject({
      code: 'outsideServiceArea',
    });
  });

  it.each([13, 14])('serve a tile of zoom %i to anyone', async (z) => {
    const [x, y] = tileAt(inTown, z);
    const { bytes } = await app.anonymous.call(citiesApi.tile, { params: { ...params, z, x, y } });
    expect(bytes.toString()).toContain('Avenue 4');
  });

  it.each(['paris/tiles/1/0/0', 'cairo/tiles/15/0/0', 'cairo/tiles/6/64/0', 'cairo/tiles/6/a/0'])(
    'do not find %s',
    async (path) => expect((await fetch(`${app.url}/api/cities/${path}`)).status).toBe(404),
  );
});
