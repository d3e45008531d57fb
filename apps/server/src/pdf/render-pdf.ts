import { SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { WorkerThread } from '../imports/worker-thread.ts';
import type { PdfTask } from './pdf-definition.ts';

const MAX_QUEUED_COUNT = 20;
const MAX_QUEUED_COUNT_PER_REQUESTER = 3;

// One per process, so that its heap limit and the queue's length bound all rendering.
const pdfThread = new WorkerThread<PdfTask, Uint8Array>(
  new URL('./pdf-worker.ts', import.meta.url),
  { heapMegabytes: 256, timeoutMs: 20 * SECOND_MS },
);
const queuedEntries = new Set<{ requesterId: string }>();

function assertQueueCapacity(requesterId: string): void {
  const ownCount = [...queuedEntries].filter((entry) => entry.requesterId === requesterId).length;

  if (ownCount >= MAX_QUEUED_COUNT_PER_REQUESTER) {
    throw new ApiError('rate_limited', `The caller already has ${ownCount} PDF files in progress`);
  }
  if (queuedEntries.size >= MAX_QUEUED_COUNT) {
    throw new ApiError('service_unavailable', `${MAX_QUEUED_COUNT} PDF files are in progress`);
  }
}

/** `requesterId` identifies the caller, such as a user, so that one caller cannot fill the queue. */
export async function renderPdf(requesterId: string, task: PdfTask): Promise<Buffer> {
  assertQueueCapacity(requesterId);

  const entry = { requesterId };
  queuedEntries.add(entry);
  try {
    return Buffer.from(await pdfThread.runTask(task));
  } finally {
    queuedEntries.delete(entry);
  }
}
