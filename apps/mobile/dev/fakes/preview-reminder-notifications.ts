import type { ReminderNotifications } from '../../src/ports/reminder-notifications';

/** A browser cannot schedule a notification, so the preview shows doses only on its screens. */
export const previewReminderNotifications: ReminderNotifications = {
  configureLabels: () => Promise.resolve(),
  scheduleNotification: () => Promise.resolve(),
  listScheduledIds: () => Promise.resolve([]),
  cancelNotification: () => Promise.resolve(),
  retainDeliveredNotifications: () => Promise.resolve(),
  subscribeToResponses: () => () => undefined,
  hasExactAlarmPermission: () => Promise.resolve(true),
  requestExactAlarmPermission: () => Promise.resolve(),
};
