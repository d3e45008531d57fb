// The entry point of the thread that reads and validates import bodies. It has no database access.
import { MIMEType } from 'node:util';
import { serialize } from 'node:v8';
import { parentPort } from 'node:worker_threads';
import { ApiError, type InputError } from '@portal/contract/errors';
import { listImportFields, type ImportField } from '@portal/contract/import-fields';
import { IMPORT_MEDIA_TYPES, type ImportRouteDefinition } from '@portal/contract/import-route';
import { routes } from '@portal/contract/route-table';
import { splitIntoBatches } from './import-row.ts';
import type { RawTable } from './raw-table.ts';
import { readJsonTable } from './read-json-table.ts';
import { validateRows } from './validate-rows.ts';

export interface ImportTask {
  collection: string;
  contentType: string;
  bytes: Uint8Array;
}

export type ImportTaskResult =
  | {
      rowCount: number;
      serializedBatches: Uint8Array[];
      errors: InputError[];
      ignoredFields: string[];
    }
  // Cloning an ApiError between threads would drop its class and these properties.
  | { refusal: Pick<ApiError, 'code' | 'message' | 'errors'> };

function getImportRoute(collection: string): ImportRouteDefinition {
  for (const route of Object.values(routes)) {
    if ('itemSchema' in route && route.collection === collection) return route;
  }
  throw new Error(`No import route has collection=${collection}`);
}

async function readTable(
  { contentType, bytes }: ImportTask,
  fields: ImportField[],
): Promise<RawTable> {
  const { essence, params } = new MIMEType(contentType);
  const body = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

  // The libraries of these formats load on first use.
  if (essence === IMPORT_MEDIA_TYPES.csv) {
    const { readCsvTable } = await import('./read-csv-table.ts');
    return readCsvTable(body, params.get('charset') ?? 'UTF-8', fields);
  }
  if (essence === IMPORT_MEDIA_TYPES.xlsx) {
    const { readXlsxTable } = await import('./read-xlsx-table.ts');
    return readXlsxTable(body, fields);
  }
  return readJsonTable(body, fields);
}

async function runTask(task: ImportTask): Promise<ImportTaskResult> {
  const route = getImportRoute(task.collection);
  const fields = listImportFields(route);

  try {
    const table = await readTable(task, fields);
    const { rows, errors } = validateRows(table, fields, route.itemSchema);

    return {
      rowCount: table.rows.length,
      serializedBatches: splitIntoBatches(rows).map(serialize),
      errors,
      ignoredFields: table.ignoredFields,
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, errors: error.errors } };
  }
}

// An unhandled rejection ends the thread, and `WorkerThread.runTask` rejects with its error.
parentPort?.on('message', (task: ImportTask) => {
  void runTask(task).then((result) => parentPort?.postMessage(result));
});
