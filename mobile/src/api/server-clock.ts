import { deviceStore } from '../storage/device-store';

const key = 'fleet/clockOffsetMs';

/** A reply that took longer says too little about when it was written. */
const slowestUsefulMs = 4000;

let offsetMs: number | undefined;

/** Phones' clocks are often minutes out, so marks and ages use the server's, as last seen. */
export function serverNowMs(): number {
  offsetMs ??= deviceStore.find<number>(key) ?? 0;
  return Date.now() + offsetMs;
}

/** Call it as a reply arrives, with the phone's time when it was asked for. */
export function learnServerTime(serverTime: string, askedAtMs: number): void {
  const roundTripMs = Date.now() - askedAtMs;
  if (roundTripMs > slowestUsefulMs) return;
  offsetMs = Math.round(Date.parse(serverTime) - (askedAtMs + roundTripMs / 2));
  deviceStore.save(key, offsetMs);
}
