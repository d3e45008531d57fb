import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { ImportRow } from '../../imports/import-row.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildVisitScopes } from '../../profiles/record-reader-repository.ts';
import {
  buildVisitCodeCondition,
  detachMovedRequests,
  listFollowUpRequests,
  type VisitTable,
} from './visit-import-repository.ts';

/** One lock for both tables, so that no visit is retracted while its follow-ups are written. */
export const VISIT_LOCK_NAME = 'visit-changes';

/** Runs `writeRows` as a change to the visits that `rows` are or belong to. */
export async function applyVisitChanges(
  context: ImportContext,
  table: VisitTable,
  rows: ImportRow<{ code: string }>[],
  writeRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { transaction } = context;
  const codes = rows.map(({ item }) => item.code);
  const visitCondition = buildVisitCodeCondition(table, codes);

  await acquireImportLock(transaction, table, VISIT_LOCK_NAME);
  const requests = await listFollowUpRequests(transaction, visitCondition);

  await applyRecordChanges(context, transaction, buildVisitScopes(visitCondition), () =>
    writeRows(transaction),
  );
  // After a correction of the patient, the new one must not see the previous one's request.
  await detachMovedRequests(transaction, requests);
}
