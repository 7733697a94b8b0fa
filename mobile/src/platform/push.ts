import { type NoticeSubject, pushChannelId } from '@fleet/contracts';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

/** While the app is open, the same notice comes over the socket and the app shows it itself. */
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Null when the build has no push project, or the person does not allow alerts. */
export async function findPushToken(channelName: string): Promise<string | null> {
  const projectId: unknown = Constants.expoConfig?.extra?.pushProjectId;
  if (typeof projectId !== 'string') return null;
  // Android 13 asks for the permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(pushChannelId, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  if (!(await Notifications.requestPermissionsAsync()).granted) return null;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Reports each tap on an alert, the one that opened the app included. */
export function onPushTapped(listener: (subject: NoticeSubject | null) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const data = response.notification.request.content.data as { subject?: NoticeSubject | null };
    listener(data?.subject ?? null);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
