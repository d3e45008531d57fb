import { z } from 'zod';
import type { RouteDefinition } from './route.ts';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;

const importResultSchema = z.object({
  rowCount: z.int(),
  ignoredFields: z.array(z.string()).describe('Columns or keys that the collection does not have.'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export interface ImportRouteDefinition<Item extends z.ZodObject> extends Omit<
  RouteDefinition,
  'params' | 'query'
> {
  access: 'backOffice';
  itemSchema: Item;
  body: z.ZodObject<{ items: z.ZodArray<Item> }>;
  response: typeof importResultSchema;
}

/** Defines a back office route that takes `{items}` as JSON, or the same fields as CSV. */
export function defineImportRoute<Item extends z.ZodObject>(options: {
  collection: string;
  summary: string;
  itemSchema: Item;
}): ImportRouteDefinition<Item> {
  return {
    method: 'POST',
    path: `/v1/back-office/${options.collection}`,
    summary: options.summary,
    access: 'backOffice',
    itemSchema: options.itemSchema,
    body: z.object({ items: z.array(options.itemSchema).max(MAX_IMPORT_ROW_COUNT) }),
    maxBodyBytes: MAX_IMPORT_BYTES,
    response: importResultSchema,
  };
}
