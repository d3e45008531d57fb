import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { ImportRow } from '../../imports/import-row.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildVisitScopes } from '../../profiles/record-reader-repository.ts';
import { buildVisitCodeCondition, type VisitTable } from './visit-import-repository.ts';

/** Runs `writeRows` as a change to the visits that `rows` are or belong to. */
export async function applyVisitChanges(
  context: ImportContext,
  table: VisitTable,
  rows: ImportRow<{ code: string }>[],
  writeRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { transaction } = context;
  const codes = rows.map(({ item }) => item.code);
  const scopes = buildVisitScopes(buildVisitCodeCondition(table, codes));

  // One lock for both tables, so that no visit is retracted while its follow-ups are imported.
  await acquireImportLock(transaction, table, 'visit-changes');

  await applyRecordChanges(context, transaction, scopes, () => writeRows(transaction));
}
