import { NONE } from './model';
import type { Search } from './search';
import { TUNING } from './tuning';

const MOST_LINES_AROUND = 4;
const MOST_RETIRED = 3;
const MOST_HIRED = 2;
const MOST_DRAWS = 30;

/**
 * Swaps a few neighbouring lines' vehicles for others that could seat the same riders for about as
 * much or less: two vans for a minibus, say, or a sedan for nothing. Those who no longer fit are left
 * waiting. Returns the riders of the neighbourhood.
 */
export function changeFleet(search: Search, costSlack: number): Int32Array {
  const { draft, random, ruin, model } = search;
  const { reach } = model;
  const centre = reach.nearestStop(reach.riders[random.below(reach.riders.length)]);
  ruin.findNear(centre, 2 + random.below(MOST_LINES_AROUND - 1));
  const around = [...ruin.near.items.subarray(0, ruin.near.size)];
  if (around.length === 0) return reach.riders;
  const riders = new Int32Array(around.flatMap((line) => [...draft.copyLine(line).riders]));
  const freeSeats = around.reduce((sum, line) => sum + draft.freeSeats(line), 0);

  for (let draw = 0; draw < MOST_DRAWS; draw++) {
    const pick = (): number => around[random.below(around.length)];
    const retired = [
      ...new Set([around[0], ...Array.from({ length: random.below(MOST_RETIRED) }, pick)]),
    ];
    const hired = Array.from({ length: random.below(MOST_HIRED + 1) }, () =>
      random.below(model.typeCount),
    );
    if (!isPromising(search, retired, hired, freeSeats, costSlack)) continue;

    retired.sort((a, b) => draft.load[b] - draft.load[a]);
    hired.sort((a, b) => model.seats[b] - model.seats[a]);
    for (const line of retired.slice(hired.length)) draft.clearLine(line);
    hired.forEach((type, index) => {
      const line = retired[index] ?? draft.spareLine();
      if (draft.idle[type] >= 1) draft.setType(line, type);
      if (draft.type[line] !== NONE) ruin.trim(line);
    });
    break;
  }
  return riders;
}

function isPromising(
  { draft, model }: Search,
  retired: number[],
  hired: number[],
  freeSeats: number,
  costSlack: number,
): boolean {
  const lengthM = retired.reduce((sum, line) => sum + draft.lengthM[line], 0) / retired.length;
  let addedSeats = 0;
  let addedCost = 0;
  for (const line of retired) {
    addedSeats -= model.seats[draft.type[line]];
    addedCost -= model.vehicleCost(draft.type[line], lengthM);
  }
  for (const type of hired) {
    addedSeats += model.seats[type];
    addedCost += model.vehicleCost(type, lengthM);
  }
  const changes = addedSeats !== 0 || hired.length !== retired.length;
  return changes && addedSeats + freeSeats >= -TUNING.seatSlack && addedCost <= costSlack;
}
