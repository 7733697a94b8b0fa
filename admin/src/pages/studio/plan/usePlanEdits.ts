import { queryKeyOf, useAction, useClient } from '@fleet/client';
import { plansApi, type PlanDetail, type PlanEditDto, type PlannedLine } from '@fleet/contracts';
import { useShowError } from '../../../kit';

export interface PlanEdits {
  apply(edit: PlanEditDto, onDone?: () => void): void;
  undo(): void;
  replan(): void;
  allows(line: PlannedLine): boolean;
  isPending: boolean;
}

export function usePlanEdits({ id, revision, state }: PlanDetail): PlanEdits {
  const client = useClient();
  const showError = useShowError();
  const params = { id };
  const options = {
    // The answer is the whole plan, so there is nothing to fetch again unless it was refused.
    refreshes: ['/plans/sites'],
    onSuccess: (plan: PlanDetail) =>
      client.queries.setQueryData(queryKeyOf(plansApi.get, { params }), plan),
    onError: (error: unknown) => {
      showError(error);
      client.refetch(['/plans']);
    },
  };
  const edit = useAction(plansApi.edit, options);
  const undo = useAction(plansApi.undo, options);
  const replan = useAction(plansApi.replan, { onError: showError });
  return {
    apply: (change, onSuccess) =>
      edit.mutate({ params, body: { revision, edit: change } }, { onSuccess }),
    undo: () => undo.mutate({ params, body: { revision } }),
    replan: () => replan.mutate({ params, body: { revision } }),
    allows: ({ locked, approved }) => state === 'ready' && !locked && !approved,
    isPending: edit.isPending || undo.isPending || replan.isPending,
  };
}
