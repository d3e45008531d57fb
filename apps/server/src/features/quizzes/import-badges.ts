import type { BadgeImport } from '@portal/contract/quizzes';
import { routes } from '@portal/contract/route-table';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { PartialRow } from '../../imports/import-row.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { listStoredBadges } from './quiz-import-repository.ts';

export async function importBadges(
  { transaction }: ImportContext,
  partialRows: PartialRow<BadgeImport, 'code'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'badges',
    routes.importBadges,
    partialRows,
    listStoredBadges,
  );

  const badges = rows.map(({ item }) => ({
    ...item,
    turkishName: item.turkishName ?? item.name,
  }));
  await upsertRows(transaction, 'badges', 'code', badges);
}
