import { listBits } from './bits';
import type { Line } from './line';
import { type Model, NONE } from './model';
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
export function changeFleet({ draft, random, ruin, model }: Search, costSlack: number): number[] {
  const centre = model.reach.nearestStop(random.below(model.reach.riderCount));
  ruin.findNear(centre, 2 + random.below(MOST_LINES_AROUND - 1));
  const around = Array.from({ length: ruin.near.size }, (_, rank) => ruin.nearLine(rank));
  if (around.length === 0) return [];
  const riders = around.flatMap((line) => listBits(line.riders));
  const freeSeats = around.reduce((sum, { seats, load }) => sum + seats - load, 0);

  for (let draw = 0; draw < MOST_DRAWS; draw++) {
    const pick = (): Line => random.pick(around);
    const retired = [
      ...new Set([around[0], ...Array.from({ length: random.below(MOST_RETIRED) }, pick)]),
    ];
    const hired = Array.from({ length: random.below(MOST_HIRED + 1) }, () =>
      random.below(model.typeCount),
    );
    if (!isPromising(model, retired, hired, freeSeats, costSlack)) continue;

    retired.sort((a, b) => b.load - a.load);
    hired.sort((a, b) => model.seats[b] - model.seats[a]);
    for (const line of retired.slice(hired.length)) draft.clearLine(line);
    hired.forEach((type, index) => {
      const line = retired[index] ?? draft.spareLine();
      if (draft.idle[type] >= 1) draft.setType(line, type);
      if (line.type !== NONE) ruin.trim(line);
    });
    break;
  }
  return riders;
}

function isPromising(
  model: Model,
  retired: Line[],
  hired: number[],
  freeSeats: number,
  costSlack: number,
): boolean {
  const lengthM = retired.reduce((sum, line) => sum + line.lengthM, 0) / retired.length;
  let addedSeats = 0;
  let addedCost = 0;
  for (const line of retired) {
    addedSeats -= line.seats;
    addedCost -= model.vehicleCost(line.type, lengthM);
  }
  for (const type of hired) {
    addedSeats += model.seats[type];
    addedCost += model.vehicleCost(type, lengthM);
  }
  const changes = addedSeats !== 0 || hired.length !== retired.length;
  return changes && addedSeats + freeSeats >= -TUNING.seatSlack && addedCost <= costSlack;
}
