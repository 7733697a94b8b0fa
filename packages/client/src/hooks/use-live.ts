import type { Room, ServerEvent } from '@fleet/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient } from './use-client';

/** Receives a room's events while the component is mounted. */
export function useRoom(room: Room | null | undefined): void {
  const { live } = useClient();
  useEffect(() => (room ? live.join(room) : undefined), [live, room]);
}

export function useServerEvent<Payload>(
  event: ServerEvent<Payload>,
  listener: (payload: Payload) => void,
): void {
  const { live } = useClient();
  const onEvent = useEffectEvent(listener);
  useEffect(() => live.on(event, (payload) => onEvent(payload)), [live, event]);
}

/** The time in milliseconds, renewed every so often, for texts such as "3 min ago". */
export function useNow(everyS = 10): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), everyS * 1000);
    return () => clearInterval(timer);
  }, [everyS]);
  return nowMs;
}
