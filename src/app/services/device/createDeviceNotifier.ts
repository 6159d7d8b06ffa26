import * as Notifications from 'expo-notifications';

import type { NotificationPermission, Notifier } from '../Notifier';

// The Android module posts to the same channel.
const ALERT_CHANNEL_ID = 'time-bank-alerts';

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function takeUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    async post({ identifier, body, url, channelName }) {
      await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { body, sound: 'default', data: { url } },
        trigger: { channelId: ALERT_CHANNEL_ID },
      });
    },
    async removeAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    takeLaunchUrl: () => takeUrl(Notifications.getLastNotificationResponse()),
    addOpenListener: (listener) =>
      Notifications.addNotificationResponseReceivedListener((response) => {
        const url = takeUrl(response);
        if (url) listener(url);
      }),
  };
}
