import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabaseAndCopies } from '../../dev/database-server.ts';
import { startTestServer } from './start-test-server.ts';

/** Creates the migrated template database that each test server clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  const server = await startTestServer({ databaseUrl: templateDatabaseUrl });
  // Each clone pairs with a storage directory of its own.
  await server.database.updateTable('installation').set({ isStoragePaired: false }).execute();
  await server.stop();

  const storageRootDirectory = await mkdtemp(path.join(tmpdir(), 'portal-files-'));
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  project.provide('storageRootDirectory', storageRootDirectory);

  return async () => {
    await dropDatabaseAndCopies(templateDatabaseUrl);
    await rm(storageRootDirectory, { recursive: true });
  };
}
