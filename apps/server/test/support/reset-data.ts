import { rm } from 'node:fs/promises';
import path from 'node:path';
import { waitUntil } from '@portal/test-support/wait-until';
import { sql } from 'kysely';
import { listFileNames } from './stored-documents.ts';

const TABLES_WITH_INITIAL_ROWS = ['installation', 'kysely_migration', 'kysely_migration_lock'];

/** Returns false while a job is active, because it could write after the reset. */
async function deleteInactiveJobs({ database }) {
  await sql`delete from pgboss.job where state <> 'active'`.execute(database);
  const { rows } = await sql`select from pgboss.job limit 1`.execute(database);
  return rows.length === 0;
}

/** Unlike TRUNCATE, DELETE keeps the plans that each connection has cached. */
async function deleteRows({ database }) {
  const { rows } = await sql<{ statement: string }>`
    select format('delete from %I', tablename) as statement from pg_tables
    where schemaname = 'public' and tablename <> all (${TABLES_WITH_INITIAL_ROWS})
    union all
    select format('select setval(%L, 1, false)', sequencename) from pg_sequences
    where schemaname = 'public'
  `.execute(database);

  // This role skips triggers and foreign keys. The statements of one query are one transaction.
  const statements = rows.map(({ statement }) => statement);
  await sql
    .raw(['set local session_replication_role = replica', ...statements].join(';'))
    .execute(database);
}

/** Removes every job, row, file and email, which gives `server` the data of a new installation. */
export async function resetData(server) {
  await waitUntil(() => deleteInactiveJobs(server));
  await deleteRows(server);

  for (const fileName of await listFileNames(server))
    await rm(path.join(server.configuration.STORAGE_DIRECTORY, fileName));
  server.mailSender.messages.length = 0;
  server.mailSender.isAvailable = true;
}
