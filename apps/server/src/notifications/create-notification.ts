import { randomUUID } from 'node:crypto';
import { addDays } from '@portal/contract/calendar-dates';
import { buildRecordLink } from '@portal/contract/record-links';
import type { Transaction } from '../database/database.ts';
import { publishUserEvent } from '../events/publish-live-event.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { getToday } from '../time/hospital-time.ts';
import {
  insertNotificationIfAbsent,
  listRecipients,
  type RecipientScope,
} from './delivery-repository.ts';
import { listSessionsWithDevice } from './device-token-repository.ts';
import type { NotificationContent } from './notification-types.ts';
import { deferUnreleasedNotification } from './release-repository.ts';
import { pushJob } from './send-push.ts';

/** A record that is older than this when it is first published is history, not news. */
const MAX_NEW_RECORD_AGE_DAYS = 30;

export type NotificationDependencies = Pick<ServerDependencies, 'clock' | 'jobQueue'>;

export type NewNotification = NotificationContent & {
  subjectId: string;
  /** A profile gets at most one notification per key. */
  deduplicationKey: string;
};

interface PublishedResult {
  table: 'documents' | 'labReports';
  recordId: string;
  /** The `YYYY-MM-DD` date of the examination. */
  date: string;
  isCorrection: boolean;
}

/** Stores the inbox items and enqueues their pushes, so that a failed push cannot lose an item. */
async function createNotifications(
  { clock, jobQueue }: NotificationDependencies,
  transaction: Transaction,
  scope: RecipientScope,
  notification: NewNotification,
): Promise<void> {
  for (const { userId, profileId } of await listRecipients(transaction, scope, clock.now())) {
    const notificationId = await insertNotificationIfAbsent(transaction, {
      ...notification,
      userId,
      profileId,
      parameters: JSON.stringify(notification.parameters),
      link: buildRecordLink(notification.subjectKind, notification.subjectId, profileId),
      createdAt: clock.now().toISOString(),
    });
    if (!notificationId) continue;

    for (const { sessionId } of await listSessionsWithDevice(transaction, userId))
      await jobQueue.enqueueJob(transaction, pushJob, { notificationId, sessionId });
    await publishUserEvent(transaction, userId, { topic: 'notifications' });
  }
}

/** Notifies the owner of `profileId`, unless its consent is not active. */
export function notifyProfile(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  profileId: string,
  notification: NewNotification,
): Promise<void> {
  return createNotifications(dependencies, transaction, { profileId }, notification);
}

/** Notifies each active profile that can read the appointment `notification.subjectId`. */
export function notifyAppointmentReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  notification: NewNotification,
  excludedUserId?: string,
): Promise<void> {
  const scope = {
    table: 'appointments',
    recordId: notification.subjectId,
    excludedUserId,
  } as const;
  return createNotifications(dependencies, transaction, scope, notification);
}

/** Notifies each active profile that can read the waitlist entry `notification.subjectId`. */
export function notifyWaitlistEntryReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const scope = { table: 'waitlistEntries', recordId: notification.subjectId } as const;
  return createNotifications(dependencies, transaction, scope, notification);
}

/** Notifies each active profile that can read the result now. */
export function notifyResultReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  { table, recordId, isCorrection }: Omit<PublishedResult, 'date'>,
): Promise<void> {
  return createNotifications(
    dependencies,
    transaction,
    { table, recordId },
    {
      type: 'result-ready',
      subjectKind: table === 'documents' ? 'document' : 'labReport',
      subjectId: recordId,
      parameters: { isCorrection },
      deduplicationKey: randomUUID(),
    },
  );
}

/**
 * Call it inside `applyRecordChanges`, for a result that is new or has changed. The notification of
 * an unreleased result is deferred until its release.
 */
export async function notifyOfResult(
  dependencies: NotificationDependencies & Pick<ServerDependencies, 'configuration'>,
  transaction: Transaction,
  result: PublishedResult,
): Promise<void> {
  const isHistorical = result.date < addDays(getToday(dependencies), -MAX_NEW_RECORD_AGE_DAYS);
  if (isHistorical && !result.isCorrection) return;

  const isDeferred = await deferUnreleasedNotification(
    transaction,
    result,
    dependencies.clock.now(),
  );
  if (!isDeferred) await notifyResultReaders(dependencies, transaction, result);
}
