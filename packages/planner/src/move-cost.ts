import { listRiders } from './price-line';
import type { Plan } from './problem';

const SHARE_OF_A_SEAT = 0.75;

/** A `moveCost` for re-planning with few changes: a share of what one rider costs in the present plan. */
export function suggestMoveCost({ cost, lines }: Pick<Plan, 'cost' | 'lines'>): number {
  return (SHARE_OF_A_SEAT * cost) / Math.max(1, lines.flatMap(listRiders).length);
}
