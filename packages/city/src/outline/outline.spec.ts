import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Coordinates } from '../map-data';
import { outlines } from '.';
import { crossing } from './junctions';
import type { Point } from './tables';

const pointsOf = (line: Coordinates) =>
  Array.from({ length: line.length / 2 }, (_, i): Point => [line[2 * i], line[2 * i + 1]]);
const segmentsOf = (points: Point[]) => points.slice(1).map((to, i) => [points[i], to]);

describe.each([
  ['cairo', 300],
  ['alexandria', 100],
] as const)('the outline of %s', (city, leastPlaces) => {
  const { places, roads, water } = outlines[city];
  const rings = water.map(pointsOf);
  const isWet = (point: Point) =>
    rings.some((ring) => booleanPointInPolygon(point, { type: 'Polygon', coordinates: [ring] }));

  it(`names at least ${leastPlaces} places, in both languages`, () => {
    expect(new Set(places.map(({ name }) => name.en)).size).toBeGreaterThanOrEqual(leastPlaces);
    for (const { name } of [...places, ...roads]) {
      expect(name.ar).toMatch(/^[\p{Script=Arabic}\d ]+$/u);
      expect(name.en).toMatch(/^[\w ,'-]+$/);
    }
  });

  it('has no place in the water', () => {
    expect(places.filter(({ lat, lng }) => isWet([lng, lat])).map((p) => p.name.en)).toEqual([]);
  });

  it('crosses water on its bridges and nowhere else', () => {
    const banks = rings.flatMap(segmentsOf);
    const crosses = (line: Coordinates) =>
      segmentsOf(pointsOf(line)).some(
        ([a, b]) => isWet(a) || banks.some(([c, d]) => crossing(a, b, c, d)),
      );
    const wrong = roads.filter((road) => crosses(road.line) !== Boolean(road.bridge));
    expect(wrong.map((road) => road.name.en)).toEqual([]);
  });

  it('has one connected net of roads', () => {
    const reached = new Set([String(pointsOf(roads[0].line)[0])]);
    let left = roads.map((road) => ({ road, keys: pointsOf(road.line).map(String) }));
    for (let before = Infinity; left.length < before;) {
      before = left.length;
      left = left.filter(({ keys }) => {
        if (!keys.some((key) => reached.has(key))) return true;
        keys.forEach((key) => reached.add(key));
        return false;
      });
    }
    expect(left.map(({ road }) => road.name.en)).toEqual([]);
  });
});
