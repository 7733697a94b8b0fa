import fc from 'fast-check';
import { cleanTrack, summariseTrack } from './clean-track';

/** Due north, a fix every 5 s. */
const drive = (kmh, count = 12) =>
  Array.from({ length: count }, (_, at) => ({
    atMs: at * 5000,
    lat: 30 + (at * 5 * kmh) / 3.6 / 111_195,
    lng: 31,
    speedKmh: kmh,
    heading: 0,
  }));
const spoil = (fixes, index, change) => fixes.with(index, { ...fixes[index], ...change });

it.each([
  ['a jump', 5, { lng: 31.2 }],
  ['a stale first fix', 0, { lng: 31.2 }],
  ['0,0', 5, { lat: 0, lng: 0 }],
  ['one 190 km/h reading among 60s', 5, { speedKmh: 190 }],
  ['such a reading at the end', 11, { speedKmh: 190 }],
])('drops %s and nothing else', (_name, index, change) => {
  expect(cleanTrack(spoil(drive(60), index, change))).toEqual(drive(60).toSpliced(index, 1));
});

it('keeps a sustained 120', () => {
  expect(summariseTrack(cleanTrack(drive(120)))).toEqual({ maxSpeedKmh: 120, distanceM: 1833 });
});

it('gives the same track for any shuffling or repeating', () => {
  const fixes = spoil(spoil(drive(60), 3, { lng: 31.3 }), 8, { speedKmh: 190 });
  const arrivals = fc.shuffledSubarray([...fixes, ...fixes], { minLength: fixes.length * 2 });
  fc.assert(
    fc.property(arrivals, (arrived) => void expect(cleanTrack(arrived)).toEqual(cleanTrack(fixes))),
    { seed: 1 },
  );
});

it('drops minutes of false fixes that agree with each other', () => {
  const isFalse = (index) => index >= 40 && index < 70;
  const fixes = drive(60, 100).map((fix, index) => (isFalse(index) ? { ...fix, lat: 33.8 } : fix));
  expect(cleanTrack(fixes)).toEqual(fixes.filter((_, index) => !isFalse(index)));
});

it('drops two 190 km/h readings in a row that the positions do not bear out', () => {
  const fixes = spoil(spoil(drive(60), 4, { speedKmh: 190 }), 5, { speedKmh: 190 });
  expect(summariseTrack(cleanTrack(fixes)).maxSpeedKmh).toBe(60);
});

it('never keeps a step that no vehicle could make, and ignores order, for any fixes', () => {
  const anyFix = fc.record({
    atMs: fc.nat(30).map((step) => step * 5000),
    lat: fc.nat(20).map((step) => 30 + step / 1000),
    lng: fc.constant(31),
    speedKmh: fc.option(fc.nat(250)),
    heading: fc.option(fc.nat(1)),
  });
  const check = (fixes) => {
    const points = cleanTrack(fixes);
    expect(cleanTrack([...fixes.toReversed(), ...fixes])).toEqual(points);
    points.slice(1).forEach((point, before) => {
      const hours = (point.atMs - points[before].atMs) / 3_600_000;
      expect((Math.abs(point.lat - points[before].lat) * 111.195) / hours).toBeLessThan(240);
    });
  };
  fc.assert(fc.property(fc.array(anyFix, { maxLength: 40 }), check), { seed: 2 });
});
