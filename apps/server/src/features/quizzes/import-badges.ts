import type { BadgeImport } from '@portal/contract/quizzes';
import type { Database } from '../../database/database.ts';
import { assertUniqueRows, type ImportRow } from '../../imports/import-row.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';

export async function importBadges(
  database: Database,
  rows: ImportRow<BadgeImport>[],
): Promise<void> {
  assertUniqueRows(rows, ['code']);

  const badges = rows.map(({ item }) => ({ ...item, turkishName: item.turkishName ?? item.name }));
  await database
    .transaction()
    .execute((transaction) => upsertRows(transaction, 'badges', 'code', badges));
}
