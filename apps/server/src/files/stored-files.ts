import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  assertAcceptedFileSize,
  UPLOAD_MIME_TYPES,
  type DocumentMimeType,
} from '@portal/contract/documents';
import { DAY_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import type { FileStorage } from '../ports/file-storage.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { detectMimeType, FILE_HEADER_BYTES } from './detect-mime-type.ts';
import { listReferencedFileKeys } from './file-reference-repository.ts';

// A file key is `<creation time in epoch milliseconds>-<UUID>`.
export const FILE_KEY_PATTERN = /^(\d{13})-[\da-f-]{36}$/;

// A newer file without a row can belong to an upload that has not committed yet.
const MIN_ORPHAN_AGE_MS = DAY_MS;
const ORPHAN_BATCH_SIZE = 1000;

export type FileDependencies = Pick<
  ServerDependencies,
  'fileStorage' | 'database' | 'clock' | 'logger'
>;

export interface FileWriteDependencies extends Pick<ServerDependencies, 'clock' | 'logger'> {
  fileStorage: Pick<FileStorage, 'saveFile' | 'deleteFile'>;
}

export interface StoredFile {
  fileKey: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
}

/** Streams `content` to durable storage. Leaves no file when its size or type is not accepted. */
export async function storeFile(
  { fileStorage, clock, logger }: FileWriteDependencies,
  content: AsyncIterable<Buffer> | Iterable<Buffer>,
  acceptedTypes: DocumentMimeType[] = UPLOAD_MIME_TYPES,
): Promise<StoredFile> {
  const fileKey = `${clock.now().getTime()}-${randomUUID()}`;
  const header = Buffer.alloc(FILE_HEADER_BYTES);
  let sizeBytes = 0;

  async function* inspectChunks(): AsyncIterable<Buffer> {
    for await (const chunk of content) {
      if (sizeBytes < FILE_HEADER_BYTES) chunk.copy(header, sizeBytes);
      sizeBytes += chunk.length;
      assertAcceptedFileSize(sizeBytes);
      yield chunk;
    }
  }

  try {
    await fileStorage.saveFile(fileKey, inspectChunks());
  } catch (err) {
    if (err instanceof ApiError) throw err;
    logger.error({ err, fileKey }, 'File write failed');
    throw new ApiError('storage_unavailable', 'The file could not be written to storage');
  }

  try {
    assertAcceptedFileSize(sizeBytes);
    const mimeType = await detectMimeType(header.subarray(0, sizeBytes), acceptedTypes);
    return { fileKey, sizeBytes, mimeType };
  } catch (error) {
    await fileStorage.deleteFile(fileKey);
    throw error;
  }
}

export function openStoredFile(
  { fileStorage, logger }: Pick<FileDependencies, 'fileStorage' | 'logger'>,
  fileKey: string,
): Promise<Readable> {
  return fileStorage.openFile(fileKey).catch((err: unknown) => {
    logger.error({ err, fileKey }, 'File read failed');
    throw new ApiError('storage_unavailable', 'The file could not be read from storage');
  });
}

/** Deletes each of `fileKeys` that no row references. A failure is left to `deleteOrphanedFiles`. */
export async function deleteUnreferencedFiles(
  { database, fileStorage, logger }: FileWriteDependencies & Pick<FileDependencies, 'database'>,
  fileKeys: string[],
): Promise<void> {
  if (fileKeys.length === 0) return;

  const referencedKeys = await listReferencedFileKeys(database, fileKeys);

  for (const fileKey of new Set(fileKeys).difference(new Set(referencedKeys))) {
    await fileStorage
      .deleteFile(fileKey)
      .catch((err: unknown) => logger.error({ err, fileKey }, 'File deletion failed'));
  }
}

/** Deletes the files left by a crash, a failed commit or a cascading delete. */
export async function deleteOrphanedFiles(dependencies: FileDependencies): Promise<void> {
  const maxCreationMs = dependencies.clock.now().getTime() - MIN_ORPHAN_AGE_MS;
  let batch: string[] = [];

  for await (const fileKey of dependencies.fileStorage.listFileKeys()) {
    const creationMs = FILE_KEY_PATTERN.exec(fileKey)?.[1];
    if (creationMs && Number(creationMs) <= maxCreationMs) batch.push(fileKey);

    if (batch.length === ORPHAN_BATCH_SIZE) {
      await deleteUnreferencedFiles(dependencies, batch);
      batch = [];
    }
  }
  await deleteUnreferencedFiles(dependencies, batch);
}
