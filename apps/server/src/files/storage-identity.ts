import { text } from 'node:stream/consumers';
import { disableLockTimeout } from '../database/lock-timeout.ts';
import type { FileStorage } from '../ports/file-storage.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { hasFileReferences, listReferencedFileKeys } from './file-reference-repository.ts';
import {
  getInstallationId,
  hasUsersOrPatients,
  lockInstallation,
  markStoragePaired,
} from './installation-repository.ts';
import { FILE_KEY_PATTERN } from './stored-files.ts';

/** The stored file that holds the installation id of the database that owns the storage. */
export const IDENTITY_FILE_KEY = 'installation-id';

const SAMPLE_FILE_COUNT = 1000;

// The nightly cleanup leaves a working installation far fewer files without a row.
const MAX_PLAUSIBLE_ORPHAN_COUNT = 100;

type IdentityDependencies = Pick<ServerDependencies, 'database' | 'fileStorage'>;

export class StorageMismatchError extends Error {
  constructor(cause: string, installationId: string) {
    super(
      `${cause}. Check DATABASE_URL, and STORAGE_DIRECTORY or S3_BUCKET. The database has installationId=${installationId}; see docs/file-storage.md.`,
    );
  }
}

async function readIdentityFile(fileStorage: FileStorage): Promise<string | null> {
  if (!(await fileStorage.hasFile(IDENTITY_FILE_KEY))) return null;

  // A process that is killed during the write leaves an empty file.
  return (await text(await fileStorage.openFile(IDENTITY_FILE_KEY))).trim() || null;
}

export async function writeIdentityFile(
  fileStorage: FileStorage,
  installationId: string,
): Promise<void> {
  await fileStorage.deleteFile(IDENTITY_FILE_KEY);
  await fileStorage.saveFile(IDENTITY_FILE_KEY, [Buffer.from(`${installationId}\n`)]);
}

async function sampleStoredFileKeys(fileStorage: FileStorage): Promise<string[]> {
  const fileKeys: string[] = [];

  for await (const fileKey of fileStorage.listFileKeys()) {
    if (FILE_KEY_PATTERN.test(fileKey)) fileKeys.push(fileKey);
    if (fileKeys.length === SAMPLE_FILE_COUNT) break;
  }
  return fileKeys;
}

/**
 * Compares a storage that has no identity file with the rows. Throws when they do not belong
 * together, and returns false when too few files have a row to prove that they do.
 */
async function verifyStoredFiles(
  { database, fileStorage }: IdentityDependencies,
  installationId: string,
): Promise<boolean> {
  const storedKeys = await sampleStoredFileKeys(fileStorage);
  const referencedCount = new Set(await listReferencedFileKeys(database, storedKeys)).size;
  const orphanCount = storedKeys.length - referencedCount;
  if (referencedCount > 0) return referencedCount >= orphanCount;

  if (await hasFileReferences(database)) {
    throw new StorageMismatchError(
      'The file storage has none of the files that the database references',
      installationId,
    );
  }

  const maxOrphanCount = (await hasUsersOrPatients(database)) ? MAX_PLAUSIBLE_ORPHAN_COUNT : 0;
  if (orphanCount > maxOrphanCount) {
    throw new StorageMismatchError(
      'The database references none of the stored files',
      installationId,
    );
  }
  return orphanCount === 0;
}

/**
 * Pairs the storage with the database at their first start, and throws `StorageMismatchError` for
 * any other combination. With the wrong database, cleanup would take every file for an orphan.
 */
export async function pairStorage({ database, fileStorage }: IdentityDependencies): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await disableLockTimeout(transaction);
    const { id, isStoragePaired } = await lockInstallation(transaction);
    const storedId = await readIdentityFile(fileStorage);

    if (storedId === id) return markStoragePaired(transaction);
    if (storedId) {
      throw new StorageMismatchError(
        `The file storage belongs to another database, with installationId=${storedId}`,
        id,
      );
    }
    if (isStoragePaired) {
      throw new StorageMismatchError(
        `The file storage has no ${IDENTITY_FILE_KEY} file, so it is not the storage of this database`,
        id,
      );
    }

    if (await verifyStoredFiles({ database: transaction, fileStorage }, id)) {
      await writeIdentityFile(fileStorage, id);
      await markStoragePaired(transaction);
    }
  });
}

export async function hasMatchingIdentity({
  database,
  fileStorage,
}: IdentityDependencies): Promise<boolean> {
  return (await readIdentityFile(fileStorage)) === (await getInstallationId(database));
}
