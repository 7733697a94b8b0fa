import type { Endpoint, InputArgs, InputOf, Refusal, ResultOf } from '@fleet/contracts';
import {
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { queryKeyOf } from '../api/client';
import { useClient } from './use-client';

type QueryOptions<E extends Endpoint> = Omit<
  UseQueryOptions<ResultOf<E>, Refusal>,
  'queryKey' | 'queryFn'
>;

type QueryArgs<E extends Endpoint> =
  object extends InputOf<E>
    ? [input?: InputOf<E> | null, options?: QueryOptions<E>]
    : [input: InputOf<E> | null, options?: QueryOptions<E>];

/** Reads a route, cached. With `null` as the input it waits. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: QueryArgs<E>
): UseQueryResult<ResultOf<E>, Refusal> {
  const client = useClient();
  return useQuery<ResultOf<E>, Refusal>({
    ...options,
    enabled: input !== null && (options?.enabled ?? true),
    queryKey: queryKeyOf(endpoint, input ?? undefined),
    queryFn: () => client.call(endpoint, ...([input] as InputArgs<E>)),
  });
}

type ActionInput<E extends Endpoint> = object extends InputOf<E> ? InputOf<E> | void : InputOf<E>;

/** Calls a route that changes something, then refreshes what is on screen, or only `refreshes`. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  {
    refreshes,
    ...options
  }: UseMutationOptions<ResultOf<E>, Refusal, ActionInput<E>> & { refreshes?: string[] } = {},
): UseMutationResult<ResultOf<E>, Refusal, ActionInput<E>> {
  const client = useClient();
  return useMutation({
    ...options,
    // A refusal often means that the screen was out of date, so it refreshes too.
    mutationFn: (input) =>
      client.call(endpoint, ...([input] as InputArgs<E>)).finally(() => client.refetch(refreshes)),
  });
}
