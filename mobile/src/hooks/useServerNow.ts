import { type ServiceDate, cairoDate } from '@fleet/contracts';
import { useEffect, useState } from 'react';
import { serverNowMs } from '../api/server-clock';

/** The server's time in milliseconds, renewed so that "3 min ago" keeps counting. */
export function useServerNow(everyMs = 5000): number {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNowMs();
}

/** Today in Cairo, by the server's clock. */
export const useToday = (): ServiceDate => cairoDate(new Date(useServerNow(60_000)));
