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
