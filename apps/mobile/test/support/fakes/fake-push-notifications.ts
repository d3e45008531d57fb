import { randomUUID } from 'node:crypto';
import type { DeviceToken } from '@portal/contract/notifications';
import type { PushPermission } from '../../../src/ports/push-notifications';

class FakePushNotifications {
  permission: PushPermission = 'requestable';
  /** The permission after the user has responded to the system prompt. */
  promptResult: PushPermission = 'granted';
  deviceToken: DeviceToken = { platform: 'ios', token: randomUUID() };
  #tokenListener?: (deviceToken: DeviceToken) => void;
  #tapListener?: (link: string) => void;
  #unreportedLink?: string;

  tapNotification(link: string) {
    if (this.#tapListener) this.#tapListener(link);
    else this.#unreportedLink = link;
  }

  rotateToken() {
    this.deviceToken = { platform: 'ios', token: randomUUID() };
    this.#tokenListener?.(this.deviceToken);
  }

  configureChannel = async () => {};
  getPermission = async () => this.permission;
  requestDeviceToken = async () => this.#tokenListener?.(this.deviceToken);
  unregisterDevice = jest.fn(async () => {});

  requestPermission = jest.fn(async () => {
    this.permission = this.promptResult;
    return this.permission;
  });

  subscribeToDeviceToken = (listener: (deviceToken: DeviceToken) => void) => {
    this.#tokenListener = listener;
    return () => {
      this.#tokenListener = undefined;
    };
  };

  subscribeToTaps = (listener: (link: string) => void) => {
    if (this.#unreportedLink) listener(this.#unreportedLink);
    this.#unreportedLink = undefined;

    this.#tapListener = listener;
    return () => {
      this.#tapListener = undefined;
    };
  };
}

export function createFakePushNotifications() {
  return new FakePushNotifications();
}
