import { setImmediate } from 'node:timers/promises';
import { deserialize } from 'node:v8';
import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError, type InputError } from '@portal/contract/errors';
import { IMPORT_MEDIA_TYPES, type ImportRouteDefinition } from '@portal/contract/import-route';
import type { z } from 'zod';
import type { PartialRow } from './import-row.ts';
import type { ImportTask, ImportTaskResult } from './import-worker.ts';
import { isTaskLimitError, WorkerThread } from './worker-thread.ts';

const LIMITS = { heapMegabytes: 256, timeoutMs: MINUTE_MS };

// One per process, so that its heap limit also bounds concurrent imports. It keeps no state.
const importThread = new WorkerThread<ImportTask, ImportTaskResult>(
  new URL('./import-worker.ts', import.meta.url),
  LIMITS,
);

export interface ImportBody<Row> {
  rowCount: number;
  /** Complete only when `errors` is empty. */
  rows: Row[];
  errors: InputError[];
  ignoredFields: string[];
}

async function runImportTask(task: ImportTask): Promise<ImportTaskResult> {
  try {
    return await importThread.runTask(task);
  } catch (error) {
    if (!isTaskLimitError(error)) throw error;

    throw new ApiError(
      'payload_too_large',
      `Reading the file needs more than ${LIMITS.heapMegabytes} MB of memory or ${LIMITS.timeoutMs} ms; split it, and delete any cells far outside the table`,
    );
  }
}

/** Reads and validates the bytes of `body` outside the event loop. */
export async function readImportBody<
  Item extends z.ZodObject,
  KeyField extends keyof z.output<Item> & string,
>(
  route: ImportRouteDefinition<Item, KeyField>,
  contentType: string | undefined,
  body: unknown,
): Promise<ImportBody<PartialRow<z.output<Item>, KeyField>>> {
  if (!contentType || !Buffer.isBuffer(body)) {
    const mediaTypes = Object.values(IMPORT_MEDIA_TYPES).join(', ');
    throw new ApiError(
      'invalid_import',
      `Expected a body with one of the content types ${mediaTypes}`,
    );
  }

  const result = await runImportTask({ collection: route.collection, contentType, bytes: body });
  if ('refusal' in result) {
    const { code, message, errors } = result.refusal;
    throw new ApiError(code, message, errors);
  }

  const { serializedBatches, ...details } = result;
  const rows: PartialRow<z.output<Item>, KeyField>[] = [];
  for (const batch of serializedBatches) {
    rows.push(...(deserialize(batch) as typeof rows));
    await setImmediate();
  }
  return { ...details, rows };
}
