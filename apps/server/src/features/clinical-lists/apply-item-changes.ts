import { randomUUID } from 'node:crypto';
import type { ImportContext } from '../../imports/import-context.ts';
import { notifyProfile } from '../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildItemScopes } from './hospital-item-repository.ts';
import { deleteRemindersOfStoppedItems } from './reminders/reminder-repository.ts';

/** Runs `writeRows`, which changes the hospital's items with `itemIds`. */
export async function applyItemChanges(
  context: ImportContext,
  itemIds: string[],
  writeRows: () => Promise<void>,
): Promise<void> {
  const { transaction } = context;

  await applyRecordChanges(context, transaction, buildItemScopes(itemIds), writeRows);

  // A closed app keeps its scheduled reminders, so the user is asked to open it.
  for (const reminder of await deleteRemindersOfStoppedItems(transaction, itemIds)) {
    await notifyProfile(context, transaction, reminder.profileId, {
      type: 'medication-ended',
      subjectKind: 'clinicalItem',
      subjectId: reminder.medicationId,
      parameters: {},
      deduplicationKey: randomUUID(),
    });
  }
}
