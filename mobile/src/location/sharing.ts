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

type LocationBlock = 'denied' | 'approximate' | 'off';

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

function share(fix: Fix): void {
  const [trip, last] = [findRunningTrip(), useSharing.getState().fix];
  if (!trip || (last && Math.abs(fix.atMs - last.atMs) < leastGapMs)) return;
  useSharing.setState({ fix });
  const { lat, lng, speedKmh, heading } = fix;
  const at = new Date(fix.atMs + serverNowMs() - Date.now()).toISOString();
  getOutbox().addPoint({ tripId: trip.id, lat, lng, speedKmh, heading, at });
  const event = detectStopEvent(trip, fix);
  if (event) queueAction('passStop', { tripId: trip.id, stopId: currentStop(trip).stopId, event });
}

let retriedAtMs = 0;

/**
 * Android pauses timers behind other apps, so fixes stand in for the socket's own retry. A try
 * ends the one before, and iOS reports every second: on a slow network none would ever finish.
 */
function retryConnection(): void {
  if (AppState.currentState === 'active' || client.live.status.getState() === 'online') return;
  if (Math.abs(Date.now() - retriedAtMs) < leastGapMs) return;
  retriedAtMs = Date.now();
  client.live.reconnect();
}

const tracker = createTracker(async (fixes) => {
  // The system may have started the app for this alone.
  await client.session.restore();
  if (!findRunningTrip()) return stopSharing();
  fixes.forEach(share);
  retryConnection();
});

client.session.state.subscribe(({ status }) => {
  if (status === 'signedOut') void stopSharing();
});

async function findBlock(
  permission: Promise<Location.LocationPermissionResponse>,
): Promise<LocationBlock | undefined> {
  const { granted, android, ios } = await permission;
  if (!granted) return 'denied';
  // "Approximate" counts as granted, and gives a position that is kilometres out.
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
  return (await Location.hasServicesEnabledAsync()) ? undefined : 'off';
}

/** Asks for the permission if need be, and says whether the position can be shared. */
export async function askForLocation(): Promise<boolean> {
  const asked = findBlock(Location.requestForegroundPermissionsAsync());
  const block = await asked.catch(() => 'off' as const);
  if (!block) await tracker.askToShowNotice();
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
