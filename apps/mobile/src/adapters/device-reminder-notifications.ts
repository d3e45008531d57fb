import type { DoseStatus } from '@portal/contract/medication-reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type {
  ReminderNotifications,
  ReminderSubject,
  ReminderTrigger,
} from '../ports/reminder-notifications';

const CHANNEL_ID = 'medication-reminders';

// expo-notifications allows neither `:` nor `-` in the identifier of a category.
const CATEGORY_ID = 'medicationReminder';

const ACTION_IDS: DoseStatus[] = ['taken', 'skipped'];

// Some Android builds defer every alarm but that of an alarm clock. iOS ignores both options.
const ANDROID_OPTIONS = { channelId: CHANNEL_ID, delivery: 'alarmClock' } as const;

const subjectSchema = z.object({
  profileId: z.string(),
  time: z.string(),
  medicationIds: z.array(z.string()),
});

/** Returns undefined for a push. */
function findSubject({ request }: Notifications.Notification): ReminderSubject | undefined {
  return subjectSchema.safeParse(request.content.data).data;
}

function convertTrigger(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'once') return { ...ANDROID_OPTIONS, type: DATE, date: trigger.instant };

  const [hour = 0, minute = 0] = trigger.time.split(':').map(Number);
  if (trigger.type === 'daily') return { ...ANDROID_OPTIONS, type: DAILY, hour, minute };

  // In expo-notifications, Sunday is 1.
  return { ...ANDROID_OPTIONS, type: WEEKLY, hour, minute, weekday: (trigger.weekday % 7) + 1 };
}

export const deviceReminderNotifications: ReminderNotifications = {
  configureLabels: async (labels) => {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: labels.channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }

    // A button that does not open the app reaches no listener while the app is closed.
    const actions = ACTION_IDS.map((identifier) => ({
      identifier,
      buttonTitle: labels[identifier],
      options: { opensAppToForeground: true },
    }));
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, actions);
  },

  scheduleNotification: async ({ id, title, body, trigger, subject }) => {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID, data: { ...subject } },
      trigger: convertTrigger(trigger),
    });
  },

  // The app schedules no other notifications.
  listScheduledIds: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  retainDeliveredNotifications: async (isCurrent) => {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const subject = findSubject(notification);
      if (subject && !isCurrent(subject))
        await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  },

  subscribeToResponses: (listener) => {
    function reportResponse({
      actionIdentifier,
      notification,
    }: Notifications.NotificationResponse): void {
      const subject = findSubject(notification);
      if (!subject) return;

      Notifications.clearLastNotificationResponse();
      // Android keeps a notification after a press on one of its buttons.
      void Notifications.dismissNotificationAsync(notification.request.identifier);

      const status = ACTION_IDS.find((actionId) => actionId === actionIdentifier) ?? null;
      listener({ status, subject, deliveredAt: new Date(notification.date) });
    }

    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) reportResponse(earlierResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },

  hasExactAlarmPermission: async () =>
    (await Notifications.getExactAlarmPermissionsAsync()).granted,

  requestExactAlarmPermission: async () => {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
};
