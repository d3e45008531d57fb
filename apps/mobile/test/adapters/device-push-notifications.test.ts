import * as Notifications from 'expo-notifications';
import { devicePushNotifications } from '../../src/adapters/device-push-notifications';

let mockLastResponse: Notifications.NotificationResponse | null = null;

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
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
