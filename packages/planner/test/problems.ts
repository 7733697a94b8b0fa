import fc from 'fast-check';
import type { Problem, VehicleType } from '../src';

export const van: VehicleType = { name: 'van', seats: 4, fixedCost: 100, costPerKm: 2 };
export const bus: VehicleType = { name: 'bus', seats: 10, fixedCost: 150, costPerKm: 3 };

/** Stops along one road, by km from the site, driven at a km a minute. Riders list their stops, nearest first. */
export function roadProblem(
  stopsKm: number[],
  riders: number[][],
  rest: Partial<Problem> = {},
): Problem {
  const places = [0, ...stopsKm];
  const legsKm = places.flatMap((from) => places.map((to) => Math.abs(from - to)));
  return {
    stopCount: places.length,
    distanceM: Float64Array.from(legsKm, (km) => km * 1000),
    durationS: Float64Array.from(legsKm, (km) => km * 60),
    riders: riders.map((stops) => ({
      options: stops.map((stop, rank) => ({ stop, walkM: 100 * (rank + 1) })),
    })),
    vehicleTypes: [van, bus],
    dwellS: 60,
    ...rest,
  };
}

export function times<Item>(count: number, item: Item): Item[] {
  return Array.from({ length: count }, () => item);
}

/** Any mix of limits. With `metric`, no detour is ever shorter than the direct leg. */
export function anyProblem(size: {
  stops: number;
  riders: number;
  metric: boolean;
}): fc.Arbitrary<Problem> {
  return fc.integer({ min: 2, max: size.stops + 1 }).chain((stopCount) => {
    const matrix = (max: number) =>
      fc
        .array(fc.integer({ min: 1, max }), {
          minLength: stopCount ** 2,
          maxLength: stopCount ** 2,
        })
        .map((cells) => toMatrix(cells, stopCount, size.metric));
    const option = fc.record({
      stop: fc.integer({ min: 1, max: stopCount - 1 }),
      walkM: fc.nat(800),
    });
    const type = fc.record({
      seats: fc.integer({ min: 1, max: 6 }),
      fixedCost: fc.nat(300),
      costPerKm: fc.nat(10),
      count: fc.option(fc.nat(4), { nil: undefined, freq: 2 }),
    });
    const options = fc.uniqueArray(option, { maxLength: 3, selector: ({ stop }) => stop });
    return fc.record({
      stopCount: fc.constant(stopCount),
      distanceM: matrix(30_000),
      durationS: matrix(1800),
      riders: fc.array(fc.record({ options }), { maxLength: size.riders, size: 'max' }),
      vehicleTypes: fc
        .array(type, { minLength: 1, maxLength: 3 })
        .map((types) => types.map((rest, index) => ({ name: `type ${index}`, ...rest }))),
      dwellS: fc.nat(90),
      maxRideS: fc.option(fc.integer({ min: 300, max: 3000 }), { nil: undefined }),
      closedRoutes: fc.boolean(),
      oneLinePerStop: fc.boolean(),
    });
  });
}

function toMatrix(cells: number[], size: number, metric: boolean): Float64Array {
  const matrix = Float64Array.from(cells, (cell, at) => (at % (size + 1) === 0 ? 0 : cell));
  for (let via = 0; metric && via < size; via++) {
    matrix.forEach((direct, at) => {
      const [from, to] = [Math.floor(at / size), at % size];
      matrix[at] = Math.min(direct, matrix[from * size + via] + matrix[via * size + to]);
    });
  }
  return matrix;
}
