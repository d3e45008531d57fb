import { routes } from '@portal/contract/route-table';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import { createArticle } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import pg from 'pg';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { createDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { countOutcomes } from '../support/request-outcomes.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

/** Runs `statement` in a transaction that is rolled back after `action`. */
async function holdLock(databaseUrl: string, statement: string, action) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`begin; ${statement}`);
    await action();
  } finally {
    await client.end();
  }
}

async function countWaitsBeyondLockTimeout(database) {
  const { rows } = await sql`
    select from pg_locks join pg_stat_activity using (pid)
    where datname = current_database()
      and waitstart < now() - current_setting('lock_timeout')::interval - interval '100 ms'
  `.execute(database);
  return rows.length;
}

describe('while another connection locks articles', () => {
  let user, libraryOutcomes, libraryDurationMs, firstFinishedFeature;

  function listArticles() {
    return user.api.callRoute(routes.listArticles, { query: { language: 'en' } });
  }

  function sendLibraryRequests() {
    return [
      listArticles(),
      user.api.callRoute(routes.listArticleTopics, { query: { language: 'en' } }),
    ];
  }

  beforeAll(async () => {
    user = await createSignedInUser(server);
    const appointment = await createAppointment(server, user);

    await holdLock(server.configuration.DATABASE_URL, 'lock table articles', async () => {
      const startMs = performance.now();
      const outcomes = countOutcomes([
        ...Array.from({ length: 20 }).flatMap(sendLibraryRequests),
        createArticle(server),
      ]);

      firstFinishedFeature = await Promise.race([
        listArticles().catch(() => 'library'),
        createSignedInUser(server)
          .then(() => getAppointment(user, appointment))
          .then(() => 'other'),
      ]);
      libraryOutcomes = await outcomes;
      libraryDurationMs = performance.now() - startMs;
    });
  });

  test('40 library reads and an article import give service_unavailable', () => {
    expect(libraryOutcomes).toEqual({ service_unavailable: 41 });
  });

  test('the library fails within 5 seconds', () => {
    expect(libraryDurationMs).toBeLessThan(5000);
  });

  test('sign-in and appointments do not wait for the library', () => {
    expect(firstFinishedFeature).toBe('other');
  });

  test('the library responds again after the lock is released', async () => {
    expect(await listArticles()).toMatchObject({ items: [] });
  });
});

test('imports wait beyond the lock timeout for locked rows and for each other', async () => {
  const { code } = await createArticle(server, { code: 'LOCKED' });
  let outcomes;

  await holdLock(server.configuration.DATABASE_URL, 'select from articles for update', async () => {
    outcomes = countOutcomes([createArticle(server, { code }), createArticle(server, { code })]);
    await expect.poll(() => countWaitsBeyondLockTimeout(server.database)).toBe(2);
  });

  expect(await outcomes).toEqual({ success: 2 });
});

test('a migration waits beyond the lock timeout', async () => {
  const DATABASE_URL = await createTemporaryDatabase();
  const database = createDatabase({ DATABASE_URL, TIME_ZONE: 'UTC' }, server.dependencies.logger);
  onTestFinished(() => database.destroy().then(() => dropDatabase(DATABASE_URL)));
  let outcomes;

  await holdLock(DATABASE_URL, 'create table users ()', async () => {
    outcomes = countOutcomes([migrateDatabase(database)]);
    await expect.poll(() => countWaitsBeyondLockTimeout(database)).toBe(1);
  });

  expect(await outcomes).toEqual({ success: 1 });
});
