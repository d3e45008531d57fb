import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { startSecondServer } from '../support/second-server.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();

async function recordMigration(name: string) {
  await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(
    server.database,
  );
  onTestFinished(async () => {
    await sql`delete from kysely_migration where name = ${name}`.execute(server.database);
  });
}

test('starts on a schema that a later release has migrated', async () => {
  await recordMigration('999-later-release');

  const secondServer = await startSecondServer(server);
  onTestFinished(secondServer.stop);

  expect(await fetch(`${secondServer.url}/health`)).toMatchObject({ status: 200 });
});

test('refuses an unknown migration that sorts before the last known one', async () => {
  await recordMigration('002-other-history');

  await expect(migrateDatabase(server.database)).rejects.toThrow('002-other-history');
});
