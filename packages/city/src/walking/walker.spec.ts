import fc from 'fast-check';
import { openCity } from '../open-city';
import { gridTown } from '../testing';
import { openMap } from '../testing/open-map';
import { at, sketch, type Sketch } from '../testing/sketch';

const street = { highway: 'residential' };
const nodes = { a: [0, 100], b: [600, 100], c: [0, 0], d: [600, 0] };
const open = (ways, more = {}) => openMap(sketch({ nodes: { ...nodes, ...more }, ways } as Sketch));

it('walks along streets, and no further than the limit', async () => {
  const city = await open({ bacd: street });
  expect(city.walk(at(200, 0), [at(200, 100), at(550, 100), at(250, -40)], 800)).toEqual([
    500,
    null,
    90,
  ]);
});

it('does not step across water to a nearer street', async () => {
  const canal = { e: [50, 10], f: [550, 10], g: [550, 20], h: [50, 20] };
  const city = await open(
    { ba: street, ac: street, cd: street, efghe: { natural: 'water' } },
    canal,
  );
  expect(city.walk(at(300, 30), [at(300, 100), at(300, 0)], 800)).toEqual([70, 770]);
});

it.each([
  { highway: 'motorway', oneway: 'no' },
  { highway: 'primary_link' },
  { highway: 'primary', bridge: 'yes' },
  { highway: 'primary', tunnel: 'yes' },
])('puts no stop on %j', async (tags) => {
  const kerbs = (await open({ acd: tags, ab: street })).kerbsNear(at(50, 55), 800);
  expect(kerbs.length).toBeGreaterThan(0);
  expect(kerbs.filter(({ lat }) => lat < at(0, 90).lat)).toEqual([]);
});

it('finds the other carriageway of a divided road', async () => {
  const road = { highway: 'primary', oneway: 'yes' };
  const city = await open({ cd: road, df: road, fe: road, ec: road }, { e: [0, 30], f: [600, 30] });
  const [kerb] = city.kerbsNear(at(225, -10), 100);
  expect(kerb.lat).toBeCloseTo(at(0, -3).lat, 6);
  expect(city.across(kerb).lat).toBeCloseTo(at(0, 33).lat, 6);
});

it('names a stop after a landmark, or else a crossing', async () => {
  const ways = { cd: { ...street, name: 'Nile' }, ca: { ...street, name: 'Palm' } };
  const city = await open(ways, { m: [520, 20, { amenity: 'bank', name: 'Misr Bank' }] });
  expect(city.kerbsNear(at(80, 0), 50)[0].name.en).toBe('Nile at Palm');
  expect(city.kerbsNear(at(520, 0), 50)[0].name.en).toBe('Misr Bank, Nile');
});

it('joins two Arabic names in Arabic, also for those who read English', async () => {
  const city = await open({ cd: { ...street, name: 'النيل' }, ca: { ...street, name: 'النخيل' } });
  expect(city.kerbsNear(at(80, 0), 50)[0].name).toEqual({
    ar: 'النيل مع النخيل',
    en: 'النيل مع النخيل',
  });
});

it.each([
  ['streets', () => openMap(gridTown(at(2000, 0), 24))],
  ['the outline', async () => openCity('cairo')],
])('gives every home stops whose walks are true, on %s', async (_, openIt) => {
  const city = await openIt();
  const home = fc.tuple(fc.nat(2000), fc.nat(2000)).map(([x, y]) => at(2000 + x, y));
  const property = fc.property(
    fc.array(home, { maxLength: 25 }),
    fc.integer({ min: 200, max: 800 }),
    fc.nat(20),
    (homes, maxWalkM, maxStops) => {
      const { stops, byHome } = city.stopOptions(homes, { maxWalkM, maxStops });
      expect(stops.length).toBeLessThanOrEqual(Math.max(maxStops, homes.length));
      byHome.forEach((options, index) => {
        const walks = city.walk(
          homes[index],
          options.map(({ stop }) => stops[stop]),
          maxWalkM,
        );
        expect(options.length).toBeGreaterThan(0);
        expect(walks).not.toContain(null);
        options.forEach(({ walkM }, nth) =>
          expect(Math.abs(walkM - walks[nth])).toBeLessThanOrEqual(1),
        );
      });
    },
  );
  fc.assert(property, { seed: 5, numRuns: 20 });
});
