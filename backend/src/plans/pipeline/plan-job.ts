import { riderIdsOf, sumOf } from '@fleet/contracts';
import type {
  ClusteringCost,
  NotPlaced,
  PlanInputs,
  PlannedLine,
  PlanResult,
} from '@fleet/contracts';
import type { ShiftOutcome } from './plan-shift';
import { hasPin, shiftTaskOf, sketchOf, type LineSketch, type ShiftTask } from './shift-task';

/** A whole site's planning run. */
export interface PlanJob {
  inputs: PlanInputs;
  /** Lines that stay as they are, with their riders and vehicles. */
  fixed: PlannedLine[];
  /** People whom the admin took off, and who stay off. */
  takenOff: NotPlaced[];
  start: (LineSketch & { shiftId: string })[];
  fewestChanges: boolean;
  seed: number;
}

export interface PlanOutcome extends PlanResult {
  clustering: ClusteringCost | null;
}

export function freshJob(inputs: PlanInputs, seed = 1): PlanJob {
  return { inputs, fixed: [], takenOff: [], start: [], fewestChanges: false, seed };
}

export function splitByShift(job: PlanJob): ShiftTask[] {
  const settled = new Set([...job.fixed.flatMap(riderIdsOf), ...job.takenOff.map(({ id }) => id)]);
  return job.inputs.shifts.flatMap(({ id }) => {
    const task = shiftTaskOf(job.inputs, id);
    const people = task.people.filter((person) => !settled.has(person.id));
    const vehicleTypes = task.settings.vehicleTypes.map((type) => {
      const used = job.fixed.filter(
        (line) => line.shiftId === id && line.vehicleType === type.name,
      );
      return { ...type, onHand: type.onHand && Math.max(0, type.onHand - used.length) };
    });
    const start = job.start.filter(({ shiftId }) => shiftId === id);
    const { fewestChanges, seed } = job;
    const settings = { ...task.settings, vehicleTypes };
    return people.length === 0 ? [] : { ...task, people, settings, start, fewestChanges, seed };
  });
}

/** Joins the shifts' plans, and gives each new line the lowest free number, fullest first. */
export function joinShifts(job: PlanJob, outcomes: ShiftOutcome[]): PlanOutcome {
  const planned = outcomes.flatMap(({ lines }) =>
    lines.toSorted((a, b) => b.riderCount - a.riderCount),
  );
  const taken = new Set([0, ...[...job.fixed, ...planned].map(({ number }) => number)]);
  let next = 0;
  const numbered = planned.map((line) => {
    while (taken.has(next)) next += 1;
    return line.number ? line : { ...line, number: next++ };
  });
  const noPin = job.inputs.people.filter((person) => !hasPin(person));
  const baselines = outcomes.flatMap(({ clustering }) => clustering ?? []);
  const coversAll = baselines.length === outcomes.length && job.fixed.length === 0;
  return {
    lines: [...job.fixed, ...numbered].sort((a, b) => a.number - b.number),
    unplaced: [
      ...noPin.map(({ id }) => ({ id, reason: 'noPin' as const })),
      ...job.takenOff,
      ...outcomes.flatMap(({ unplaced }) => unplaced),
    ],
    clustering: coversAll
      ? {
          dayPiastres: sumOf(baselines, ({ dayPiastres }) => dayPiastres),
          lineCount: sumOf(baselines, ({ lineCount }) => lineCount),
          placed: sumOf(baselines, ({ placed }) => placed),
        }
      : null,
  };
}

export const startOf = (line: PlannedLine): PlanJob['start'][number] => ({
  ...sketchOf(line),
  shiftId: line.shiftId,
});
