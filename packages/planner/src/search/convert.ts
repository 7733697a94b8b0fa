import { totalCost } from '../price-line';
import type { Plan, PlanLine } from '../problem';
import { listUnplaced } from '../unplaced';
import type { Draft, LineCopy } from './draft';
import type { Model } from './model';

/** Lays the unlocked lines of the starting plan, leaving out whatever no longer fits the problem. */
export function layStartingLines(draft: Draft): void {
  const { model } = draft;
  const { problem } = model;
  model.start.lines.forEach(({ vehicleType, visits, locked }, line) => {
    if (locked) return;
    const named = problem.vehicleTypes.findIndex(({ name }) => name === vehicleType);
    const type = draft.idle[named] >= 1 ? named : draft.idle.findLastIndex((count) => count >= 1);
    if (type < 0) return;
    draft.setType(line, type);
    for (const { stop, riders } of visits) {
      if (model.oneLinePerStop && draft.callerCount[stop] > 0) continue;
      for (const rider of riders) {
        const belongs = model.formerLine[rider] === line && model.formerStop[rider] === stop;
        if (!belongs || !draft.waiting.has(rider) || draft.freeSeats(line) === 0) continue;
        if (!draft.callsAt(line, stop)) draft.addStop(line, draft.size[line], stop);
        draft.board(rider, line, stop);
      }
    }
    draft.measure(line);
  });
}

export function toPlan({ problem, start }: Model, copies: LineCopy[]): Plan {
  const locked = start.lines.flatMap(({ vehicleType, visits, locked: isLocked }, startLine) =>
    isLocked ? { vehicleType, visits, startLine } : [],
  );
  const planned = copies.map(({ line, type, stops, riders, boarding }): PlanLine => ({
    vehicleType: problem.vehicleTypes[type].name,
    visits: Array.from(stops, (stop) => ({
      stop,
      riders: [...riders.filter((_, seat) => boarding[seat] === stop).sort()],
    })),
    ...(line < start.lines.length && { startLine: line }),
  }));
  const place = ({ startLine = start.lines.length }: PlanLine): number => startLine;
  const lines = [...locked, ...planned].sort((a, b) => place(a) - place(b));
  return { cost: totalCost(problem, lines), lines, unplaced: listUnplaced(problem, lines) };
}
