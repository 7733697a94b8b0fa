import { queryKeyOf, useClient } from '@fleet/client';
import type { Endpoint, EndpointSpec, Page } from '@fleet/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const LARGEST_PAGE = 200;

/** Every item of a paged route, for a list to choose from. */
export function useAllPages<Item>(
  route: Endpoint<EndpointSpec, Page<Item>>,
): UseQueryResult<Item[]> {
  const client = useClient();
  return useQuery({
    queryKey: queryKeyOf(route, { all: true }),
    async queryFn() {
      const all: Item[] = [];
      for (;;) {
        const query = { offset: all.length, limit: LARGEST_PAGE };
        const { items } = await client.call(route, { query } as never);
        all.push(...items);
        if (items.length < LARGEST_PAGE) return all;
      }
    },
  });
}
