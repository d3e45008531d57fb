import { createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { listInboxItems } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { createAccountData } from '../support/account-data.ts';
import { exportRecordArchive } from '../support/record-export.ts';
import { startSecondServer } from '../support/second-server.ts';
import { createDedicatedServer } from '../support/test-server.ts';

const server = await createDedicatedServer();

async function recordMigration(name: string) {
  await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(
    server.database,
  );
  onTestFinished(async () => {
    await sql`delete from kysely_migration where name = ${name}`.execute(server.database);
  });
}

/** Prepares the statements of sign-in and of every feature that stores an account's data. */
async function exerciseNewAccount() {
  const user = await createSignedInUser(server);
  await createAccountData(server, user);
  return exportRecordArchive(server, user);
}

async function addColumnToEveryTable() {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.database,
  );

  for (const { tablename } of rows) {
    await sql`alter table ${sql.table(tablename)} add column added_later text`.execute(
      server.database,
    );
  }
}

test('a nullable column that is added while the server runs has no effect', async () => {
  await exerciseNewAccount();

  await addColumnToEveryTable();

  expect(await exerciseNewAccount()).toHaveProperty(['health-record.json']);
});

test('starts on a schema that a later release has migrated', async () => {
  await recordMigration('999-later-release');

  const secondServer = await startSecondServer(server);
  onTestFinished(secondServer.stop);

  expect(await fetch(`${secondServer.url}/health`)).toMatchObject({ status: 200 });
});

test('the inbox omits a notification whose type a later release has added', async () => {
  const user = await createSignedInUser(server);
  await createPaidHomeCareRequest(server, user);

  await sql`update notifications set type = 'added-later' where user_id = ${user.userId}`.execute(
    server.database,
  );

  expect(await listInboxItems(user)).toEqual([]);
});

test('refuses an unknown migration that sorts before the last known one', async () => {
  await recordMigration('002-other-history');

  await expect(migrateDatabase(server.database)).rejects.toThrow('002-other-history');
});
