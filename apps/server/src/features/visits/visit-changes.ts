import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { publishPatientEvent } from '../../events/publish-live-event.ts';
import type { ImportRow } from '../../imports/import-row.ts';

export type VisitTable = 'visits' | 'followUps';

/** Lists the patients that have a linked profile and a row of `table` with one of `codes`. */
async function listLinkedPatientIds(
  transaction: Transaction,
  table: VisitTable,
  codes: string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('visits')
    .innerJoin('profiles', 'profiles.patientId', 'visits.patientId')
    .leftJoin('followUps', 'followUps.visitId', 'visits.id')
    .select('visits.patientId')
    .distinct()
    .where(sql<boolean>`${sql.id(table, 'code')} = any (${codes})`)
    .execute();
  return rows.map(({ patientId }) => patientId);
}

/**
 * Runs `writeRows` in a transaction and tells the open apps of the patients that `rows` belonged to
 * before or after it. A correction can move a record from one patient to another.
 */
export async function applyVisitChanges(
  database: Database,
  table: VisitTable,
  rows: ImportRow<{ code: string }>[],
  writeRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const codes = rows.map(({ item }) => item.code);

  await database.transaction().execute(async (transaction) => {
    // One lock for both tables, so that no visit is retracted while its follow-ups are imported.
    await acquireAdvisoryLock(transaction, 'visit-changes');

    const previousPatientIds = await listLinkedPatientIds(transaction, table, codes);
    await writeRows(transaction);
    const currentPatientIds = await listLinkedPatientIds(transaction, table, codes);

    await publishPatientEvent(transaction, [...previousPatientIds, ...currentPatientIds], {
      topic: 'visits',
    });
  });
}
