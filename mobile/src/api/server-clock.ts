import type { QueryClient } from '@tanstack/react-query';
import { deviceStore } from '../storage/device-store';
import { ServiceDate, cairoDate } from '../../../packages/contracts/src';

const key = 'fleet/clockOffsetMs';

/** A reply that took longer says too little about when it was written. */
const slowestUsefulMs = 4000;

let offsetMs: number | undefined;

/** Phones' clocks are often minutes out, so marks and ages use the server's, as last seen. */
export function serverNowMs(): number {
  offsetMs ??= deviceStore.find<number>(key) ?? 0;
  return Date.now() + offsetMs;
}

export const serverToday = (): ServiceDate => cairoDate(new Date(serverNowMs()));

function learnServerTime(serverTime: string, askedAtMs: number): void {
  const roundTripMs = Date.now() - askedAtMs;
  if (roundTripMs > slowestUsefulMs) return;
  offsetMs = Math.round(Date.parse(serverTime) - (askedAtMs + roundTripMs / 2));
  deviceStore.save(key, offsetMs);
}

/** Sets the clock by every fetched answer that carries a `serverTime`. */
export function followServerClock(queries: QueryClient): void {
  const askedAtMs = new WeakMap<object, number>();
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'fetch') askedAtMs.set(query, Date.now());
    if (action.type === 'success' && !action.manual && action.data?.serverTime) {
      learnServerTime(action.data.serverTime, askedAtMs.get(query) ?? 0);
    }
  });
}
