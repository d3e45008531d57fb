import type { Appointment } from '@portal/contract/appointments';
import type { Language } from '@portal/contract/fields';
import type { NotificationType } from '@portal/contract/notifications';
import type { SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import { publishUserEvent } from '../events/publish-live-event.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { listSessionsWithDevice } from './device-token-repository.ts';
import { pushJob } from './send-push.ts';

export type NotificationDependencies = Pick<ServerDependencies, 'clock' | 'jobQueue'>;

export interface NotificationText {
  /** Shown on the lock screen too, so it names no unit, doctor or test. */
  title: string;
  /** The full detail, for the inbox. */
  body: string;
  /** Names the time or the new status, but no unit, doctor or test. */
  lockScreenBody: string;
}

export interface NewNotification {
  type: NotificationType;
  /** A profile gets at most one notification per key. */
  deduplicationKey: string;
  /** The app route of the related record, such as `/appointments/<id>`. */
  path: string;
  /** Set for a reminder, whose push is valid until `startsAt` and only while booked. */
  remindedAppointment?: Pick<Appointment, 'id' | 'startsAt'>;
  composeText: (language: Language, patientName: string) => NotificationText;
}

interface Recipient {
  userId: string;
  language: Language;
  profileId: string;
  patientName: string;
  /** Set when the notification is about a hospital record of this patient. */
  patientId?: string;
}

function selectRecipients(
  transaction: Transaction,
  now: Date,
): SelectQueryBuilder<DB, 'profiles' | 'users', Recipient> {
  return transaction
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.ownerUserId')
    .select(['users.id as userId', 'users.language'])
    .select(['profiles.id as profileId', 'profiles.name as patientName'])
    .where('users.deletionRequestedAt', 'is', null)
    .where(buildActiveConsentCondition(now));
}

/** Stores the inbox item and enqueues its pushes, so that a failed push cannot lose the item. */
async function createNotification(
  { clock, jobQueue }: NotificationDependencies,
  transaction: Transaction,
  { userId, language, profileId, patientName, patientId }: Recipient,
  notification: NewNotification,
): Promise<void> {
  const insertedRow = await transaction
    .insertInto('notifications')
    .values({
      userId,
      profileId,
      patientId,
      appointmentId: notification.remindedAppointment?.id,
      appointmentStartsAt: notification.remindedAppointment?.startsAt,
      type: notification.type,
      deduplicationKey: notification.deduplicationKey,
      link: `${notification.path}?profileId=${profileId}`,
      createdAt: clock.now().toISOString(),
      ...notification.composeText(language, patientName),
    })
    .onConflict((conflict) => conflict.columns(['profileId', 'deduplicationKey']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return;

  for (const { sessionId } of await listSessionsWithDevice(transaction, userId))
    await jobQueue.enqueueJob(transaction, pushJob, { notificationId: insertedRow.id, sessionId });

  await publishUserEvent(transaction, userId, { topic: 'notifications' });
}

/** Notifies the owner of `profileId`, unless its consent is not active. */
export async function notifyProfile(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  profileId: string,
  notification: NewNotification,
): Promise<void> {
  const recipient = await selectRecipients(transaction, dependencies.clock.now())
    .where('profiles.id', '=', profileId)
    .executeTakeFirst();

  if (recipient) await createNotification(dependencies, transaction, recipient, notification);
}

/** Notifies the owner of each active profile that is linked to `patientId`. */
export async function notifyPatient(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  patientId: string,
  notification: NewNotification,
): Promise<void> {
  const recipients = await selectRecipients(transaction, dependencies.clock.now())
    .where('profiles.patientId', '=', patientId)
    .execute();

  for (const recipient of recipients)
    await createNotification(dependencies, transaction, { ...recipient, patientId }, notification);
}
