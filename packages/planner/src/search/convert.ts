import { totalCost } from '../price-line';
import type { Plan, PlanLine } from '../problem';
import { listUnplaced } from '../unplaced';
import type { LineCopy } from './line-copy';
import type { Model } from './model';

/** The unlocked lines of the starting plan, without whatever no longer fits the problem. */
export function listStartingLines(model: Model): LineCopy[] {
  return model.start.lines.flatMap(({ vehicleType, locked }, id) => {
    if (locked) return [];
    const riders = model.formerRiders[id].slice(0, model.maxStops);
    const stops = [...new Set(riders.map((rider) => model.formerStop[rider]))];
    const type = model.problem.vehicleTypes.findIndex(({ name }) => name === vehicleType);
    return { id, type, stops, riders, cost: 0 };
  });
}

export function toPlan(model: Model, copies: LineCopy[]): Plan {
  const { problem, start } = model;
  const locked = start.lines.flatMap(({ vehicleType, visits, locked: isLocked }, startLine) =>
    isLocked ? { vehicleType, visits, startLine } : [],
  );
  const place = ({ startLine = start.lines.length }: PlanLine): number => startLine;
  const lines = [...locked, ...copies.map((copy) => toPlanLine(model, copy))];
  lines.sort((a, b) => place(a) - place(b));
  return { cost: totalCost(problem, lines), lines, unplaced: listUnplaced(problem, lines) };
}

/** Each rider walks to the line's nearest stop or, where moves have a price, to the one they had. */
function toPlanLine(model: Model, { id, type, stops, riders }: LineCopy): PlanLine {
  const { problem, start, roads, reach, formerLine, formerStop } = model;
  const boarding = new Map(stops.map((stop): [number, number[]] => [stop, []]));
  for (const rider of riders) {
    const keepsStop = model.moveCost > 0 && formerLine[rider] === id;
    let party = keepsStop ? boarding.get(formerStop[rider]) : undefined;
    for (let option = reach.optionStart[rider]; !party; option++) {
      party = boarding.get(reach.optionStop[option]);
    }
    party.push(reach.original[rider]);
  }
  return {
    vehicleType: problem.vehicleTypes[type].name,
    visits: Array.from(boarding, ([stop, party]) => ({
      stop: roads.original[stop],
      riders: party.sort((a, b) => a - b),
    })),
    ...(id < start.lines.length && { startLine: id }),
  };
}
