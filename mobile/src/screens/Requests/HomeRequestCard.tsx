import type { ReactElement } from 'react';

/** On Home: the request that is under way, if there is one. */
export function HomeRequestCard(): ReactElement | null {
  return null;
}
