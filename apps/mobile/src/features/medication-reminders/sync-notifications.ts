import { SerialExecutor } from '../../offline/serial-executor';
import type { PortalDependencies } from '../../ports/portal-dependencies';
import type {
  ReminderNotification,
  ReminderNotifications,
  ReminderSubject,
} from '../../ports/reminder-notifications';
import type { ProfileSchedule } from './day-doses';
import {
  MAX_NOTIFICATION_COUNT,
  planNotifications,
  type PlannedNotification,
} from './plan-notifications';

// The system has one list for the app, and a sign-out must come after a sync in progress.
const notificationUpdates = new SerialExecutor();

interface NotificationSync {
  schedules: ProfileSchedule[];
  /** One that has no entry in `schedules`, as after a failed request, keeps its notifications. */
  activeProfileIds: string[];
  labels: Parameters<ReminderNotifications['configureLabels']>[0];
  composeText: (notification: PlannedNotification) => Pick<ReminderNotification, 'title' | 'body'>;
}

/** It schedules unchanged ones again, because Android does not after a time zone or permission change. */
export function syncNotifications(
  { reminderNotifications, clock }: Pick<PortalDependencies, 'reminderNotifications' | 'clock'>,
  { schedules, activeProfileIds, labels, composeText }: NotificationSync,
): Promise<void> {
  const unknownProfileIds = activeProfileIds.filter(
    (id) => !schedules.some(({ profileId }) => profileId === id),
  );

  function isCurrentSubject({ profileId, medicationIds }: ReminderSubject): boolean {
    const schedule = schedules.find((candidate) => candidate.profileId === profileId);
    if (!schedule) return unknownProfileIds.includes(profileId);

    return schedule.reminders.some(({ medication }) => medicationIds.includes(medication.id));
  }

  function scheduleNotification(notification: PlannedNotification): Promise<void> {
    const { id, profileId, time, medications, trigger } = notification;
    const subject = {
      profileId,
      time,
      medicationIds: medications.map((medication) => medication.id),
    };

    return reminderNotifications.scheduleNotification({
      id,
      trigger,
      subject,
      ...composeText(notification),
    });
  }

  return notificationUpdates.runTask(async () => {
    const scheduledIds = await reminderNotifications.listScheduledIds();
    const keptIds = scheduledIds.filter((id) =>
      unknownProfileIds.some((profileId) => id.startsWith(profileId)),
    );
    const notifications = planNotifications(
      schedules,
      clock,
      MAX_NOTIFICATION_COUNT - keptIds.length,
    );
    const expectedIds = [...keptIds, ...notifications.map(({ id }) => id)];

    await Promise.all(
      scheduledIds
        .filter((id) => !expectedIds.includes(id))
        .map(reminderNotifications.cancelNotification),
    );
    if (notifications.length > 0) await reminderNotifications.configureLabels(labels);

    // iOS refuses an instant that has just passed, which must not affect the others.
    await Promise.allSettled(notifications.map(scheduleNotification));
    await reminderNotifications.retainDeliveredNotifications(isCurrentSubject);
  });
}

export function removeAllNotifications(
  reminderNotifications: ReminderNotifications,
): Promise<void> {
  return notificationUpdates.runTask(async () => {
    const scheduledIds = await reminderNotifications.listScheduledIds();

    await Promise.all(scheduledIds.map(reminderNotifications.cancelNotification));
    await reminderNotifications.retainDeliveredNotifications(() => false);
  });
}
