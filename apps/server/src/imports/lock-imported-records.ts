import { acquireImportLock } from '../database/advisory-lock.ts';
import type { Transaction } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import { splitIntoBatches, type Fields } from './import-row.ts';
import { acquireRecordLocks } from './record-lock-repository.ts';

// In these tables, two items are independent unless they have the same value in one of the fields.
const LOCKED_FIELDS_BY_TABLE: Partial<Record<keyof DB, string[]>> = {
  appointments: ['patientNumber', 'code'],
  documents: ['code'],
  patientMerges: ['patientNumber', 'mergedPatientNumber'],
  patients: ['patientNumber'],
};

/**
 * Excludes every other import of `items` until the commit. Imports into one table run one at a time,
 * which prevents deadlocks. A single independent item waits only for an import of its own record.
 */
export async function lockImportedRecords(
  transaction: Transaction,
  table: keyof DB,
  items: Fields[],
): Promise<void> {
  const fields = LOCKED_FIELDS_BY_TABLE[table] ?? [];
  if (fields.length === 0 || items.length > 1) await acquireImportLock(transaction, table);

  for (const field of fields) {
    for (const batch of splitIntoBatches(items.filter((item) => item[field] !== undefined))) {
      const lockNames = batch.map((item) => JSON.stringify([table, field, item[field]]));
      await acquireRecordLocks(transaction, lockNames);
    }
  }
}
