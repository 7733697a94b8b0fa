import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { adoptCity, openCity, shareCity, timeBandAt } from '.';

const cairo = openCity('cairo');
const maadi = { lat: 29.96, lng: 31.258 };
const westBank = { lat: 29.96, lng: 31.225 };

it('crosses the Nile only by a bridge', () => {
  expect(cairo.walk(maadi, [westBank], 5000)).toEqual([null]);
  expect(cairo.route(maadi, westBank, 'day').distanceM).toBeGreaterThan(7000);
});

it('gives the same answers in a table as route by route', () => {
  const points = [maadi, westBank, { lat: 29.962, lng: 31.26 }, { lat: 30.245, lng: 31.74 }];
  const expected = points.flatMap((from) =>
    points.map((to) => cairo.route(from, to, 'night').distanceM),
  );
  expect([...cairo.table(points, 'night').distanceM]).toEqual(
    expected.map((m) => expect.closeTo(m, 0)),
  );
  expect(cairo.table([], 'night').size).toBe(0);
});

it('is shared through a cloned handle, with its speeds', () => {
  const slow = openCity('cairo', { speeds: { day: { motorway: 10, primary: 5 } } });
  const route = adoptCity(structuredClone(shareCity(slow))).route(maadi, westBank, 'day');
  expect(route).toEqual(slow.route(maadi, westBank, 'day'));
  expect(route.durationS).toBeGreaterThan(cairo.route(maadi, westBank, 'day').durationS);
});

it('refuses an impossible speed or walk limit', () => {
  expect(() => openCity('cairo', { speeds: { day: { trunk: 0 } } })).toThrow('day.trunk');
  expect(() => cairo.walk(maadi, [], Infinity)).toThrow(RangeError);
});

it('draws water, roads and places, and nothing off the map', () => {
  const { layers } = new VectorTile(new Pbf(cairo.tile(11, 1201, 844)));
  expect(Object.keys(layers)).toEqual(['water', 'roads', 'places']);
  expect(Object.keys(layers.roads.feature(0).properties)).toEqual(['class', 'name_ar', 'name_en']);
  expect(Object.keys(layers.places.feature(0).properties)).toEqual(['kind', 'name_ar', 'name_en']);
  expect([cairo.tile(11, 0, 0), cairo.tile(3, 4, 3), cairo.tile(11, -1, NaN)]).toEqual([
    null,
    null,
    null,
  ]);
});

it.each([
  [389, 'night'],
  [390, 'morningPeak'],
  [720, 'day'],
  [1020, 'eveningPeak'],
  [-30, 'night'],
  [1860, 'morningPeak'],
])('puts minute %d in the %s band', (minute, band) => {
  expect(timeBandAt(minute)).toBe(band);
});
