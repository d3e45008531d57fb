import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import type { ImportRow } from '../../imports/import-row.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildVisitScopes } from '../../profiles/record-reader-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { buildVisitCodeCondition, type VisitTable } from './visit-import-repository.ts';

/** Runs `writeRows` in a transaction, as a change to the visits that `rows` are or belong to. */
export async function applyVisitChanges(
  dependencies: ServerDependencies,
  table: VisitTable,
  rows: ImportRow<{ code: string }>[],
  writeRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const codes = rows.map(({ item }) => item.code);
  const scopes = buildVisitScopes(buildVisitCodeCondition(table, codes));

  await dependencies.database.transaction().execute(async (transaction) => {
    // One lock for both tables, so that no visit is retracted while its follow-ups are imported.
    await acquireImportLock(transaction, table, 'visit-changes');

    await applyRecordChanges(dependencies, transaction, scopes, () => writeRows(transaction));
  });
}
