import { DAY_MS, MINUTE_MS } from '@portal/contract/durations';
import type { PushMessage } from '../ports/push-sender.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';
import { claimResultPush } from './delivery-repository.ts';
import { deleteDeviceToken, findDeviceToken } from './device-token-repository.ts';
import { findVisibleNotification } from './inbox-repository.ts';
import type { StoredNotification } from './notification-types.ts';
import { getPreferences } from './preference-repository.ts';
import { urgentPushJob, type PushDelivery, type PushJob } from './push-jobs.ts';
import { getPushRetryTime } from './push-retry-time.ts';
import { findQuietHoursEnd } from './quiet-hours.ts';
import { renderNotificationText } from './render-notification.ts';

// A character takes at most 6 bytes in JSON, and APNs and FCM limit a payload to 4,096 bytes.
const MAX_BODY_LENGTH = 500;
const DEFAULT_PUSH_LIFETIME_MS = 3 * DAY_MS;
const RESULT_PUSH_WINDOW_MS = 5 * MINUTE_MS;

type PushDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'configuration' | 'jobQueue' | 'logger' | 'pushSender'
>;

function truncateBody(body: string): string {
  const characters = [...body];
  if (characters.length <= MAX_BODY_LENGTH) return body;

  return `${characters.slice(0, MAX_BODY_LENGTH - 1).join('')}…`;
}

function getPushExpiry(notification: StoredNotification): Date {
  switch (notification.type) {
    case 'appointment-reminder':
    case 'homecare-reminder':
    case 'slot-available':
      return new Date(notification.parameters.startsAt);
    default:
      return new Date(Date.parse(notification.createdAt) + DEFAULT_PUSH_LIFETIME_MS);
  }
}

function buildPushMessage(notification: StoredNotification, showsDetails: boolean): PushMessage {
  const { title, body, lockScreenBody } = renderNotificationText(notification);

  return {
    id: notification.id,
    title,
    body: truncateBody(showsDetails ? body : lockScreenBody),
    link: notification.link,
    expiresAt: getPushExpiry(notification),
  };
}

/** Several results that arrive for one profile within `RESULT_PUSH_WINDOW_MS` share one push. */
async function isCoveredByEarlierPush(
  { database, clock }: PushDependencies,
  notification: StoredNotification,
): Promise<boolean> {
  if (notification.type !== 'result-ready') return false;

  const windowStart = addMilliseconds(new Date(notification.createdAt), -RESULT_PUSH_WINDOW_MS);
  return !(await claimResultPush(database, notification, { windowStart, now: clock.now() }));
}

/** Returns true when it has enqueued `delivery` again, for the end of the quiet hours. */
async function deferDuringQuietHours(
  { database, clock, configuration, jobQueue }: PushDependencies,
  pushJob: PushJob,
  delivery: PushDelivery,
): Promise<boolean> {
  const startAfter = findQuietHoursEnd(clock.now(), configuration.TIME_ZONE);
  if (!startAfter) return false;

  await jobQueue.enqueueJob(database, pushJob, delivery, { startAfter });
  return true;
}

/** Enqueues a new job, because the queue's own retries cannot take a delay from the response. */
async function retryOrDiscardPush(
  { database, clock, jobQueue, logger }: PushDependencies,
  pushJob: PushJob,
  delivery: PushDelivery,
  expiresAt: Date,
  err: unknown,
): Promise<void> {
  const { notificationId, retryCount = 0 } = delivery;

  const startAfter = getPushRetryTime(err, retryCount, clock.now());
  if (!startAfter || startAfter >= expiresAt) {
    logger.error({ err, notificationId, retryCount }, 'Push discarded');
    return;
  }

  logger.warn({ err, notificationId, retryCount }, 'Push retry scheduled');
  const nextDelivery = { ...delivery, retryCount: retryCount + 1 };
  await jobQueue.enqueueJob(database, pushJob, nextDelivery, { startAfter });
}

export async function sendPush(
  dependencies: PushDependencies,
  pushJob: PushJob,
  delivery: PushDelivery,
): Promise<void> {
  const { database, clock, logger, pushSender } = dependencies;
  const { notificationId, sessionId } = delivery;

  const notification = await findVisibleNotification(database, notificationId, clock.now());
  const device = await findDeviceToken(database, sessionId);
  if (!notification || !device) return;

  const { mutedTypes, showsDetails } = await getPreferences(database, notification.userId);
  if (mutedTypes.some((type) => type === notification.type)) return;

  // A critical result has its own push, which also covers the results after it.
  const isCovered = await isCoveredByEarlierPush(dependencies, notification);
  if (isCovered && pushJob !== urgentPushJob) return;

  if (notification.type === 'slot-available') {
    if (notification.readAt || (await deferDuringQuietHours(dependencies, pushJob, delivery)))
      return;
  }

  const message = buildPushMessage(notification, showsDetails);
  if (message.expiresAt <= clock.now()) {
    logger.error({ notificationId, expiresAt: message.expiresAt }, 'Push discarded');
    return;
  }

  const outcome = await pushSender
    .sendPush(device, message)
    .catch((error: unknown) =>
      retryOrDiscardPush(dependencies, pushJob, delivery, message.expiresAt, error),
    );
  if (outcome !== 'invalidToken') return;

  // A wrong APNS_ENVIRONMENT, APNS_BUNDLE_ID or Firebase project makes every token invalid.
  logger.warn({ notificationId, platform: device.platform }, 'Invalid device token removed');
  await deleteDeviceToken(database, device.token);
}
