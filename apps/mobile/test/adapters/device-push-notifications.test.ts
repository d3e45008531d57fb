import * as Notifications from 'expo-notifications';
import { devicePushNotifications } from '../../src/adapters/device-push-notifications';

let mockLastResponse: Notifications.NotificationResponse | null = null;

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null;
  },
}));

function buildResponse(data: Record<string, unknown>) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('converts the permission %j to %s', async (status, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);

  expect(await devicePushNotifications.getPermission()).toBe(expectedPermission);
});

test('reports the tap that launched the app to the first subscription only', () => {
  mockLastResponse = buildResponse({ link: '/appointments/1' });
  const listener = jest.fn();

  devicePushNotifications.subscribeToTaps(listener);
  devicePushNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/appointments/1']]);
});

test('ignores a tapped notification that has no link', () => {
  mockLastResponse = buildResponse({});
  const listener = jest.fn();

  devicePushNotifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

describe('in the foreground', () => {
  const content = {
    title: 'Appointment reminder',
    body: '15:00',
    data: { link: '/appointments/1' },
  };

  /** Loads the adapter on `platform`, delivers a notification, and returns the local ones it causes. */
  function receiveNotification(platform: string, triggerType: string) {
    jest.clearAllMocks();
    jest.isolateModules(() => {
      jest.requireMock('react-native').Platform.OS = platform;
      jest.requireActual('../../src/adapters/device-push-notifications');
    });

    for (const [listener] of jest.mocked(Notifications.addNotificationReceivedListener).mock.calls)
      listener({ request: { identifier: 'push-1', content, trigger: { type: triggerType } } });

    return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat();
  }

  test('Android presents a push as a local notification', () => {
    expect(receiveNotification('android', 'push')).toEqual([
      { identifier: 'push-1', content, trigger: { channelId: 'default' } },
    ]);
  });

  test('Android does not present that local notification again', () => {
    expect(receiveNotification('android', 'channel')).toEqual([]);
  });

  test('iOS leaves the presentation to expo-notifications', () => {
    expect(receiveNotification('ios', 'push')).toEqual([]);
  });
});
