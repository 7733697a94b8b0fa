import fc from 'fast-check';
import { anyProblem, roadProblem, times, van } from '../test/problems';
import {
  checkPlan,
  explainLowFill,
  listPlacements,
  orderStops,
  planByClustering,
  type PlanLine,
  priceLine,
} from '.';

/** A van on which rider n boards at stop n + 1. */
const vanVia = (...stops: number[]): PlanLine => ({
  vehicleType: 'van',
  visits: stops.map((stop) => ({ stop, riders: [stop - 1] })),
});
const ownStops = [[1], [2], [3], [4], [5]];

describe('priceLine', () => {
  it('prices a line and lists the limits that it breaks', () => {
    const problem = roadProblem([10, 20], [[1], [1]], {
      maxRideS: 600,
      vehicleTypes: [{ ...van, seats: 1 }],
    });
    expect(priceLine(problem, vanVia(2, 1))).toEqual({
      cost: 140,
      lengthM: 20_000,
      rideS: 1320,
      riders: 2,
      fill: 2,
      broken: [
        { limit: 'seats', riders: 2, seats: 1 },
        { limit: 'ride', rideS: 1320, maxRideS: 600 },
        { limit: 'walk', rider: 1, stop: 2 },
      ],
    });
  });
});

describe('orderStops', () => {
  it('runs from the far end to the site', () => {
    expect(orderStops(roadProblem([3, 9, 1, 7, 5], ownStops), vanVia(1, 2, 3, 4, 5))).toEqual(
      vanVia(2, 4, 5, 1, 3),
    );
  });

  it('takes a longer way to keep within the longest ride', () => {
    const problem = roadProblem([5, 6], ownStops.slice(0, 2), { maxRideS: 900 });
    problem.durationS[2 * 3 + 1] = 3000;
    expect(orderStops(problem, vanVia(2, 1))).toEqual(vanVia(1, 2));
  });
});

describe('listPlacements', () => {
  it('offers a served stop, then a detour, then a new line', () => {
    const problem = roadProblem([10, 8, 11], [[1], [2], [3, 1]]);
    expect(listPlacements(problem, [vanVia(2), vanVia(1)], 2)).toMatchObject([
      { line: 1, stop: 1, walkM: 200, addsStop: false, addedCost: 0 },
      { line: 0, stop: 1, addsStop: true, addedCost: 4 },
      { line: 2, stop: 1, addedCost: 120 },
    ]);
  });

  it('offers a larger vehicle for a full line', () => {
    const full = { vehicleType: 'van', visits: [{ stop: 1, riders: [0, 1, 2, 3] }] };
    const [best] = listPlacements(roadProblem([10], times(5, [1])), [full], 4);
    expect(best).toMatchObject({
      changesVehicle: true,
      addedCost: 60,
      result: { vehicleType: 'bus' },
    });
  });
});

describe('explainLowFill', () => {
  const problem = roadProblem([-10, 10, 9, 8, 7], ownStops);

  it.each([
    ['onlyLine', problem, [vanVia(1)]],
    ['noSeatsElsewhere', problem, [vanVia(1), vanVia(2, 3, 4, 5)]],
    ['rideTooLong', { ...problem, maxRideS: 900 }, [vanVia(1), vanVia(2, 3, 4)]],
    ['couldMerge', problem, [vanVia(1), vanVia(2, 3, 4)]],
  ])('says %s', (reason, limits, lines) => {
    expect(explainLowFill(limits, lines)).toEqual([{ line: 0, fill: 0.25, reason }]);
  });
});

describe('planByClustering', () => {
  it('groups neighbours, starting from the farthest', () => {
    const problem = roadProblem([20, -5, 19, -6], ownStops.slice(0, 4), {
      vehicleTypes: [{ ...van, seats: 2 }],
    });
    expect(planByClustering(problem).lines).toEqual([vanVia(1, 3), vanVia(4, 2)]);
  });

  it('keeps every limit', () => {
    fc.assert(
      fc.property(anyProblem({ stops: 8, riders: 25, metric: false }), (problem) => {
        expect(checkPlan(problem, planByClustering(problem)).faults).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
