import { routes } from '@portal/contract/route-table';
import { importHealthSamples } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

async function importAndReadTrend(valueByTime) {
  const user = await createSignedInUser(server);
  const samples = Object.entries(valueByTime).map(([time, value]) => ({
    type: 'heartRate',
    value,
    measuredAt: `${time}:00+03:00`,
    externalId: time,
  }));
  await importHealthSamples(user, samples);

  const { latestIndicators } = await user.api.callRoute(routes.getHomeSummary, { params: user });
  return latestIndicators[0].trend;
}

test('the trend has the mean of each day with entries, oldest first', async () => {
  const trend = await importAndReadTrend({
    '2026-12-01T08:00': 60,
    '2026-12-20T08:00': 70,
    '2026-12-20T20:00': 75,
  });

  expect(trend).toEqual([60, 72.5]);
});

test('the trend has only the last 14 days with entries', async () => {
  const values = Array.from({ length: 20 }, (_value, index) => 60 + index);

  const trend = await importAndReadTrend(
    Object.fromEntries(values.map((value, index) => [`2026-12-${10 + index}T08:00`, value])),
  );

  expect(trend).toEqual(values.slice(-14));
});
