import { checkPlan, type Plan, type PlanLine, type Problem } from '../src';

/** Fewest unplaced, then cheapest, out of every plan there is. */
export function bruteForce(problem: Problem): { unplaced: number; cost: number } {
  let best = { unplaced: Infinity, cost: Infinity };

  const extend = (rider: number, lines: PlanLine[], unplaced: Plan['unplaced']): void => {
    const soFar = { ...problem, riders: problem.riders.slice(0, rider) };
    const { faults, cost } = checkPlan(soFar, { lines, unplaced });
    const beaten =
      unplaced.length > best.unplaced || (unplaced.length === best.unplaced && cost >= best.cost);
    if (faults.length > 0 || beaten) return;
    if (rider === problem.riders.length) {
      best = { unplaced: unplaced.length, cost };
      return;
    }
    const newLines = problem.vehicleTypes.map(({ name }) => ({ vehicleType: name, visits: [] }));
    for (const { stop } of problem.riders[rider].options) {
      for (const line of [...lines, ...newLines]) {
        for (const boarded of waysToBoard(line, stop, rider)) {
          extend(rider + 1, [...lines.filter((other) => other !== line), boarded], unplaced);
        }
      }
    }
    extend(rider + 1, lines, [...unplaced, { rider, reason: 'noVehicleLeft' }]);
  };
  extend(0, [], []);
  return best;
}

function waysToBoard({ vehicleType, visits }: PlanLine, stop: number, rider: number): PlanLine[] {
  const visit = visits.find((other) => other.stop === stop);
  const orders = visit
    ? [
        visits.map((other) =>
          other === visit ? { stop, riders: [...visit.riders, rider] } : other,
        ),
      ]
    : [...visits.keys(), visits.length].map((at) =>
        visits.toSpliced(at, 0, { stop, riders: [rider] }),
      );
  return orders.map((order) => ({ vehicleType, visits: order }));
}
