import type { AreaImport, HomeCareArea } from '@portal/contract/home-care-areas';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Database } from '../../../database/database.ts';
import type { StoredItem } from '../../../imports/import-row.ts';
import { matchCodes } from '../../../imports/reference-repository.ts';

export function buildAreaKey({ city, district }: HomeCareArea): string {
  return JSON.stringify([city, district].map(normalizeSearchText));
}

export function listAreas(database: Database): Promise<HomeCareArea[]> {
  return database
    .selectFrom('homeCareAreas')
    .select(['city', 'district'])
    .where('withdrawn', '=', false)
    .orderBy('importKey')
    .execute();
}

/** Each result has the spelling of its entry in `keys`, by which an import looks it up. */
export async function listStoredAreas(
  database: Database,
  keys: HomeCareArea[],
): Promise<StoredItem<AreaImport>[]> {
  const rows = await database
    .selectFrom('homeCareAreas')
    .select(['importKey', 'withdrawn'])
    .where(matchCodes('importKey', keys.map(buildAreaKey)))
    .execute();
  const rowByKey = new Map(rows.map((row) => [row.importKey, row]));

  return keys.flatMap(({ city, district }) => {
    const row = rowByKey.get(buildAreaKey({ city, district }));
    return row ? { city, district, withdrawn: row.withdrawn } : [];
  });
}
