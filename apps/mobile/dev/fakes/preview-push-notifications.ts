import type { PushNotifications, PushPermission } from '../../src/ports/push-notifications';

const PERMISSION_KEY = 'preview.isPushGranted';

function getPermission(): Promise<PushPermission> {
  return Promise.resolve(localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'requestable');
}

/** Registers a fixed token, so that the dev server prints each push in its terminal. */
export const previewPushNotifications: PushNotifications = {
  configureChannel: () => Promise.resolve(),
  getPermission,
  requestPermission: () => {
    if (window.confirm('Allow notifications?')) localStorage.setItem(PERMISSION_KEY, 'true');
    return getPermission();
  },
  requestDeviceToken: () => Promise.resolve(),
  subscribeToDeviceToken: (listener) => {
    listener({ platform: 'android', token: 'browser-preview' });
    return () => undefined;
  },
  subscribeToTaps: () => () => undefined,
  unregisterDevice: () => Promise.resolve(),
};
