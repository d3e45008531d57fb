import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { systemClock } from '../../src/adapters/system-clock.ts';
import { orphanedFileCleanupJob } from '../../src/files/file-jobs.ts';
import { startTestServer } from '../support/start-test-server.ts';

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function createEmptyDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'portal-files-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Starts a server, calls `useServer`, stops the server and returns the status of `/health`. */
async function runServer({ databaseUrl, directory, overrides = {} }, useServer?) {
  const server = await startTestServer({
    databaseUrl,
    environment: { STORAGE_DIRECTORY: directory },
    overrides,
  });
  try {
    await useServer?.(server);
    return (await fetch(`${server.url}/health`)).status;
  } finally {
    await server.stop();
  }
}

async function storeDocument(server) {
  await uploadDocument(server, await createSignedInUser(server));
}

async function createInstallation(createData) {
  const installation = {
    databaseUrl: await createEmptyDatabase(),
    directory: await createEmptyDirectory(),
  };
  await runServer(installation, createData);
  return installation;
}

/** Leaves the state of version 1 after its migration: no identity file and an unpaired database. */
function createUnpairedInstallation(createData) {
  return createInstallation(async (server) => {
    await createData(server);
    await server.database.updateTable('installation').set({ isStoragePaired: false }).execute();
    await rm(path.join(server.configuration.STORAGE_DIRECTORY, 'installation-id'));
  });
}

async function createOrphanedFile({ directory }) {
  const fileKey = `${Date.parse('2020-01-01')}-${randomUUID()}`;
  await writeFile(path.join(directory, fileKey), 'content');
  return fileKey;
}

describe('a paired installation', () => {
  test('starts again', async () => {
    expect(await runServer(await createInstallation(storeDocument))).toBe(200);
  });

  test('refuses a DATABASE_URL that names another database', async () => {
    const { directory } = await createInstallation(storeDocument);
    // A copy of the template would have the same installation id.
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    await expect(runServer({ databaseUrl, directory })).rejects.toThrow(
      /belongs to another database.*DATABASE_URL/,
    );
  });

  test('refuses a STORAGE_DIRECTORY that names an empty directory', async () => {
    const { databaseUrl } = await createInstallation(createSignedInUser);
    const directory = await createEmptyDirectory();

    await expect(runServer({ databaseUrl, directory })).rejects.toThrow(
      /has no installation-id file.*STORAGE_DIRECTORY/,
    );
  });
});

describe('an installation of version 1', () => {
  test('starts and deletes its orphaned files', async () => {
    const installation = await createUnpairedInstallation(storeDocument);
    const fileKey = await createOrphanedFile(installation);

    await runServer(installation, (server) => server.runJob(orphanedFileCleanupJob));

    expect(await readdir(installation.directory)).not.toContain(fileKey);
  });

  test('refuses an empty database until DATABASE_URL is corrected', async () => {
    const installation = await createUnpairedInstallation(storeDocument);
    const mistyped = { ...installation, databaseUrl: await createEmptyDatabase() };

    await expect(runServer(mistyped)).rejects.toThrow('references none of the stored files');
    await expect(runServer(mistyped)).rejects.toThrow('references none of the stored files');
    expect(await runServer(installation)).toBe(200);
  });

  test('refuses an empty directory', async () => {
    const { databaseUrl } = await createUnpairedInstallation(storeDocument);
    const directory = await createEmptyDirectory();

    await expect(runServer({ databaseUrl, directory })).rejects.toThrow(
      'has none of the files that the database references',
    );
  });

  test('refuses a database that has accounts but none of 101 stored files', async () => {
    const installation = await createUnpairedInstallation(createSignedInUser);
    await Promise.all(Array.from({ length: 101 }, () => createOrphanedFile(installation)));

    await expect(runServer(installation)).rejects.toThrow('references none of the stored files');
  });

  test('starts but deletes nothing while its only file has no row', async () => {
    const installation = await createUnpairedInstallation(createSignedInUser);
    const fileKey = await createOrphanedFile(installation);

    await runServer(installation, (server) => server.runJob(orphanedFileCleanupJob));

    expect(await readdir(installation.directory)).toEqual([fileKey]);
  });
});

test('two processes of a new installation start at the same time', async () => {
  const installation = {
    databaseUrl: await createEmptyDatabase(),
    directory: await createEmptyDirectory(),
    // Two fake clocks would replace the same database function at the same time.
    overrides: { clock: systemClock },
  };

  expect(await Promise.all([runServer(installation), runServer(installation)])).toEqual([200, 200]);
});
