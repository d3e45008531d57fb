import { ANDROID_CHANNEL_ID, type DeviceToken } from '@portal/contract/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushNotifications, PushPermission } from '../ports/push-notifications';

function presentForegroundPush({ request }: Notifications.Notification): void {
  const { identifier, content, trigger } = request;

  // The local notification below is reported to this listener too.
  const isPush = trigger && 'type' in trigger && trigger.type === 'push';
  if (!isPush) return;

  void Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: content.title, body: content.body, data: content.data },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

// expo-notifications presents an FCM data message only while the app is not in the foreground.
if (Platform.OS === 'android') Notifications.addNotificationReceivedListener(presentForegroundPush);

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

  // getDevicePushTokenAsync also emits its result to the push token listeners.
  requestDeviceToken: async () => {
    await Notifications.getDevicePushTokenAsync();
  },

  subscribeToDeviceToken: (listener) => {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps: (listener) => {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      // A response without a link is left for the adapter of the medicine reminders.
      const link = notification.request.content.data?.link;
      if (typeof link !== 'string') return;

      Notifications.clearLastNotificationResponse();
      listener(link);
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
