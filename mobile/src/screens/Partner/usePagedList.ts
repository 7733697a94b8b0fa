import { queryKeyOf, useClient } from '@fleet/client';
import type { Endpoint, InputArgs, Page } from '@fleet/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { Fetched } from '../../components';

interface PagedList<Item> {
  query: Fetched<unknown>;
  items: Item[] | undefined;
  onEndReached: () => void;
}

/** The props of a `ListPage` that fetches the next page as its end comes into view. */
export function usePagedList<Item>(
  endpoint: Endpoint & { result?: [Page<Item>] },
  filter: object = {},
): PagedList<Item> {
  const client = useClient();
  const query = useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, filter), 'pages'],
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) =>
      client.call(
        endpoint,
        ...([{ query: { ...filter, offset } }] as unknown as InputArgs<typeof endpoint>),
      ) as Promise<Page<Item>>,
    getNextPageParam: ({ items, total }, _pages, offset) =>
      offset + items.length < total ? offset + items.length : null,
  });
  return {
    query,
    items: query.data?.pages.flatMap(({ items }) => items),
    onEndReached: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
  };
}
