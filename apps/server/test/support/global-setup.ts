import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { startTestServer } from './start-test-server.ts';

/** Creates the migrated template database that each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  const server = await startTestServer({ databaseUrl: templateDatabaseUrl });
  // Each clone pairs with a storage directory of its own.
  await server.database.updateTable('installation').set({ isStoragePaired: false }).execute();
  await server.stop();

  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
