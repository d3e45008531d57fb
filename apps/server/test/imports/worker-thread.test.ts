import { expect, test } from 'vitest';
import { isTaskLimitError, WorkerThread } from '../../src/imports/worker-thread.ts';

const SOURCE = `
  import { parentPort, threadId } from 'node:worker_threads';
  parentPort.on('message', (task) => {
    if (task === 'throw') throw new Error('Task failed');
    if (task === 'respond') parentPort.postMessage(threadId);
  });
`;

function createThread(timeoutMs = 20_000) {
  return new WorkerThread(new URL(`data:text/javascript,${encodeURIComponent(SOURCE)}`), {
    heapMegabytes: 64,
    timeoutMs,
  });
}

test('runs consecutive tasks in one thread', async () => {
  const thread = createThread();
  const threadId = await thread.runTask('respond');

  expect(await thread.runTask('respond')).toBe(threadId);
});

test('replaces the thread after an uncaught error', async () => {
  const thread = createThread();

  const outcomes = await Promise.allSettled([thread.runTask('throw'), thread.runTask('respond')]);

  expect(outcomes).toMatchObject([{ reason: { message: 'Task failed' } }, { status: 'fulfilled' }]);
});

test('rejects a task that exceeds timeoutMs', async () => {
  await expect(createThread(10).runTask('ignore')).rejects.toSatisfy(isTaskLimitError);
});
