import { z } from 'zod';
import { dryRunReportSchema } from './dry-run.ts';
import type { RecordKind } from './record-kinds.ts';
import type { RouteDefinition } from './route.ts';
import type { StaffRole } from './staff-roles.ts';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;

export const IMPORT_MEDIA_TYPES = {
  json: 'application/json',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const importResultSchema = z.object({
  rowCount: z.int(),
  ignoredFields: z.array(z.string()).describe('Columns or keys that the collection does not have.'),
  dryRun: dryRunReportSchema.optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** An omitted field keeps its stored value, and null clears it. */
type SentItem<Item> = { [Field in keyof Item]?: Item[Field] | null };

export interface ImportRouteDefinition<
  Item extends z.ZodObject = z.ZodObject,
  KeyField extends string = string,
> extends Omit<RouteDefinition, 'params' | 'query'> {
  access: 'backOffice';
  collection: string;
  /** The fields of a new record. A row for a stored record needs only `keyFields`. */
  itemSchema: Item;
  keyFields: readonly KeyField[];
  body: z.ZodType<unknown, { items: SentItem<z.input<Item>>[] }>;
  response: typeof importResultSchema;
}

/** Defines a back office route that takes `{items}` as JSON, or the same fields as a spreadsheet. */
export function defineImportRoute<
  Item extends z.ZodObject,
  KeyField extends keyof z.output<Item> & string,
>(options: {
  collection: string;
  summary: string;
  itemSchema: Item;
  keyFields: KeyField[];
  /** The roles that may call the route besides `administrator`. */
  otherRoles?: StaffRole[];
  recordKind?: RecordKind;
}): ImportRouteDefinition<Item, KeyField> {
  return {
    method: 'POST',
    path: `/v1/back-office/${options.collection}`,
    summary: options.summary,
    access: 'backOffice',
    roles: ['administrator', ...(options.otherRoles ?? [])],
    recordKind: options.recordKind,
    collection: options.collection,
    itemSchema: options.itemSchema,
    keyFields: options.keyFields,
    body: z.object({ items: z.array(options.itemSchema).max(MAX_IMPORT_ROW_COUNT) }),
    maxBodyBytes: MAX_IMPORT_BYTES,
    response: importResultSchema,
  };
}
