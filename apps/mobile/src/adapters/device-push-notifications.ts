import { ANDROID_CHANNEL_ID, type DeviceToken } from '@portal/contract/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushNotifications, PushPermission } from '../ports/push-notifications';

// Without a handler, a push that arrives while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

function convertToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

export const devicePushNotifications: PushNotifications = {
  configureChannel: async (name) => {
    if (Platform.OS !== 'android') return;

    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  getDeviceToken: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

  subscribeToDeviceToken: (listener) => {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps: (listener) => {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();

      const link = notification.request.content.data?.link;
      if (typeof link === 'string') listener(link);
    }

    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) reportTap(earlierResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  unregisterDevice: async () => {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
