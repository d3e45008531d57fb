import type { DeviceToken } from '@portal/contract/notifications';

/** `blocked`: the system no longer shows its prompt, so only system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface PushNotifications {
  /** Creates or renames the Android notification channel. It must precede `requestPermission`. */
  configureChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Reports the current token to the listeners of `subscribeToDeviceToken`. */
  requestDeviceToken: () => Promise<void>;
  /** Reports each token that the push service issues. Returns the function that unsubscribes. */
  subscribeToDeviceToken: (listener: (deviceToken: DeviceToken) => void) => () => void;
  /**
   * Reports the link of each tapped notification once. A tap before the subscription, such as the
   * one that launched the app, is reported first. Returns the function that unsubscribes.
   */
  subscribeToTaps: (listener: (link: string) => void) => () => void;
  /** Dismisses the delivered notifications and invalidates the token. Android needs a connection. */
  unregisterDevice: () => Promise<void>;
}
