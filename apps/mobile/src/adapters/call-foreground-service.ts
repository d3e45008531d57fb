import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import type { CallNotification } from '../ports/video-calls';

const CHANNEL_ID = 'video-call';

// The drawable that the config plugin of expo-notifications generates.
const ICON_NAME = 'notification_icon';

// The library warns without a handler. A tap on the notification opens the app by itself.
notifee.onBackgroundEvent(() => Promise.resolve());

function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();

  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;

      subscription.remove();
      resolve();
    });
  });
}

/**
 * Runs an Android foreground service until `signal` aborts. Without one, the system stops the
 * camera and the microphone of an app in the background.
 */
export async function runCallForegroundService(
  { title, body }: CallNotification,
  signal: AbortSignal,
): Promise<void> {
  const callEnd = new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
  await notifee.createChannel({ id: CHANNEL_ID, name: title, importance: AndroidImportance.LOW });

  // From Android 14, starting this service in the background crashes the app.
  await waitUntilAppIsActive();
  if (signal.aborted) return;

  // This headless task keeps JavaScript timers running, which reconnection needs.
  notifee.registerForegroundService(() => callEnd);
  await notifee.displayNotification({
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: ICON_NAME,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
    },
  });

  await callEnd;
  await notifee.stopForegroundService();
}
