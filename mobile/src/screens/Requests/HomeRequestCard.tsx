import { useEndpoint } from '@fleet/client';
import { requestsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { RequestRow } from './RequestRow';

/** On Home: the next request that is under way, if there is one. */
export function HomeRequestCard(): ReactElement | null {
  const next = useEndpoint(requestsApi.mine, { query: { open: true, limit: 1 } }).data?.items[0];
  return next ? <RequestRow request={next} /> : null;
}
