import fc from 'fast-check';
import { bruteForce } from '../test/brute-force';
import { anyProblem, bus, roadProblem, times, van } from '../test/problems';
import {
  checkPlan,
  explainLowFill,
  makeSampleProblem,
  type Plan,
  planByClustering,
  type Problem,
  solve,
  type SolveOptions,
} from '.';

const quickly = (problem: Problem, options: Partial<SolveOptions> = {}) =>
  solve(problem, { seed: 1, budget: { iterations: 1500 }, ...options });

describe('solve', () => {
  it('chooses the shared stop and the vehicle that fits', async () => {
    const plan = await quickly(roadProblem([12, 10, 11], [[1, 2], [3, 2], ...times(3, [2])]));
    expect(plan).toEqual({
      cost: 180,
      lines: [{ vehicleType: 'bus', visits: [{ stop: 2, riders: [0, 1, 2, 3, 4] }] }],
      unplaced: [],
    });
  });

  it('prefers the shorter walk at equal cost, unless that stop carries a charge', async () => {
    const problem = roadProblem([10, -10], [[2, 1]]);
    expect((await quickly(problem)).lines[0].visits[0].stop).toBe(2);
    const steered = await quickly({ ...problem, stopCost: [0, 0, 5] });
    expect([steered.lines[0].visits[0].stop, steered.cost]).toEqual([1, 120]);
  });

  it('adds a stop on the way if it saves more walking than its halt takes', async () => {
    const problem = roadProblem([10, 9], [[1], [2, 1]]);
    expect((await quickly(problem)).lines[0].visits).toEqual([
      { stop: 1, riders: [0] },
      { stop: 2, riders: [1] },
    ]);
    const slow = await quickly({ ...problem, dwellS: 200 });
    expect(slow.lines[0].visits).toEqual([{ stop: 1, riders: [0, 1] }]);
  });

  it('swaps two riders of full lines who each live nearer to the other', async () => {
    const riders = [[1], [2], [1, 2], [2, 1]];
    const problem = roadProblem([10, -10], riders, { vehicleTypes: [{ ...van, seats: 2 }] });
    for (const seed of [1, 2, 3, 4]) {
      const visits = (await quickly(problem, { seed })).lines.flatMap((line) => line.visits);
      expect(visits.toSorted((a, b) => a.stop - b.stop)).toEqual([
        { stop: 1, riders: [0, 2] },
        { stop: 2, riders: [1, 3] },
      ]);
    }
  });

  it('hires no vehicle for riders who fit on another line, even if that is cheaper', async () => {
    const vehicleTypes = [{ ...van, fixedCost: 1 }];
    const plan = await quickly(roadProblem([10, -10], [[1], [2]], { vehicleTypes }));
    expect([plan.lines.length, plan.cost]).toEqual([1, 61]);
  });

  it('lists whoever it cannot place, with the reason', async () => {
    const vehicleTypes = [{ ...van, seats: 1, count: 1 }];
    const plan = await quickly(
      roadProblem([5, 9, 90], [[], [3], [1], [2]], { vehicleTypes, maxRideS: 3600 }),
    );
    expect(plan.unplaced).toEqual([
      { rider: 0, reason: 'noStopInReach' },
      { rider: 1, reason: 'rideTooLong' },
      { rider: 3, reason: 'noVehicleLeft' },
    ]);
  });

  it('never uses a leg that has no road', async () => {
    const problem = roadProblem([5, 6], [[1], [2]], { vehicleTypes: [bus] });
    for (const leg of [1 * 3 + 2, 2 * 3 + 1])
      problem.distanceM[leg] = problem.durationS[leg] = Infinity;
    expect((await quickly(problem)).cost).toBe(333);
  });

  it('gives valid plans, with the nearest stop for all and nobody left beside an idle vehicle', () =>
    fc.assert(
      fc.asyncProperty(
        anyProblem({ stops: 8, riders: 25, metric: false }),
        fc.nat(),
        fc.nat(600),
        async (problem, seed, iterations) => {
          const plan = await quickly(problem, { seed, budget: { iterations } });
          expect(checkPlan(problem, plan).faults).toEqual([]);

          for (const { visits } of plan.lines) {
            for (const { stop, riders } of visits) {
              for (const { options } of riders.map((rider) => problem.riders[rider])) {
                const onLine = options.filter((option) =>
                  visits.some((visit) => visit.stop === option.stop),
                );
                const walkM = options.find((option) => option.stop === stop)?.walkM;
                expect(walkM).toBe(Math.min(...onLine.map((option) => option.walkM)));
              }
            }
          }
          const anyIdle = problem.vehicleTypes.some(
            ({ name, count = Infinity }) =>
              plan.lines.filter((line) => line.vehicleType === name).length < count,
          );
          if (anyIdle && !problem.oneLinePerStop) {
            expect(plan.unplaced.filter(({ reason }) => reason === 'noVehicleLeft')).toEqual([]);
          }
        },
      ),
      { seed: 1, numRuns: 150 },
    ));

  it('matches brute force on tiny problems, but for what the fill rule costs', () =>
    fc.assert(
      fc.asyncProperty(anyProblem({ stops: 4, riders: 6, metric: true }), async (problem) => {
        let searched: Plan | undefined;
        const plan = await quickly(problem, {
          budget: { iterations: 3000 },
          onProgress: (best) => (searched = best),
        });
        const best = bruteForce(problem);
        expect(searched?.unplaced.length).toBe(best.unplaced);
        expect(searched?.cost).toBeCloseTo(best.cost, 4);
        if (plan.cost > best.cost + 1e-4)
          expect(plan.lines.length).toBeLessThan(searched!.lines.length);
      }),
      { seed: 1, numRuns: 100 },
    ));

  describe('on an invented city', () => {
    const city = makeSampleProblem(120, 1);

    it('repeats itself for a seed, and beats nearest-home clustering', async () => {
      const plan = await quickly(city);
      expect(await quickly(city)).toEqual(plan);
      expect(await quickly(city, { seed: 2 })).not.toEqual(plan);
      expect(plan.cost).toBeLessThan(planByClustering(city).cost);
      expect(explainLowFill(city, plan.lines).map(({ reason }) => reason)).not.toContain(
        'couldMerge',
      );
    });

    it('fills every seat when there are too few', async () => {
      const vehicleTypes = [{ ...van, seats: 14, count: 5 }];
      const short = { ...city, vehicleTypes, maxRideS: 3900 };
      const plan = await quickly(short, { budget: { iterations: 20_000 } });
      expect(plan.unplaced).toHaveLength(120 - 5 * 14);
    });

    it.each([1, 2])('stops on request with a valid plan, on %i threads', async (threads) => {
      const seen: Plan[] = [];
      const plan = await quickly(city, {
        threads,
        budget: { seconds: 3600 },
        onProgress: (best) => seen.push(best),
        shouldStop: () => seen.length >= 2,
      });
      expect(seen[1].cost).toBeLessThan(seen[0].cost);
      expect(checkPlan(city, plan).faults).toEqual([]);
    });

    it('is no worse on two threads than on one', async () => {
      expect((await quickly(city, { threads: 2 })).cost).toBeLessThanOrEqual(
        (await quickly(city)).cost,
      );
    });

    it.each([{ threads: 0 }, { threads: 1.5 }, { budget: { seconds: NaN } }])(
      'refuses %j',
      (options) => expect(quickly(city, options)).rejects.toThrow(RangeError),
    );
  });
});
