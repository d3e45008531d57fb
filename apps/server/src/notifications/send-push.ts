import { DAY_MS } from '@portal/contract/durations';
import type { Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Notifications } from '../database/tables.generated.ts';
import type { JobDefinition } from '../jobs/job-queue.ts';
import type { PushMessage } from '../ports/push-sender.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { deleteDeviceToken, findDeviceToken } from './device-token-repository.ts';
import { selectVisibleNotifications } from './inbox-repository.ts';
import { getPreferences } from './preference-repository.ts';

// A character takes at most 6 bytes in JSON, and APNs and FCM limit a payload to 4,096 bytes.
const MAX_BODY_LENGTH = 500;
const DEFAULT_PUSH_LIFETIME_MS = 3 * DAY_MS;

type PushDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'logger' | 'pushSender'>;
type Notification = Selectable<Notifications>;

interface PushDelivery {
  notificationId: string;
  sessionId: string;
}

/** One job per device, so that a retry does not repeat the push on the other devices. */
export const pushJob: JobDefinition<PushDelivery> = { name: 'send-push', concurrency: 4 };

/** Excludes the reminder of an appointment that has been cancelled or rescheduled since. */
function findCurrentNotification(
  database: Database,
  notificationId: string,
  now: Date,
): Promise<Notification | undefined> {
  return selectVisibleNotifications(database, now)
    .leftJoin('appointments', 'appointments.id', 'notifications.appointmentId')
    .selectAll('notifications')
    .where('notifications.id', '=', notificationId)
    .where((eb) =>
      eb.or([
        eb('notifications.appointmentId', 'is', null),
        eb.and([
          eb('appointments.status', '=', 'booked'),
          eb('appointments.startsAt', '=', eb.ref('notifications.appointmentStartsAt')),
          eb('appointments.startsAt', '>', now.toISOString()),
        ]),
      ]),
    )
    .executeTakeFirst();
}

function truncateBody(body: string): string {
  const characters = [...body];
  if (characters.length <= MAX_BODY_LENGTH) return body;

  return `${characters.slice(0, MAX_BODY_LENGTH - 1).join('')}…`;
}

function buildPushMessage(notification: Notification, showsDetails: boolean): PushMessage {
  const { id, title, body, lockScreenBody, link, appointmentStartsAt, createdAt } = notification;

  return {
    id,
    title,
    body: truncateBody(showsDetails ? body : lockScreenBody),
    link,
    expiresAt: new Date(appointmentStartsAt ?? Date.parse(createdAt) + DEFAULT_PUSH_LIFETIME_MS),
  };
}

export async function sendPush(
  { database, clock, logger, pushSender }: PushDependencies,
  { notificationId, sessionId }: PushDelivery,
): Promise<void> {
  const notification = await findCurrentNotification(database, notificationId, clock.now());
  const device = await findDeviceToken(database, sessionId);
  if (!notification || !device) return;

  const { mutedTypes, showsDetails } = await getPreferences(database, notification.userId);
  if (mutedTypes.some((type) => type === notification.type)) return;

  const outcome = await pushSender.sendPush(device, buildPushMessage(notification, showsDetails));
  if (outcome !== 'invalidToken') return;

  // A wrong APNS_ENVIRONMENT, APNS_BUNDLE_ID or Firebase project makes every token invalid.
  logger.warn({ notificationId, platform: device.platform }, 'Invalid device token removed');
  await deleteDeviceToken(database, device.token);
}
