import { brokenLimits, riderIdsOf } from '@fleet/contracts';
import type { PlanInputs, PlannedLine, PlanResult } from '@fleet/contracts';
import { ApiError } from '../common/api-error';
import { byId } from '../common/collections';
import { findDrift } from './drift';
import type { RunningLine } from './running-lines';

export interface SiteNow {
  inputs: PlanInputs;
  /** As they will be on the start date. */
  running: RunningLine[];
}

/** Refuses lines that break a limit, were planned from old facts, or would cost someone a seat. */
export function requireApprovable(
  chosen: PlannedLine[],
  { lines, unplaced, ...planned }: PlanInputs & PlanResult,
  now: SiteNow,
): void {
  const { staleIds } = findDrift(planned, now.inputs);
  const [people, running, leftOut] = [byId(now.inputs.people), byId(now.running), byId(unplaced)];
  const lineOf = new Map(lines.flatMap((line) => riderIdsOf(line).map((id) => [id, line])));
  for (const line of chosen) {
    const named = { line: line.number };
    if (brokenLimits(line, lines, planned.settings).length > 0)
      throw new ApiError('planBreaksLimits', named);
    if (riderIdsOf(line).some((id) => staleIds.has(id))) throw new ApiError('planOutOfDate', named);
    if (!line.lineId) continue;
    const continued = running.get(line.lineId);
    if (!continued) throw new ApiError('planOutOfDate', named);
    for (const { staffId } of continued.seated) {
      const [person, next] = [people.get(staffId), lineOf.get(staffId)];
      if (!person || leftOut.has(staffId)) continue;
      if (!next || next.approved) throw new ApiError('planOutOfDate', named);
      if (!chosen.includes(next))
        throw new ApiError('planWouldStrand', { name: person.name, line: next.number });
    }
  }
}
