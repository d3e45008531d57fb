import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { seedSampleData } from '../dev/seed/seed-sample-data.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function computeTableChecksums() {
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.database,
  );
  const checksumByTable = {};

  for (const { tablename } of tables.rows) {
    const result =
      await sql`select md5(string_agg(t::text, '' order by t::text)) as checksum from ${sql.table(tablename)} t`.execute(
        server.database,
      );
    checksumByTable[tablename] = result.rows[0].checksum;
  }
  return checksumByTable;
}

test('seeding twice changes nothing', async () => {
  await seedSampleData(server);
  await server.runDueJobs();
  const expectedChecksums = await computeTableChecksums();

  await server.clock.advanceTime({ minutes: 1 });
  await seedSampleData(server);

  expect(await computeTableChecksums()).toEqual(expectedChecksums);
});
