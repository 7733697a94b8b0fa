import fc from 'fast-check';
import { anyProblem, roadProblem, van } from '../test/problems';
import { checkPlan, solve } from '.';

const options = { seed: 1, budget: { iterations: 1000 } };

describe('re-planning', () => {
  const problem = roadProblem([10, 11], [[1, 2], [1, 2], [1]]);
  const line = { vehicleType: 'van', visits: [{ stop: 2, riders: [0, 1] }] };

  it.each([
    [0, [{ stop: 1, riders: [0, 1, 2] }]],
    [
      5,
      [
        { stop: 2, riders: [0, 1] },
        { stop: 1, riders: [2] },
      ],
    ],
  ])('moves people only if it saves more than the price of %i each', async (moveCost, visits) => {
    const plan = await solve(problem, { ...options, start: { lines: [line], moveCost } });
    expect(plan.lines.map((planned) => planned.visits)).toEqual([visits]);
  });

  it('leaves a locked line alone, and counts its vehicle as taken', async () => {
    const start = { lines: [{ ...line, locked: true }], moveCost: 0 };
    const plan = await solve(
      { ...problem, vehicleTypes: [{ ...van, count: 1 }] },
      { ...options, start },
    );
    expect(plan.lines).toEqual([{ ...line, startLine: 0 }]);
    expect(plan.unplaced).toEqual([{ rider: 2, reason: 'noVehicleLeft' }]);
  });

  it('refuses a locked line that breaks a limit', () => {
    const start = { lines: [{ ...line, locked: true }], moveCost: 0 };
    return expect(solve({ ...problem, maxRideS: 700 }, { ...options, start })).rejects.toThrow(
      'line 0: the ride takes 720 s',
    );
  });

  it('gives a valid plan from lines that were made for another problem', () => {
    const problems = anyProblem({ stops: 6, riders: 20, metric: false });
    return fc.assert(
      fc.asyncProperty(problems, problems, fc.nat(50), async (before, after, moveCost) => {
        const { lines } = await solve(before, { seed: 1, budget: { iterations: 0 } });
        const plan = await solve(after, {
          seed: 1,
          budget: { iterations: 500 },
          start: { lines, moveCost },
        });
        expect(checkPlan(after, plan).faults).toEqual([]);
      }),
      { seed: 1, numRuns: 80 },
    );
  });
});
