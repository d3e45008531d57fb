import path from 'node:path';
import { createDiskFileStorage } from '../src/adapters/disk-file-storage.ts';
import { createDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { getInstallationId } from '../src/files/installation-repository.ts';
import {
  pairStorage,
  StorageMismatchError,
  writeIdentityFile,
} from '../src/files/storage-identity.ts';
import { createLogger } from '../src/logger.ts';
import { REPOSITORY_DIRECTORY } from './database-server.ts';

const DEFAULT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data/files');

/**
 * Returns a directory that is paired with the database. A development database that was created
 * again, or by another checkout, does not own `DEFAULT_DIRECTORY` and gets one of its own.
 */
export async function prepareStorageDirectory(databaseUrl: string): Promise<string> {
  const database = createDatabase(
    { DATABASE_URL: databaseUrl, TIME_ZONE: 'UTC' },
    createLogger('error'),
  );

  try {
    await migrateDatabase(database);
    await pairStorage({ database, fileStorage: await createDiskFileStorage(DEFAULT_DIRECTORY) });
    return DEFAULT_DIRECTORY;
  } catch (error) {
    if (!(error instanceof StorageMismatchError)) throw error;

    const installationId = await getInstallationId(database);
    const directory = `${DEFAULT_DIRECTORY}-${installationId}`;
    await writeIdentityFile(await createDiskFileStorage(directory), installationId);
    return directory;
  } finally {
    await database.destroy();
  }
}
