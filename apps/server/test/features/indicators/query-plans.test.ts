import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@portal/contract/durations';
import { importHealthSamples } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import {
  deleteEntries,
  updateRedundantEntries,
} from '../../../src/features/indicators/entry-write-repository.ts';
import { listEntriesByIds } from '../../../src/features/indicators/indicator-repository.ts';
import {
  listSampleEntryIds,
  updateImportId,
} from '../../../src/features/indicators/sample-import-repository.ts';
import { addMilliseconds } from '../../../src/time/instants.ts';
import { createDedicatedServer } from '../../support/test-server.ts';

const HISTORY_SAMPLE_COUNT = 5000;
const BATCH_SAMPLE_COUNT = 500;

const server = await createDedicatedServer();
const user = await createSignedInUser(server);
const profile = { id: user.profileId };

const samples = Array.from({ length: HISTORY_SAMPLE_COUNT }, (_value, index) => ({
  externalId: randomUUID(),
  type: 'heartRate',
  value: 70,
  measuredAt: addMilliseconds(server.clock.now(), -index * HOUR_MS),
}));
await importHealthSamples(user, samples);

const batch = samples.slice(0, BATCH_SAMPLE_COUNT);
const externalIds = batch.map((sample) => sample.externalId);
const entryIds = await listSampleEntryIds(server.database, profile, externalIds);

/** Returns a counter of the rows that this connection read from the table and its indexes. */
async function getReadRowCount(transaction) {
  const { rows } = await sql`
    select sum(pg_stat_get_xact_tuples_returned(oid))::integer as row_count
    from pg_class where relname like 'indicator_entries%'
  `.execute(transaction);
  return rows[0].rowCount;
}

test.each([
  ['listEntriesByIds', (database) => listEntriesByIds(database, profile, entryIds)],
  ['listSampleEntryIds', (database) => listSampleEntryIds(database, profile, externalIds)],
  ['updateImportId', (database) => updateImportId(database, profile, entryIds, randomUUID())],
  ['deleteEntries', (database) => deleteEntries(database, profile, entryIds)],
  ['updateRedundantEntries', (database) => updateRedundantEntries(database, profile, batch)],
])('%s does not read the whole history', async (_name, runQuery) => {
  const transaction = await server.database.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  const initialCount = await getReadRowCount(transaction);

  await runQuery(transaction);

  const readRowCount = (await getReadRowCount(transaction)) - initialCount;
  expect(readRowCount).toBeGreaterThanOrEqual(BATCH_SAMPLE_COUNT);
  expect(readRowCount).toBeLessThan(HISTORY_SAMPLE_COUNT);
});
