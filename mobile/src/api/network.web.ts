import type { FleetClient } from '@fleet/client';

/** NetInfo's web half misses these two events wherever `navigator.connection` exists. */
export function watchNetwork({ live }: FleetClient): void {
  addEventListener('offline', () => live.drop());
  addEventListener('online', () => live.reconnect());
}
