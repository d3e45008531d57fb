// The entry point of the thread that translates large messages and batches.
import { serialize } from 'node:v8';
import { parentPort } from 'node:worker_threads';
import { ApiError } from '@portal/contract/errors';
import {
  translateBatch,
  type TranslatedBatch,
  type TranslationOptions,
} from './translate-batch.ts';

export interface TranslationTask {
  bytes: Uint8Array;
  options: TranslationOptions;
}

/** Each message is serialized by itself, so that the event loop never reads a whole batch at once. */
export type TranslationTaskResult =
  TranslatedBatch<Uint8Array> | { refusal: Pick<ApiError, 'code' | 'message'> };

function runTask({ bytes, options }: TranslationTask): TranslationTaskResult {
  const body = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

  try {
    const { envelopes, messages } = translateBatch(body, options);
    return { envelopes, messages: Array.from(messages, (message) => serialize(message)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

parentPort?.on('message', (task: TranslationTask) => {
  const result = runTask(task);
  const messages = 'messages' in result ? result.messages : [];

  parentPort?.postMessage(
    result,
    Array.from(messages, ({ buffer }) => buffer as ArrayBuffer),
  );
});
