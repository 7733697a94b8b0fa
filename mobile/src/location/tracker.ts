import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { serverNowMs } from '../api/server-clock';
import { colors } from '../theme';
import { fixEveryMs, isUsable, onPhoneClock, toFix } from './fixes';
import type { Fix, Tracker } from './types';

const taskName = 'share-trip-position';

/**
 * Call it while the app's modules load: the system may start the task with no screen open.
 * Started from the foreground, it runs on behind other apps with the while-in-use permission alone.
 */
export function createTracker(onFixes: (fixes: Fix[]) => Promise<void>): Tracker {
  defineTask<{ locations: Location.LocationObject[] }>(taskName, async ({ data, error }) => {
    // A failed reading is a gap in the points, which riders see as "signal lost".
    if (error) return;
    const readings = data.locations.filter(({ coords }) => isUsable(coords));
    await onFixes(
      readings.map(({ coords, timestamp }) =>
        toFix(coords, onPhoneClock(timestamp, Date.now(), serverNowMs())),
      ),
    );
  });
  return {
    async askToShowNotice() {
      if (Platform.OS !== 'android' || Platform.Version < 33) return;
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    },
    start: ({ title, body }) =>
      Location.startLocationUpdatesAsync(taskName, {
        accuracy: Location.Accuracy.Highest,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: fixEveryMs,
        // A bus that waits at a stop has to keep reporting.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: colors.driver,
        },
      }),
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(taskName)) {
        await Location.stopLocationUpdatesAsync(taskName);
      }
    },
  };
}
