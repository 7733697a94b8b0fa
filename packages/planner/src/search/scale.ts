import type { LineCopy } from './line-copy';

/** The first plan's size and shares of its cost, by which every setting is scaled. */
export interface Scale {
  lines: number;
  visits: number;
  perLine: number;
  perVisit: number;
  perRider: number;
}

export function measureScale(plan: LineCopy[]): Scale {
  const sum = (of: (line: LineCopy) => number): number =>
    plan.reduce((total, line) => total + of(line), 0) || 1;
  const [cost, lines] = [sum((line) => line.cost), sum(() => 1)];
  const [visits, riders] = [sum((line) => line.stops.length), sum((line) => line.riders.length)];
  return { lines, visits, perLine: cost / lines, perVisit: cost / visits, perRider: cost / riders };
}
