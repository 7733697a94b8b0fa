import { roadProblem, van } from '../test/problems';
import { checkPlan, type PlanLine, type Problem } from '.';

const problem = roadProblem([10, 20], [[1], [2], [2]]);
const line = (...visits: [number, number[]][]): PlanLine => ({
  vehicleType: 'van',
  visits: visits.map(([stop, riders]) => ({ stop, riders })),
});
const everybody = line([2, [1, 2]], [1, [0]]);
const split = [line([2, [1]], [1, [0]]), line([2, [2]])];

describe('checkPlan', () => {
  it('prices open and closed routes', () => {
    expect(checkPlan(problem, { lines: [everybody] })).toEqual({ faults: [], cost: 140 });
    expect(checkPlan({ ...problem, closedRoutes: true }, { lines: [everybody] }).cost).toBe(180);
  });

  it.each<[string, Partial<Problem>, PlanLine[]]>([
    ['line 0: 3 riders in 2 seats', { vehicleTypes: [{ ...van, seats: 2 }] }, [everybody]],
    ['line 0: the ride takes 1320 s', { maxRideS: 1319 }, [everybody]],
    ['line 0: rider 0 cannot walk to stop 2', {}, [line([2, [0, 1, 2]])]],
    ['line 0: unknown vehicle type tram', {}, [{ ...everybody, vehicleType: 'tram' }]],
    ['line 1: nobody boards at stop 1', {}, [everybody, line([1, []])]],
    ['line 1: it has no stops', {}, [everybody, line()]],
    ['rider 0 appears 2 times', {}, [everybody, line([1, [0]])]],
    ['rider 0 is neither placed nor listed as unplaced', {}, [line([2, [1, 2]])]],
    ['2 lines use a van, with 1 on hand', { vehicleTypes: [{ ...van, count: 1 }] }, split],
    ['stop 2 is served twice', { oneLinePerStop: true }, split],
  ])('finds "%s"', (fault, limits, lines) => {
    expect(checkPlan({ ...problem, ...limits }, { lines }).faults).toEqual([fault]);
  });

  it('finds a wrong cost', () => {
    expect(checkPlan(problem, { lines: [everybody], cost: 139 }).faults).toHaveLength(1);
  });
});
