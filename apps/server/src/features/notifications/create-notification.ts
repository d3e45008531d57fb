import type { Language } from '@portal/contract/fields';
import type { NotificationType } from '@portal/contract/notifications';
import { buildActiveConsentCondition } from '../../access/profile-access.ts';
import type { Transaction } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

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
  composeText: (language: Language, patientName: string) => NotificationText;
}

/** Notifies the owner of `profileId`, unless its consent is not active. */
export async function notifyProfile(
  { clock }: NotificationDependencies,
  transaction: Transaction,
  profileId: string,
  notification: NewNotification,
): Promise<void> {
  const recipient = await transaction
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.ownerUserId')
    .select(['users.id as userId', 'users.language', 'profiles.name as patientName'])
    .where('profiles.id', '=', profileId)
    .where(buildActiveConsentCondition(clock.now()))
    .executeTakeFirst();
  if (!recipient) return;

  await transaction
    .insertInto('notifications')
    .values({
      userId: recipient.userId,
      profileId,
      type: notification.type,
      deduplicationKey: notification.deduplicationKey,
      link: `${notification.path}?profileId=${profileId}`,
      createdAt: clock.now().toISOString(),
      ...notification.composeText(recipient.language, recipient.patientName),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  await publishUserEvent(transaction, recipient.userId, { topic: 'notifications' });
}

/** Notifies the owner of each active profile that is linked to `patientId`. */
export async function notifyPatient(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  patientId: string,
  notification: NewNotification,
): Promise<void> {
  const profiles = await transaction
    .selectFrom('profiles')
    .select('id')
    .where('patientId', '=', patientId)
    .execute();
  for (const profile of profiles)
    await notifyProfile(dependencies, transaction, profile.id, notification);
}
