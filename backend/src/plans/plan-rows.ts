import { planFigures } from '@fleet/contracts';
import type { PlanInputs, PlanResult, PlanShift, PlanSummary } from '@fleet/contracts';
import { ApiError } from '../common/api-error';
import type { Plan, Prisma } from '../generated/prisma/client';
import { fromJson, toJson } from '../roster/json-column';

/** The columns that run to megabytes, which a summary does without. */
export const bulkyColumns = { inputs: true, start: true, before: true, result: true } as const;

export const inputsOf = (plan: Plan): PlanInputs => fromJson(plan.inputs);

export const resultOf = (plan: Plan): PlanResult =>
  fromJson<PlanResult | null>(plan.result) ?? { lines: [], unplaced: [] };

export function resultColumns(
  { lines, unplaced }: PlanResult,
  shifts: PlanShift[],
): Prisma.PlanUpdateManyMutationInput {
  const result = { lines, unplaced };
  return {
    result: toJson(result),
    figures: toJson(planFigures(result, shifts)),
    revision: { increment: 1 },
  };
}

export function toSummary(plan: Omit<Plan, keyof typeof bulkyColumns>): PlanSummary {
  const { id, siteId, number, state, revision, fewestChanges, estimated, stopping } = plan;
  return {
    ...{ id, siteId, number, state, revision, fewestChanges, estimated, stopping },
    createdAt: plan.createdAt.toISOString(),
    maxWalkM: plan.maxWalkM,
    maxRideMin: plan.maxRideMin,
    searchS: plan.searchS,
    curve: fromJson(plan.curve),
    figures: fromJson(plan.figures),
    clustering: fromJson(plan.clustering),
  };
}

/** Nobody edits or approves lines other than those on their screen. */
export function requireRevision(plan: Plan, revision: number): void {
  if (plan.revision !== revision) throw new ApiError('conflict');
}
