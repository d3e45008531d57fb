import { randomUUID } from 'node:crypto';
import { buildMedicationListLink } from '@portal/contract/record-links';
import type { Transaction } from '../database/database.ts';
import type { ChangedProfile } from '../profiles/patient-link-repository.ts';
import { deleteUnreadableReminders } from '../profiles/unlinked-reminder-repository.ts';
import { notifyProfile, type NotificationDependencies } from './create-notification.ts';

/** The subject is the profile, because a notification about an unreadable medicine is not sent. */
export function notifyOfReminderRemoval(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  profileId: string,
): Promise<void> {
  return notifyProfile(dependencies, transaction, profileId, {
    type: 'medication-changed',
    subjectKind: 'profile',
    subjectId: profileId,
    parameters: { cause: 'medicationUnlisted' },
    link: buildMedicationListLink(profileId),
    deduplicationKey: randomUUID(),
  });
}

/**
 * Call it when someone other than their owner unlinks `profiles`, because a closed app keeps its
 * scheduled notifications.
 */
export async function endUnlinkedReminders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  profiles: ChangedProfile[],
): Promise<void> {
  if (profiles.length === 0) return;

  const profileIds = profiles.map(({ id }) => id);
  const now = dependencies.clock.now();

  for (const profileId of await deleteUnreadableReminders(transaction, profileIds, now))
    await notifyOfReminderRemoval(dependencies, transaction, profileId);
}
