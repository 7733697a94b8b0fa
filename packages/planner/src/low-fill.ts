import { listPlacements } from './placements';
import { countFreeSeats, listRiders, priceLine } from './price-line';
import type { PlanLine, Problem } from './problem';

export const WANTED_FILL = 0.7;

/**
 * Why a line's riders are not on the other lines:
 * - `onlyLine`: there are none.
 * - `noSeatsElsewhere`: they have too few free seats.
 * - `rideTooLong`: they have the seats, but cannot fetch these riders within the limits.
 * - `couldMerge`: they could take everybody. Only edits and locks leave a plan so.
 */
export type LowFillReason = 'onlyLine' | 'noSeatsElsewhere' | 'rideTooLong' | 'couldMerge';

export interface LowFill {
  line: number;
  fill: number;
  reason: LowFillReason;
}

/** The lines that are under 70 % full, each with the reason that it exists. */
export function explainLowFill(problem: Problem, lines: PlanLine[]): LowFill[] {
  return lines.flatMap((line, index) => {
    const { fill } = priceLine(problem, line);
    if (fill >= WANTED_FILL) return [];
    return { line: index, fill, reason: reasonFor(problem, line, lines.toSpliced(index, 1)) };
  });
}

function reasonFor(problem: Problem, line: PlanLine, others: PlanLine[]): LowFillReason {
  if (others.length === 0) return 'onlyLine';
  const freeSeats = others.reduce((sum, other) => sum + countFreeSeats(problem, other), 0);
  if (freeSeats < listRiders(line).length) return 'noSeatsElsewhere';
  return spreadRiders(problem, listRiders(line), others) ? 'couldMerge' : 'rideTooLong';
}

/** The lines with all these riders added, on the vehicles that they have, if a way is found. */
function spreadRiders(
  problem: Problem,
  riders: number[],
  lines: PlanLine[],
): PlanLine[] | undefined {
  const noIdleVehicles = problem.vehicleTypes.map((type) => ({ ...type, count: 0 }));
  const fixedFleet = { ...problem, vehicleTypes: noIdleVehicles };
  const result = [...lines];
  for (const rider of riders) {
    const [best] = listPlacements(fixedFleet, result, rider);
    if (!best) return undefined;
    result[best.line] = best.result;
  }
  return result;
}
