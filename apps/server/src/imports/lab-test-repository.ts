import type { Database } from '../database/database.ts';

export function listAllLabTests(
  database: Database,
): Promise<{ code: string; currency: string; available: boolean }[]> {
  return database
    .selectFrom('catalogueItems')
    .select(['code', 'currency', 'available'])
    .where('type', '=', 'labTest')
    .execute();
}
