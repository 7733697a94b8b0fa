import { queryKeyOf } from '@fleet/client';
import { type DriverTrip, type ResultOf, drivingApi } from '@fleet/contracts';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { client } from '../api/client';
import { serverNowMs } from '../api/server-clock';
import { applyQueued } from '../driving/apply-action';
import { currentStop, detectStopEvent } from '../driving/stop-work';
import { getOutbox, queueAction, useOutboxEntries } from '../outbox/app-outbox';
import { fixEveryMs } from './fixes';
import { createTracker } from './tracker';
import type { Fix, SharingNotice } from './types';

export type LocationBlock = 'denied' | 'off';

/** The driver's own last position, and why there will be no more, if so. */
export const useSharing = create<{ fix?: Fix; block?: LocationBlock }>(() => ({}));

/** iOS reports every second whatever is asked, and Android a little early or late. */
const leastGapMs = fixEveryMs - 500;

function findRunningTrip(): DriverTrip | undefined {
  const held = client.queries.getQueryData<ResultOf<typeof drivingApi.trips>>(
    queryKeyOf(drivingApi.trips),
  );
  const trips = applyQueued(held?.trips ?? [], useOutboxEntries.getState().entries);
  return trips.find((trip) => trip.state === 'started');
}

function share(trip: DriverTrip, fix: Fix): void {
  const last = useSharing.getState().fix;
  if (last && Math.abs(fix.atMs - last.atMs) < leastGapMs) return;
  useSharing.setState({ fix });
  const { lat, lng, speedKmh, heading } = fix;
  const at = new Date(fix.atMs + serverNowMs() - Date.now()).toISOString();
  getOutbox().addPoint({ tripId: trip.id, lat, lng, speedKmh, heading, at });
  const event = detectStopEvent(trip, fix);
  if (event) queueAction('passStop', { tripId: trip.id, stopId: currentStop(trip).stopId, event });
}

const tracker = createTracker(async (fixes) => {
  // The system may have started the app for this alone.
  await client.session.restore();
  for (const fix of fixes) {
    const trip = findRunningTrip();
    if (!trip) return stopSharing();
    share(trip, fix);
  }
  // Android pauses timers behind other apps, so each fix stands in for the socket's own retry.
  const isBehind = AppState.currentState !== 'active';
  if (isBehind && client.live.status.getState() !== 'online') client.live.reconnect();
});

client.session.state.subscribe(({ status }) => {
  if (status === 'signedOut') void stopSharing();
});

async function findBlock(
  permission: Promise<{ granted: boolean }>,
): Promise<LocationBlock | undefined> {
  if (!(await permission).granted) return 'denied';
  return (await Location.hasServicesEnabledAsync()) ? undefined : 'off';
}

/** Asks for the permission if need be, and says whether the position can be shared. */
export async function askForLocation(): Promise<boolean> {
  const asked = findBlock(Location.requestForegroundPermissionsAsync());
  const block = await asked.catch(() => 'off' as const);
  useSharing.setState({ block });
  return !block;
}

/** A failure shows on the driver's panel, with the way to mend it. */
export async function startSharing(notice: SharingNotice): Promise<void> {
  try {
    const block = await findBlock(Location.getForegroundPermissionsAsync());
    if (!block) await tracker.start(notice);
    useSharing.setState({ block });
  } catch {
    useSharing.setState({ block: 'off' });
  }
}

export function stopSharing(): Promise<void> {
  useSharing.setState({ fix: undefined });
  return tracker.stop();
}
