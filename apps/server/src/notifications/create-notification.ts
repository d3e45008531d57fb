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
  subjectKind: 'document' | 'labReport';
  subjectId: string;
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

/** Notifies each active profile of `patientId`. Call it only for a result that is new or has changed. */
export async function notifyOfResult(
  dependencies: NotificationDependencies & Pick<ServerDependencies, 'configuration'>,
  transaction: Transaction,
  patientId: string,
  { subjectKind, subjectId, date, isCorrection }: PublishedResult,
): Promise<void> {
  const isHistorical = date < addDays(getToday(dependencies), -MAX_NEW_RECORD_AGE_DAYS);
  if (isHistorical && !isCorrection) return;

  await createNotifications(
    dependencies,
    transaction,
    { patientId },
    {
      type: 'result-ready',
      subjectKind,
      subjectId,
      parameters: { isCorrection },
      deduplicationKey: randomUUID(),
    },
  );
}
