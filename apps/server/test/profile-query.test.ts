import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { defineProfileQuery } from '../src/profiles/profile-query.ts';
import { getTestServer } from './support/test-server.ts';

const { database } = await getTestServer();

function buildEchoQuery(queryDatabase, { id, patientId }) {
  return queryDatabase.selectNoFrom([
    sql`${id}::text`.as('id'),
    sql`${patientId}::text`.as('patientId'),
    sql`${'fixed'}::text`.as('constant'),
  ]);
}

test('each call binds the values of its own profile', async () => {
  const runQuery = defineProfileQuery(buildEchoQuery);
  await runQuery(database, { id: 'first', patientId: 'linked' });

  expect(await runQuery(database, { id: 'second', patientId: null })).toEqual([
    { id: 'second', patientId: null, constant: 'fixed' },
  ]);
});

test('builds the query once', async () => {
  const buildQuery = vi.fn(buildEchoQuery);
  const runQuery = defineProfileQuery(buildQuery);

  await runQuery(database, { id: 'first', patientId: null });
  await runQuery(database, { id: 'second', patientId: null });

  expect(buildQuery).toHaveBeenCalledOnce();
});
