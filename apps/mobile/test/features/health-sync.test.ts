import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { listIndicatorEntries, listIndicatorValues } from '@portal/test-support/indicators';
import { waitFor } from '@testing-library/react-native';
import { HealthSync } from '../../src/features/health-sync/health-sync';
import { createAccountServices } from '../support/account-services';

const STEP_DATES = [0, 1, 2].map((days) => getHospitalDateTime(Date.now() - days * DAY_MS).date);

let services, user, healthStore, sync;

async function startHealthSync() {
  const { api, storage, device } = services;
  sync = new HealthSync({ ...device, api, selfProfileId: user.profileId }, storage);
  await sync.loadCheckpoint();
}

beforeEach(async () => {
  services = await createAccountServices();
  user = services.user;
  healthStore = services.device.healthStore;
  await startHealthSync();
  await sync.enableSync();
});

function writeSample(type, { ageMs = HOUR_MS, ...attributes }) {
  const time = new Date(Date.now() - ageMs);
  healthStore.writeSample(type, { externalId: `${type} ${ageMs}`, time, ...attributes });
}

function writeHeartRates(sampleCount) {
  for (let index = 1; index <= sampleCount; index += 1)
    writeSample('heartRate', { ageMs: index * MINUTE_MS, value: 70 });
}

/** `stepCounts` starts with today and goes back. A null is a day without data. */
function syncSteps(stepCounts) {
  healthStore.dailySteps = stepCounts.flatMap((stepCount, daysAgo) =>
    stepCount === null ? [] : { date: STEP_DATES[daysAgo], stepCount },
  );
  return sync.runSync();
}

test('the first sync imports the last 90 days', async () => {
  writeSample('weight', { ageMs: 89 * DAY_MS, value: 81 });
  writeSample('weight', { ageMs: 92 * DAY_MS, value: 90 });

  await sync.runSync();

  expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
});

test('imports 2,500 records with a page size of 1,000', async () => {
  writeHeartRates(2500);

  await sync.runSync();

  expect(await listIndicatorEntries(user, 'heartRate')).toHaveLength(2500);
});

test('sends a page of 2,500 samples in requests of at most 1,000', async () => {
  const time = new Date(Date.now() - HOUR_MS);
  const samples = Array.from({ length: 2500 }, (_value, index) => ({
    externalId: `scale-${index}`,
    time,
    value: 81,
  }));
  jest
    .spyOn(healthStore, 'readChanges')
    .mockResolvedValueOnce({ samples, deletedExternalIds: [], nextCursor: null, hasMore: false });
  const callRoute = jest.spyOn(services.api, 'callRoute');

  await sync.runSync();

  expect(callRoute.mock.calls.map(([, { body }]) => body.samples.length)).toEqual([
    1000, 1000, 500,
  ]);
});

test('stores a glucose of 7.0 mmol/L as 126 mg/dL', async () => {
  writeSample('glucose', { value: 7 * 18.0156 });

  await sync.runSync();

  expect(await listIndicatorEntries(user, 'glucose')).toMatchObject([
    { value: 126, unit: 'mg/dL' },
  ]);
});

test('keeps the UTC offset that the store recorded', async () => {
  writeSample('weight', { value: 81, utcOffsetMinutes: -300 });

  await sync.runSync();

  expect((await listIndicatorEntries(user, 'weight'))[0].measuredAt).toMatch(/-05:00$/);
});

test('imports once a reading that a cuff writes hours after measuring it', async () => {
  await sync.runSync();
  writeSample('bloodPressure', { ageMs: 5 * HOUR_MS, value: 128, diastolic: 82 });

  await sync.runSync();
  await sync.runSync();

  expect(await listIndicatorEntries(user, 'bloodPressure')).toMatchObject([
    { systolic: 128, diastolic: 82 },
  ]);
});

test('applies a deletion at the source', async () => {
  writeSample('weight', { externalId: 'scale-1', value: 81 });
  await sync.runSync();

  healthStore.deleteSample('weight', 'scale-1');
  await sync.runSync();

  expect(await listIndicatorValues(user, 'weight')).toEqual([]);
});

