import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { pharmacyFeedJob } from '../../../src/features/pharmacies/pharmacy-jobs.ts';
import { FEED_ROW, startFeedListener } from '../../support/pharmacy-feed-listener.ts';
import { createDedicatedServer } from '../../support/test-server.ts';

const feed = await startFeedListener(JSON.stringify([FEED_ROW]));
const server = await createDedicatedServer({ environment: { PHARMACY_FEED_URL: feed.url } });

test('reads the feed at startup', async () => {
  const { api } = await createSignedInUser(server);
  await server.runDueJobs();

  const { items } = await api.callRoute(routes.searchPharmacies, { body: { city: 'İzmir' } });

  expect(items).toHaveLength(1);
});

test('schedules a refresh every 15 minutes', async () => {
  const query = sql`select cron from pgboss.schedule where name = ${pharmacyFeedJob.name}`;

  expect((await query.execute(server.database)).rows).toEqual([{ cron: '*/15 * * * *' }]);
});
