import { createTextSchema, idSchema } from '@portal/contract/fields';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from './pagination.ts';
import { buildSearchCondition } from './search-condition.ts';
import type { DB } from './tables.generated.ts';

const sortKeySchema = z.tuple([createTextSchema(1000), idSchema]);

/** Applies the search, the order by name and the cursor that directory and catalogue lists share. */
export async function fetchSearchPage<
  Tables extends keyof DB,
  Row extends { id: string; searchText: string },
>(
  baseQuery: SelectQueryBuilder<DB, Tables, Row>,
  table: Tables,
  { search, cursor, limit }: PageQuery & { search?: string },
): Promise<Page<Row>> {
  const sortColumns = sql`${sql.id(table, 'searchText')}, ${sql.id(table, 'id')}`;
  let query = baseQuery.orderBy(sortColumns).limit(limit + 1);

  if (search) query = query.where(buildSearchCondition(`${table}.searchText`, search));
  if (cursor) {
    const [searchText, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(${sortColumns}) > (${searchText}, ${id})`);
  }

  const rows = (await query.execute()) as Row[];
  return createPage(rows, limit, (row) => [row.searchText, row.id]);
}
