import { fixEveryMs, toFix } from './fixes';
import type { Fix, Tracker } from './types';

/** A browser's own watch is silent while it stands still, so the position is asked for each time. */
export function createTracker(onFixes: (fixes: Fix[]) => Promise<void>): Tracker {
  let timer: ReturnType<typeof setInterval> | undefined;
  const read = (): void =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => void onFixes([toFix(coords, Date.now())]),
      null,
      { enableHighAccuracy: true, timeout: fixEveryMs },
    );
  return {
    askToShowNotice: async () => undefined,
    async start() {
      clearInterval(timer);
      timer = setInterval(read, fixEveryMs);
      read();
    },
    stop: async () => clearInterval(timer),
  };
}
