import type { ImportContext } from '../../imports/import-context.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildItemScopes } from './hospital-item-repository.ts';

/** Runs `writeRows`, which changes the hospital's items with `itemIds`. */
export function applyItemChanges(
  context: ImportContext,
  itemIds: string[],
  writeRows: () => Promise<void>,
): Promise<void> {
  return applyRecordChanges(context, context.transaction, buildItemScopes(itemIds), writeRows);
}
