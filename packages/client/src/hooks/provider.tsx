import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { FleetClient } from '../api/client';
import { ClientContext } from './use-client';

export function FleetProvider({
  client,
  children,
}: {
  client: FleetClient;
  children: ReactNode;
}): ReactElement {
  useEffect(() => void client.session.restore(), [client]);
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queries}>{children}</QueryClientProvider>
    </ClientContext>
  );
}
