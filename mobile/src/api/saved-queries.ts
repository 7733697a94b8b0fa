import type { FleetClient } from '@fleet/client';
import type { QueryKey } from '@tanstack/react-query';
import { deviceStore } from '../storage/device-store';
import { savedRoutes } from './saved-routes';

interface SavedQuery {
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Long enough to outlast a weekend with a holiday. */
const keptMs = 5 * 24 * 3600_000;

const folderOf = (userId: string): string => `fleet/saved/${userId}/`;
const entryOf = (userId: string, key: QueryKey): string => folderOf(userId) + JSON.stringify(key);

/** Copies the answers of `savedRoutes` to the device, and back at the next start. */
export function keepSavedQueries({ queries, session }: FleetClient): void {
  const paths = new Set<unknown>(savedRoutes.map((route) => route.path));
  for (const path of paths) queries.setQueryDefaults([path], { gcTime: Infinity });

  function restore(userId: string): void {
    for (const { key, data, updatedAt } of deviceStore.list<SavedQuery>(folderOf(userId))) {
      if (Date.now() - updatedAt > keptMs) deviceStore.remove(entryOf(userId, key));
      else queries.setQueryData(key, data, { updatedAt });
    }
  }

  session.state.subscribe(({ user }, { user: before }) => {
    if (user?.id === before?.id) return;
    if (before) deviceStore.removeAll(folderOf(before.id));
    if (user) restore(user.id);
  });

  queries.getQueryCache().subscribe((event) => {
    const { user } = session.state.getState();
    const { queryKey: key, state } = event.query;
    if (!user || event.type !== 'updated' || !paths.has(key[0])) return;
    const { action } = event;
    // What `restore` puts back carries its old time, and is on the device already.
    if (action.type === 'success' && !action.dataUpdatedAt) {
      deviceStore.save(entryOf(user.id, key), {
        key,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      });
    }
    // What the server no longer lets this person see does not stay on the phone.
    if (action.type === 'error' && [403, 404].includes(action.error.status)) {
      deviceStore.remove(entryOf(user.id, key));
      event.query.setState({ data: undefined });
    }
  });
}
