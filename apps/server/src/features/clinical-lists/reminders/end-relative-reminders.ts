import { randomUUID } from 'node:crypto';
import { FAMILY_LINK } from '@portal/contract/record-links';
import type { Transaction } from '../../../database/database.ts';
import {
  notifyProfile,
  type NotificationDependencies,
} from '../../../notifications/create-notification.ts';
import { deleteReminders, findReminderOwnerProfileId } from './reminder-repository.ts';

/** It notifies the account's own profile, because a revoked `profileId` gets no notification. */
export async function endRelativeReminders(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  profileId: string,
): Promise<void> {
  const ownerProfileId = await findReminderOwnerProfileId(transaction, profileId);
  if (!ownerProfileId) return;

  await deleteReminders(transaction, { profileId });
  await notifyProfile(dependencies, transaction, ownerProfileId, {
    type: 'medication-changed',
    subjectKind: 'profile',
    subjectId: ownerProfileId,
    parameters: { cause: 'consentRevoked' },
    link: FAMILY_LINK,
    deduplicationKey: randomUUID(),
  });
}
