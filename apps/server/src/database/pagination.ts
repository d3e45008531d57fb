import { ApiError } from '@portal/contract/errors';
import type { Page } from '@portal/contract/pagination';
import { z } from 'zod';

/** The sort key of a `bigint` column. */
export const sequenceNumberSchema = z.string().regex(/^\d{1,18}$/);

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'cursor is not a nextCursor value of this route');
  }
}

/** `rows` must be selected with `limit + 1`; the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);

  return {
    items,
    nextCursor: lastItem && rows.length > limit ? encodeCursor(getSortKey(lastItem)) : null,
  };
}

/** For a list that is short by construction and is returned whole. */
export function createSinglePage<Row>(items: Row[]): Page<Row> {
  return { items, nextCursor: null };
}
