import { createTextSchema, idSchema } from '@portal/contract/fields';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from './pagination.ts';
import type { DB } from './tables.generated.ts';

const sortKeySchema = z.tuple([createTextSchema(1000), idSchema]);

/** Applies the order by name and the cursor that directory and catalogue lists share. */
export async function fetchSortedPage<Tables extends keyof DB, Row extends { id: string }>(
  baseQuery: SelectQueryBuilder<DB, Tables, Row>,
  table: Tables,
  { cursor, limit }: PageQuery,
  sortText: RawBuilder<unknown> = sql.id(table, 'searchText'),
): Promise<Page<Row>> {
  const sortColumns = sql`${sortText}, ${sql.id(table, 'id')}`;
  let query = baseQuery.orderBy(sortColumns).limit(limit + 1);

  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<boolean>`(${sortColumns}) > (${sortKey})`);
  }

  const rows = await query.select(sortText.as('sortText')).execute();
  return createPage(rows as (Row & { sortText: string })[], limit, (row) => [row.sortText, row.id]);
}
