import { randomUUID } from 'node:crypto';
import { addDays } from '@portal/contract/calendar-dates';
import { buildRecordLink } from '@portal/contract/record-links';
import type { Transaction } from '../database/database.ts';
import { publishUserEvents } from '../events/publish-live-event.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { getToday } from '../time/hospital-time.ts';
import {
  insertNotificationsIfAbsent,
  listCriticalReportIds,
  listRecipients,
  type RecipientScope,
} from './delivery-repository.ts';
import type { NotificationContent } from './notification-types.ts';
import { selectPushJob } from './push-jobs.ts';
import { deferUnreleasedNotifications } from './release-repository.ts';

/** A record that is older than this when it is first published is history, not news. */
const MAX_NEW_RECORD_AGE_DAYS = 30;

export type NotificationDependencies = Pick<ServerDependencies, 'clock' | 'jobQueue'>;

export type NewNotification = NotificationContent & {
  subjectId: string;
  /** A profile gets at most one notification per key. */
  deduplicationKey: string;
  /** The default is the link to the subject. */
  link?: string;
};

export const RESULT_TABLES = ['documents', 'labReports'] as const;
type ResultTable = (typeof RESULT_TABLES)[number];

interface PublishedResult {
  recordId: string;
  /** The `YYYY-MM-DD` date of the examination. */
  date: string;
  isCorrection: boolean;
}

type InboxItem = NewNotification & { id: string; sessionIds: string[] };

async function enqueuePushes(
  { jobQueue }: NotificationDependencies,
  transaction: Transaction,
  items: InboxItem[],
): Promise<void> {
  const pushedItems = items.filter(({ sessionIds }) => sessionIds.length > 0);
  const reportIds = pushedItems
    .filter((item) => item.subjectKind === 'labReport')
    .map((item) => item.subjectId);
  const criticalIds = new Set(await listCriticalReportIds(transaction, reportIds));

  const itemsByJob = Map.groupBy(pushedItems, (item) =>
    selectPushJob(item, criticalIds.has(item.subjectId)),
  );
  for (const [job, jobItems] of itemsByJob) {
    const deliveries = jobItems.flatMap(({ id, sessionIds }) =>
      sessionIds.map((sessionId) => ({ notificationId: id, sessionId })),
    );
    await jobQueue.enqueueJobs(transaction, job, deliveries);
  }
}

/**
 * Stores the inbox items and enqueues their pushes, so that a failed push cannot lose an item. The
 * statement count does not depend on the length of `notifications`. Returns the count of new items.
 */
export async function createNotifications(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  scope: RecipientScope,
  notifications: NewNotification[],
): Promise<number> {
  if (notifications.length === 0) return 0;

  const now = dependencies.clock.now();
  const subjectIds = notifications.map(({ subjectId }) => subjectId);
  const recipients = await listRecipients(transaction, scope, subjectIds, now);
  if (recipients.length === 0) return 0;

  const recipientsByIndex = Map.groupBy(recipients, ({ subjectIndex }) => subjectIndex);
  const items = notifications.flatMap((notification, index) =>
    (recipientsByIndex.get(index) ?? []).map((recipient) => ({
      ...notification,
      ...recipient,
      id: randomUUID(),
      link:
        notification.link ??
        buildRecordLink(notification.subjectKind, notification.subjectId, recipient.profileId),
    })),
  );
  const newIds = await insertNotificationsIfAbsent(transaction, items, now);
  const newItems = items.filter(({ id }) => newIds.has(id));

  await enqueuePushes(dependencies, transaction, newItems);
  await publishUserEvents(
    transaction,
    newItems.map(({ userId }) => ({ userId, topic: 'notifications' })),
  );
  return newItems.length;
}

/** Notifies the owner of `profileId`, unless its consent is not active. */
export async function notifyProfile(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  profileId: string,
  notification: NewNotification,
): Promise<void> {
  await createNotifications(dependencies, transaction, { profileId }, [notification]);
}

/** Notifies each active profile that can read the appointment `notification.subjectId`. */
export async function notifyAppointmentReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  notification: NewNotification,
  excludedUserId?: string,
): Promise<void> {
  const scope = { table: 'appointments', excludedUserId } as const;
  await createNotifications(dependencies, transaction, scope, [notification]);
}

/** Notifies each active profile that can read the waitlist entry `notification.subjectId`. */
export async function notifyWaitlistEntryReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  await createNotifications(dependencies, transaction, { table: 'waitlistEntries' }, [
    notification,
  ]);
}

/** Notifies each active profile that can read the visit `notification.subjectId`. */
export async function notifyVisitReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  await createNotifications(dependencies, transaction, { table: 'visits' }, [notification]);
}

/** Notifies each active profile that can read one of `results` now. */
export async function notifyResultReaders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  table: ResultTable,
  results: Omit<PublishedResult, 'date'>[],
): Promise<void> {
  const notifications = results.map(({ recordId, isCorrection }): NewNotification => ({
    type: 'result-ready',
    subjectKind: table === 'documents' ? 'document' : 'labReport',
    subjectId: recordId,
    parameters: { isCorrection },
    deduplicationKey: randomUUID(),
  }));
  await createNotifications(dependencies, transaction, { table }, notifications);
}

/**
 * Call it inside `applyRecordChanges`, for results that are new or have changed. The notification of
 * an unreleased result is deferred until its release.
 */
export async function notifyOfResults(
  dependencies: NotificationDependencies & Pick<ServerDependencies, 'configuration'>,
  transaction: Transaction,
  table: ResultTable,
  results: PublishedResult[],
): Promise<void> {
  const minDate = addDays(getToday(dependencies), -MAX_NEW_RECORD_AGE_DAYS);
  const recentResults = results.filter(({ date, isCorrection }) => date >= minDate || isCorrection);

  for (const [isCorrection, group] of Map.groupBy(recentResults, (result) => result.isCorrection)) {
    const recordIds = group.map(({ recordId }) => recordId);
    const deferredIds = await deferUnreleasedNotifications(
      transaction,
      { table, recordIds, isCorrection },
      dependencies.clock.now(),
    );

    const releasedResults = group.filter(({ recordId }) => !deferredIds.has(recordId));
    await notifyResultReaders(dependencies, transaction, table, releasedResults);
  }
}
