import { randomUUID } from 'node:crypto';
import type { ImportContext } from '../../../imports/import-context.ts';
import { notifyProfile } from '../../../notifications/create-notification.ts';
import type { MedicationParameters } from '../../../notifications/notification-types.ts';
import { notifyOfReminderRemoval } from '../../../notifications/reminder-removal.ts';
import {
  deleteReminders,
  listRemindedMedications,
  type RemindedMedication,
} from './reminder-repository.ts';

const COURSE_FIELDS = ['name', 'dosage', 'startDate', 'endDate'] as const;

function buildReminderKey({ profileId, medicationId }: RemindedMedication): string {
  return `${profileId}/${medicationId}`;
}

function notifyOfChange(
  context: ImportContext,
  { profileId, medicationId }: RemindedMedication,
  change: MedicationParameters['change'],
): Promise<void> {
  return notifyProfile(context, context.transaction, profileId, {
    type: 'medication-changed',
    subjectKind: 'clinicalItem',
    subjectId: medicationId,
    parameters: { change },
    deduplicationKey: randomUUID(),
  });
}

async function removeReminder(
  context: ImportContext,
  { profileId, medicationId }: RemindedMedication,
): Promise<void> {
  await deleteReminders(context.transaction, { profileId, medicationId });
  await notifyOfReminderRemoval(context, context.transaction, profileId);
}

/**
 * Compares `previousMedications` with their rows after an import. A closed app keeps its scheduled
 * notifications, so the owner of each affected reminder is asked to open it.
 */
export async function reconcileReminders(
  context: ImportContext,
  previousMedications: RemindedMedication[],
): Promise<void> {
  if (previousMedications.length === 0) return;

  const { transaction, clock } = context;
  const itemIds = previousMedications.map(({ medicationId }) => medicationId);
  const medications = await listRemindedMedications(transaction, itemIds, clock.now());
  const medicationByKey = new Map(medications.map((item) => [buildReminderKey(item), item]));

  for (const previous of previousMedications) {
    const current = medicationByKey.get(buildReminderKey(previous));

    if (!current) {
      await removeReminder(context, previous);
    } else if (current.status !== 'active') {
      await notifyOfChange(context, current, 'status');
    } else if (COURSE_FIELDS.some((field) => current[field] !== previous[field])) {
      await notifyOfChange(context, current, 'dosageOrDates');
    }
  }
}
