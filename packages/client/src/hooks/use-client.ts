import type { Language, Me } from '@fleet/contracts';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import type { FleetClient } from '../api/client';
import type { ConnectionStatus } from '../api/live-link';
import type { SessionState } from '../api/session';

export const ClientContext = createContext<FleetClient | null>(null);

export function useClient(): FleetClient {
  const client = use(ClientContext);
  if (!client) throw new Error('This needs a FleetProvider above it.');
  return client;
}

export const useSession = (): SessionState => useStore(useClient().session.state);

/** For screens behind the sign-in. While one is being closed it keeps the user that it opened with. */
export function useMe(): Me {
  const { user } = useSession();
  const [first] = useState(user);
  const me = user ?? first;
  if (!me) throw new Error('Nobody is signed in.');
  return me;
}

export const useConnection = (): ConnectionStatus => useStore(useClient().live.status);

export const useLanguage = (): Language => useStore(useClient().language);
