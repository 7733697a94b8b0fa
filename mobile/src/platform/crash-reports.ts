import type { FleetClient } from '@fleet/client';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

/** Keeps where an error was thrown and whose app it was. An error's own text may quote a message. */
export function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type: kind, stacktrace, mechanism }) => ({
    type: kind,
    stacktrace,
    mechanism,
  }));
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    sdk,
    debug_meta,
    exception: { values },
    user: { id: event.user?.id },
  };
}

/** Off without a DSN. The SDK itself stays silent when Sentry cannot be reached. */
export function reportCrashes(client: FleetClient, dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs skip `beforeSend`, add the device's details, and keep what they cannot send.
    enableNative: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrub,
  });
  client.session.state.subscribe(({ user }) => Sentry.setUser(user && { id: user.id }));
}

/** For an error that the app has caught. Does nothing while reports are off. */
export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
