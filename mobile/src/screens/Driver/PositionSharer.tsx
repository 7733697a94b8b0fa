import { useText } from '@fleet/client';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startSharing, stopSharing, useSharing } from '../../location/sharing';
import { messages } from './messages';
import { useDriverTrips } from './useDriverTrips';

/** Shares the position exactly while a trip runs, on whichever screen, also after a restart. */
export function PositionSharer(): null {
  const t = useText(messages);
  const running = !!useDriverTrips().data?.some((trip) => trip.state === 'started');
  const blocked = useSharing((state) => !!state.block);

  useEffect(() => {
    if (!running) return;
    const start = (): void =>
      void startSharing({ title: t('sharingTitle'), body: t('sharingBody') });
    start();
    // The driver may be coming back from the phone's settings.
    const comeback = AppState.addEventListener('change', (state) => state === 'active' && start());
    return () => comeback.remove();
  }, [running, blocked, t]);

  // Android unmounts the app when it is swiped away, so this is not done in a clean-up.
  useEffect(() => {
    if (!running) void stopSharing();
  }, [running]);

  return null;
}
