import { type PlanDetail, type PlanSummary, type Refusal, plansApi } from '@fleet/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEndpoint } from './use-endpoint';

export const isSearching = (plan?: PlanSummary): boolean =>
  plan?.state === 'queued' || plan?.state === 'running';

/** Polls a plan's small summary while it is searched, and fetches its lines when they change. */
export function usePlan(id: string | null): {
  detail: UseQueryResult<PlanDetail, Refusal>;
  progress: PlanSummary | undefined;
} {
  const input = id ? { params: { id } } : null;
  const detail = useEndpoint(plansApi.get, input);
  const isLive = isSearching(detail.data);
  const { data: polled } = useEndpoint(plansApi.progress, input, {
    enabled: isLive,
    refetchInterval: 400,
  });
  const { data, isFetching, isError, refetch } = detail;
  const isCurrent = isLive && polled && data && polled.revision >= data.revision;
  const isBehind = isCurrent && (polled.revision > data.revision || !isSearching(polled));
  useEffect(() => {
    if (isBehind && !isFetching && !isError) void refetch();
  }, [isBehind, isFetching, isError, refetch]);
  return { detail, progress: isCurrent ? polled : data };
}
