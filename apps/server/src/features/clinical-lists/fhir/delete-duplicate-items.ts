import { resolveResourceIds, type DuplicateResource } from '../../../fhir/resolve-resource-ids.ts';
import type { ImportContext } from '../../../imports/import-context.ts';
import { applyItemChanges } from '../apply-item-changes.ts';
import { deleteItems } from '../clinical-item-repository.ts';
import { copyResourceRestrictions, listRepeatedSourceKeys } from '../hospital-item-repository.ts';
import { transferRemindersAndDoses } from '../reminders/reminder-repository.ts';

export async function deleteDuplicateItems(
  context: ImportContext,
  duplicates: DuplicateResource[],
): Promise<void> {
  const { transaction } = context;
  for (const duplicate of duplicates) await transferRemindersAndDoses(transaction, duplicate);

  const deletedIds = duplicates.map(({ id }) => id);
  const keptIds = duplicates.map(({ keptId }) => keptId);

  // The copy at keptId can be stopped, which ends a transferred reminder.
  await applyItemChanges(context, [...deletedIds, ...keptIds], async () => {
    await deleteItems(transaction, deletedIds);
    await copyResourceRestrictions(transaction, keptIds);
  });
}

/** Call it after a merge into `patientIds`. A stopped medicine could otherwise keep an active copy. */
export async function deleteMergedItemCopies(
  context: ImportContext,
  patientIds: string[],
): Promise<void> {
  const keys = await listRepeatedSourceKeys(context.transaction, patientIds);
  if (keys.length === 0) return;

  await resolveResourceIds(context.transaction, keys, (duplicates) =>
    deleteDuplicateItems(context, duplicates),
  );
}
