import { access, mkdir, open, opendir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStorage } from '../ports/file-storage.ts';

const PRIVATE_DIRECTORY_MODE = 0o700;
const PRIVATE_FILE_MODE = 0o600;

// Lets the chunks that arrive during one write go to the disk in a single writev call.
const WRITE_BUFFER_BYTES = 1024 * 1024;

/** A new file survives a power failure only after its directory entry is flushed too. */
async function flushDirectory(directoryPath: string): Promise<void> {
  const directory = await open(directoryPath, 'r');
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

export async function createDiskFileStorage(storageDirectory: string): Promise<FileStorage> {
  await mkdir(storageDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });

  function getFilePath(fileKey: string): string {
    return path.join(storageDirectory, fileKey);
  }

  function deleteFile(fileKey: string): Promise<void> {
    return rm(getFilePath(fileKey), { force: true });
  }

  return {
    deleteFile,

    async saveFile(fileKey, content) {
      const file = await open(getFilePath(fileKey), 'wx', PRIVATE_FILE_MODE);
      try {
        await pipeline(
          content,
          file.createWriteStream({ flush: true, highWaterMark: WRITE_BUFFER_BYTES }),
        );
        await flushDirectory(storageDirectory);
      } catch (error) {
        await deleteFile(fileKey);
        throw error;
      }
    },

    async hasFile(fileKey) {
      try {
        await access(getFilePath(fileKey));
        return true;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
        throw error;
      }
    },

    async openFile(fileKey) {
      const file = await open(getFilePath(fileKey), 'r');
      return file.createReadStream();
    },

    async *listFileKeys(prefix = '') {
      for await (const entry of await opendir(storageDirectory)) {
        if (entry.isFile() && entry.name.startsWith(prefix)) yield entry.name;
      }
    },
  };
}
