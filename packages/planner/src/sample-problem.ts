import type { Problem, Rider, VehicleType } from './problem';
import { Random } from './search/random';

/** Example prices, in EGP a day. */
const VEHICLE_TYPES: VehicleType[] = [
  { name: 'sedan', seats: 4, fixedCost: 200, costPerKm: 3 },
  { name: 'van', seats: 14, fixedCost: 350, costPerKm: 5 },
  { name: 'minibus', seats: 28, fixedCost: 550, costPerKm: 8 },
  { name: 'bus', seats: 50, fixedCost: 850, costPerKm: 12 },
];
const CITY_WIDTH_M = 40_000;
const STOPS_PER_RIDER = 0.6;
const LONGEST_WALK_M = 800;
const MOST_OPTIONS = 8;
const DETOUR = 1.3;
const SPEED_M_PER_S = 9;
const PULL_OUT_S = 45;

interface Spot {
  x: number;
  y: number;
}

/** An invented city for tests and benchmarks: homes in districts, and legs that differ by direction. */
export function makeSampleProblem(riderCount: number, seed: number): Problem {
  const random = new Random(seed);
  const near = ({ x, y }: Spot, widthM: number): Spot => ({
    x: x + (random.next() - random.next()) * (widthM / 2),
    y: y + (random.next() - random.next()) * (widthM / 2),
  });
  const pick = <Item>(items: Item[]): Item => items[random.below(items.length)];
  const many = <Item>(length: number, make: () => Item): Item[] => Array.from({ length }, make);
  const apartM = (a: Spot, b: Spot): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

  const districts = many(4 + Math.sqrt(riderCount), () => near({ x: 0, y: 0 }, CITY_WIDTH_M));
  const kerbs = many(Math.ceil(riderCount * STOPS_PER_RIDER), () => near(pick(districts), 6000));
  const stops = [{ x: CITY_WIDTH_M / 3, y: 0 }, ...kerbs];
  const riders = many(riderCount, (): Rider => {
    const home = near(pick(kerbs), LONGEST_WALK_M);
    const options = kerbs
      .map((kerb, index) => ({ stop: index + 1, walkM: Math.round(apartM(home, kerb) * DETOUR) }))
      .filter(({ walkM }) => walkM <= LONGEST_WALK_M);
    return { options: options.sort((a, b) => a.walkM - b.walkM).slice(0, MOST_OPTIONS) };
  });

  const stopCount = stops.length;
  const turnaroundM = stops.map(() => random.below(600));
  const distanceM = new Float32Array(stopCount ** 2);
  const durationS = new Float32Array(stopCount ** 2);
  stops.forEach((from, row) => {
    stops.forEach((to, column) => {
      if (row === column) return;
      const lengthM = apartM(from, to) * DETOUR + (to.x < from.x ? turnaroundM[row] : 0);
      distanceM[row * stopCount + column] = Math.round(lengthM);
      durationS[row * stopCount + column] = Math.round(PULL_OUT_S + lengthM / SPEED_M_PER_S);
    });
  });
  return {
    stopCount,
    distanceM,
    durationS,
    riders,
    vehicleTypes: VEHICLE_TYPES,
    dwellS: 60,
    maxRideS: 5400,
  };
}
