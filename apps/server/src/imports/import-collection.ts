import { isDeepStrictEqual } from 'node:util';
import type { Actor } from '@portal/contract/actor';
import { importQuerySchema, type RowChange } from '@portal/contract/dry-run';
import {
  IMPORT_MEDIA_TYPES,
  type ImportResult,
  type ImportRouteDefinition,
} from '@portal/contract/import-route';
import type { z } from 'zod';
import type { Requester } from '../access/log/access-log.ts';
import type { Transaction } from '../database/database.ts';
import { runDryRun, type ImportEffect } from './dry-run.ts';
import { runImport, type ImportContext, type ImportDependencies } from './import-context.ts';
import {
  assertNoImportErrors,
  serializeKey,
  splitIntoBatches,
  type Fields,
  type ImportRow,
  type PartialRow,
} from './import-row.ts';
import type { Importer } from './importer.ts';
import { readImportBody, type ImportBody } from './read-import-body.ts';

export interface CollectionHandlers<Row extends ImportRow<Fields>> {
  /** The response also has the fields that it returns. */
  importRows: (context: ImportContext, rows: Row[]) => Promise<object | void>;
  /** Reads the records of one batch, with their key fields. A dry run compares every property. */
  listStoredItems: (transaction: Transaction, items: Row['item'][]) => Promise<Fields[]>;
}

interface Collection<Row extends ImportRow<Fields>> extends CollectionHandlers<Row> {
  keyFields: readonly string[];
}

async function findStoredItems<Row extends ImportRow<Fields>>(
  transaction: Transaction,
  { listStoredItems, keyFields }: Collection<Row>,
  rows: Row[],
): Promise<Map<string, Fields>> {
  const itemByKey = new Map<string, Fields>();

  for (const batch of splitIntoBatches(rows.map(({ item }) => item))) {
    for (const item of await listStoredItems(transaction, batch)) {
      itemByKey.set(serializeKey(item, keyFields), item);
    }
  }
  return itemByKey;
}

function compareItems(
  previous: Fields | undefined,
  current: Fields | undefined,
): Pick<RowChange, 'outcome' | 'fields'> | undefined {
  if (!previous) return current && { outcome: 'created', fields: [] };
  if (!current) return { outcome: 'removed', fields: [] };

  const fields = Object.keys({ ...previous, ...current }).filter(
    (field) => !isDeepStrictEqual(previous[field], current[field]),
  );
  return fields.length > 0 ? { outcome: 'changed', fields } : undefined;
}

/** Both sides of the comparison are stored values, so another spelling of a value is no change. */
async function importAndCompare<Row extends ImportRow<Fields>>(
  context: ImportContext,
  collection: Collection<Row>,
  rows: Row[],
): Promise<ImportEffect<object | void>> {
  if (rows.length === 0) return { result: undefined, changes: [] };

  const { importRows, keyFields } = collection;
  const previousItems = await findStoredItems(context.transaction, collection, rows);
  const result = await importRows(context, rows);

  const changes: RowChange[] = [];
  for (const batch of splitIntoBatches(rows)) {
    const currentItems = await findStoredItems(context.transaction, collection, batch);

    for (const { rowNumber, item } of batch) {
      const key = serializeKey(item, keyFields);
      const change = compareItems(previousItems.get(key), currentItems.get(key));
      const keyText = keyFields.map((field) => item[field]).join(', ');
      if (change) changes.push({ row: rowNumber, key: keyText, ...change });
    }
  }
  return { result, changes };
}

async function importCollection<Row extends ImportRow<Fields>>(
  dependencies: ImportDependencies,
  requester: Requester,
  { importRows }: Collection<Row>,
  { rowCount, rows, errors, ignoredFields }: ImportBody<Row>,
): Promise<ImportResult> {
  assertNoImportErrors(errors);
  if (rowCount === 0) return { rowCount, ignoredFields };

  const result = await runImport(dependencies, requester, (context) => importRows(context, rows));
  return { rowCount, ignoredFields, ...result };
}

async function previewCollection<Row extends ImportRow<Fields>>(
  dependencies: ImportDependencies,
  actor: Actor,
  collection: Collection<Row>,
  body: ImportBody<Row>,
): Promise<ImportResult> {
  const { result, dryRun } = await runDryRun(dependencies, actor, body, (context, rows) =>
    importAndCompare(context, collection, rows),
  );
  return { rowCount: body.rowCount, ignoredFields: body.ignoredFields, ...result, dryRun };
}

export function defineCollection<
  Item extends z.ZodObject,
  KeyField extends keyof z.output<Item> & string,
>(
  route: ImportRouteDefinition<Item, KeyField>,
  handlers: CollectionHandlers<PartialRow<z.output<Item>, NoInfer<KeyField>>>,
): Importer {
  const collection = { ...handlers, keyFields: route.keyFields };

  return {
    route: { ...route, query: importQuerySchema },
    mediaTypes: Object.values(IMPORT_MEDIA_TYPES),
    importBody: async (dependencies, { actor, query, contentType, body }) => {
      const importBody = await readImportBody(route, contentType, body);

      return query.dryRun
        ? previewCollection(dependencies, actor, collection, importBody)
        : importCollection(dependencies, { actor, route }, collection, importBody);
    },
  };
}
