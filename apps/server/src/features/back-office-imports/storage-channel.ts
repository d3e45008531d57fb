// The entry point gives the file storage to the main thread, so the import thread calls it by message.
import { once } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import type { FileWriteDependencies } from '../../files/stored-files.ts';
import { captureOutcome, unwrapOutcome, type ThreadOutcome } from './thread-outcome.ts';

type WritableStorage = FileWriteDependencies['fileStorage'];

type StorageCall =
  | { method: 'saveFile'; fileKey: string; chunks: Uint8Array[] }
  | { method: 'deleteFile'; fileKey: string };

/** For the main thread. */
export function serveStorageCalls(port: MessagePort, fileStorage: WritableStorage): void {
  port.on('message', ({ call, replyPort }: { call: StorageCall; replyPort: MessagePort }) => {
    const completion =
      call.method === 'saveFile'
        ? fileStorage.saveFile(call.fileKey, call.chunks)
        : fileStorage.deleteFile(call.fileKey);

    void captureOutcome(completion).then((outcome) => replyPort.postMessage(outcome));
  });
}

/** For the import thread. */
export function createRemoteStorage(port: MessagePort): WritableStorage {
  async function sendCall(call: StorageCall): Promise<void> {
    const { port1: receivingPort, port2: replyPort } = new MessageChannel();
    port.postMessage({ call, replyPort }, [replyPort]);

    const [outcome] = (await once(receivingPort, 'message')) as [ThreadOutcome<undefined>];
    receivingPort.close();
    unwrapOutcome(outcome);
  }

  return {
    saveFile: async (fileKey, content) =>
      sendCall({ method: 'saveFile', fileKey, chunks: await Array.fromAsync(content) }),
    deleteFile: (fileKey) => sendCall({ method: 'deleteFile', fileKey }),
  };
}
