import * as Notifications from 'expo-notifications';
import { devicePushNotifications } from '../../src/adapters/device-push-notifications';
import { deviceReminderNotifications } from '../../src/adapters/device-reminder-notifications';

const SUBJECT = { profileId: 'father', time: '08:05', medicationIds: ['metformin'] };

let mockLastResponse: Notifications.NotificationResponse | null = null;

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null;
  },
}));

beforeEach(() => jest.clearAllMocks());

function buildNotification(identifier: string, data: Record<string, unknown>) {
  return { date: 1000, request: { identifier, content: { data } } } as Notifications.Notification;
}

test.each([
  ['Monday', 1, 2],
  ['Sunday', 7, 1],
])("converts %s to the library's weekday", async (_name, weekday, expected) => {
  const trigger = { type: 'weekly', time: '08:05', weekday };

  await deviceReminderNotifications.scheduleNotification({ id: 'id', trigger, subject: SUBJECT });

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { trigger: { type: 'weekly', hour: 8, minute: 5, weekday: expected } },
  ]);
});

test('reports the button that launched the app once, also after the push adapter has subscribed', () => {
  mockLastResponse = { actionIdentifier: 'taken', notification: buildNotification('id', SUBJECT) };
  const listener = jest.fn();

  devicePushNotifications.subscribeToTaps(listener);
  deviceReminderNotifications.subscribeToResponses(listener);
  deviceReminderNotifications.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([
    [{ status: 'taken', subject: SUBJECT, deliveredAt: new Date(1000) }],
  ]);
});

test('dismisses only the delivered reminders that are not current', async () => {
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue([
      buildNotification('push', { link: '/appointments/1' }),
      buildNotification('retained', { ...SUBJECT, profileId: 'self' }),
      buildNotification('revoked', SUBJECT),
    ]);

  await deviceReminderNotifications.retainDeliveredNotifications(
    ({ profileId }) => profileId === 'self',
  );

  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['revoked']]);
});
