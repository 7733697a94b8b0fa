import { riderIdsOf, sumOf } from '@fleet/contracts';
import type {
  ClusteringCost,
  NotPlaced,
  PlanInputs,
  PlannedLine,
  PlanResult,
  Sitting,
} from '@fleet/contracts';
import { distinct, groupBy } from '../../common/collections';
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
  /** The seats on running lines. */
  before: Sitting[];
  fewestChanges: boolean;
  seed: number;
}

export interface PlanOutcome extends PlanResult {
  clustering: ClusteringCost | null;
}

export function freshJob(inputs: PlanInputs, seed = 1): PlanJob {
  return { inputs, fixed: [], takenOff: [], start: [], before: [], fewestChanges: false, seed };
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
    lines: recognise([...job.fixed, ...numbered], job.before).sort((a, b) => a.number - b.number),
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

/** A line that was planned afresh, yet carries all the riders of a running one, continues it. */
function recognise(lines: PlannedLine[], before: Sitting[]): PlannedLine[] {
  const lineOf = new Map(lines.flatMap((line) => riderIdsOf(line).map((id) => [id, line])));
  const continued = new Set(lines.map(({ lineId }) => lineId));
  const found = new Map<PlannedLine, string | null>();
  const fullestFirst = [...groupBy(before, ({ lineId }) => lineId)].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  for (const [lineId, sittings] of fullestFirst) {
    const [line, ...others] = distinct(sittings.map(({ personId }) => lineOf.get(personId)));
    const isFree = line && !line.lineId && !line.approved && !found.has(line);
    if (isFree && others.length === 0 && !continued.has(lineId)) found.set(line, lineId);
  }
  return lines.map((line) => ({ ...line, lineId: found.get(line) ?? line.lineId }));
}

export const startOf = (line: PlannedLine): PlanJob['start'][number] => ({
  ...sketchOf(line),
  shiftId: line.shiftId,
});
