import { deserialize } from 'node:v8';
import { SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { MAX_INLINE_BYTES } from '../../imports/importer.ts';
import { isTaskLimitError, WorkerThread } from '../../imports/worker-thread.ts';
import type { TranslationTask, TranslationTaskResult } from './hl7-worker.ts';
import {
  translateBatch,
  type TranslatedBatch,
  type TranslatedMessage,
  type TranslationOptions,
} from './translate-batch.ts';

const LIMITS = { heapMegabytes: 256, timeoutMs: 30 * SECOND_MS };

// Separate from the thread of the other imports, where one workbook can take a minute.
const hl7Thread = new WorkerThread<TranslationTask, TranslationTaskResult>(
  new URL('./hl7-worker.ts', import.meta.url),
  LIMITS,
);

async function runTranslationTask(task: TranslationTask): Promise<TranslationTaskResult> {
  try {
    // A transfer saves two copies. A body of this size has its ArrayBuffer to itself.
    return await hl7Thread.runTask(task, [task.bytes.buffer as ArrayBuffer]);
  } catch (error) {
    if (!isTaskLimitError(error)) throw error;

    throw new ApiError(
      'payload_too_large',
      `Reading the messages needs more than ${LIMITS.heapMegabytes} MB of memory or ${LIMITS.timeoutMs} ms; split the batch`,
    );
  }
}

function* deserializeMessages(messages: Iterable<Uint8Array>): Iterable<TranslatedMessage> {
  for (const message of messages) yield deserialize(message) as TranslatedMessage;
}

export async function readRequestBody(
  body: Buffer,
  options: TranslationOptions,
): Promise<TranslatedBatch> {
  if (body.length <= MAX_INLINE_BYTES) return translateBatch(body, options);

  const result = await runTranslationTask({ bytes: body, options });
  if ('refusal' in result) throw new ApiError(result.refusal.code, result.refusal.message);

  return { envelopes: result.envelopes, messages: deserializeMessages(result.messages) };
}