describe('after the cursor has expired', () => {
  async function syncWithUnreportedDeletion(type, externalId) {
    healthStore.deleteSample(type, externalId);
    healthStore.expireCursors();
    await sync.runSync();
  }

  beforeEach(async () => {
    writeSample('weight', { externalId: 'oldest', ageMs: 80 * DAY_MS, value: 80 });
    writeSample('weight', { externalId: 'latest', ageMs: 40 * DAY_MS, value: 81 });
    await sync.runSync();
  });

  test('applies a deletion that the store no longer reports', async () => {
    await syncWithUnreportedDeletion('weight', 'latest');

    expect(await listIndicatorValues(user, 'weight')).toEqual([80]);
  });

  test('keeps a sample that is older than every readable one', async () => {
    await syncWithUnreportedDeletion('weight', 'oldest');

    expect(await listIndicatorValues(user, 'weight')).toEqual([81, 80]);
  });

  test('keeps the samples of every page of the new import', async () => {
    writeHeartRates(1500);
    writeSample('heartRate', { externalId: 'artifact', value: 240 });
    await sync.runSync();

    await syncWithUnreportedDeletion('heartRate', 'artifact');

    expect(await listIndicatorValues(user, 'heartRate')).toEqual(Array(1500).fill(70));
  });
});

test('counts an invalid sample and imports the rest', async () => {
  writeSample('weight', { value: 900 });
  writeSample('bodyFat', { value: 25 });

  await sync.runSync();

  expect(sync.store.getSnapshot().checkpoint).toMatchObject({ importedCount: 1, skippedCount: 1 });
});

test.each([true, false])(
  'imports a sample from a fast phone clock once the server accepts its time, with endsWithEmptyPage=%s',
  async (endsWithEmptyPage) => {
    services.device.healthStore.endsWithEmptyPage = endsWithEmptyPage;
    services.device.clock.advanceTime(10 * MINUTE_MS);
    // The server accepts a time that is at most 5 minutes ahead.
    writeSample('weight', { ageMs: -(5 * MINUTE_MS + SECOND_MS), value: 81 });

    await waitFor(async () => {
      await sync.runSync();
      expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
    });
  },
);

test("stores the platform's step total once as it grows during the day", async () => {
  await syncSteps([1000]);
  await syncSteps([4000]);
  await syncSteps([4000]);

  expect(await listIndicatorValues(user, 'steps')).toEqual([4000]);
});

test('counts an invalid step total once in two syncs', async () => {
  await syncSteps([250_000]);
  await syncSteps([250_000]);

  expect(sync.store.getSnapshot().checkpoint.skippedCount).toBe(1);
});

test('deletes the total of a day whose steps were deleted at the source', async () => {
  await syncSteps([1000, 2000, 3000]);

  await syncSteps([1000, null, 3000]);

  expect(await listIndicatorValues(user, 'steps')).toEqual([1000, 3000]);
});

test('keeps the step totals when a revoked permission hides them', async () => {
  await syncSteps([1000, 2000]);

  await syncSteps([]);

  expect(await listIndicatorValues(user, 'steps')).toEqual([1000, 2000]);
});

test('reports progress after each page', async () => {
  writeHeartRates(2500);
  const reportedCounts = new Set();
  sync.store.subscribe(() => reportedCounts.add(sync.store.getSnapshot().checkpoint.importedCount));

  await sync.runSync();

  expect([...reportedCounts]).toEqual([0, 1000, 2000, 2500]);
});

test('resumes a first sync of 26,000 samples after a restart', async () => {
  const { network } = services.device;
  writeHeartRates(26_000);
  const { store } = sync;
  store.subscribe(() =>
    network.setConnected(store.getSnapshot().checkpoint.importedCount < 20_000),
  );
  await sync.runSync();
  network.setConnected(true);
  network.requests.length = 0;

  await startHealthSync();
  await sync.runSync();

  expect(sync.store.getSnapshot().checkpoint.importedCount).toBe(26_000);
  expect(network.requests).toHaveLength(6);
});

test.each(['requestLost', 'responseLost'])(
  'imports a page once after a failure with stage=%s',
  async (stage) => {
    services.device.network.injectFault({ method: 'POST', pathPattern: /health-samples/, stage });
    writeSample('weight', { value: 81 });

    await sync.runSync();
    await sync.runSync();

    expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
  },
);

test('stays off after a restart when it was turned off during a sync', async () => {
  healthStore.readDailySteps = () => sync.disableSync().then(() => []);
  await sync.runSync();

  await startHealthSync();

  expect(sync.store.getSnapshot().checkpoint.isEnabled).toBe(false);
});

test('sends nothing of a page that was being read when sync was turned off', async () => {
  writeSample('weight', { value: 81 });
  const { readChanges } = healthStore;
  healthStore.readChanges = (request) => sync.disableSync().then(() => readChanges(request));

  await sync.runSync();

  expect(await listIndicatorValues(user, 'weight')).toEqual([]);
});

test('reports a permission that was withdrawn later', async () => {
  healthStore.access = 'denied';

  await sync.runSync();

  expect(sync.store.getSnapshot().failure).toBe('denied');
});
