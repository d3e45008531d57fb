import type { ImportContext } from '../../imports/import-context.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildItemScopes } from './hospital-item-repository.ts';
import { reconcileReminders } from './reminders/reconcile-reminders.ts';
import {
  deleteRemindersOfStoppedItems,
  listRemindedMedications,
} from './reminders/reminder-repository.ts';

/** Runs `writeRows`, which changes the hospital's items with `itemIds`. */
export async function applyItemChanges(
  context: ImportContext,
  itemIds: string[],
  writeRows: () => Promise<void>,
): Promise<void> {
  const { transaction, clock } = context;
  const previousMedications = await listRemindedMedications(transaction, itemIds, clock.now());

  await applyRecordChanges(context, transaction, buildItemScopes(itemIds), writeRows);

  await reconcileReminders(context, previousMedications);
  await deleteRemindersOfStoppedItems(transaction, itemIds);
}
