import { DAY_MS, MINUTE_MS } from '@portal/contract/durations';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { listIndicatorValues } from '@portal/test-support/indicators';
import { HealthSync } from '../../src/features/health-sync/health-sync';
import { createAccountServices } from '../support/account-services';
import { createFakeHealthStore } from '../support/fakes/fake-health-store';
import { MemoryStorage } from '../support/fakes/memory-storage';

let services, user, healthStore, sync;

async function startHealthSync(store = healthStore, storage = services.storage) {
  const context = { ...services.device, api: services.api, selfProfileId: user.profileId };
  const healthSync = new HealthSync({ ...context, healthStore: store }, storage);
  await healthSync.loadCheckpoint();
  await healthSync.enableSync();
  await healthSync.runSync();

  return healthSync;
}

function createSample(externalId, value, ageMs) {
  return { externalId, value, time: new Date(Date.now() - ageMs) };
}

/** `stepCounts` starts with today and goes back. A null is a day without data. */
function setDailySteps(stepCounts) {
  healthStore.dailySteps = stepCounts
    .map((stepCount, daysAgo) => ({
      date: getHospitalDateTime(Date.now() - daysAgo * DAY_MS).date,
      stepCount,
    }))
    .filter((day) => day.stepCount !== null);
}

beforeEach(async () => {
  services = await createAccountServices();
  user = services.user;
  healthStore = services.device.healthStore;
  healthStore.writeSample('weight', createSample('oldest', 80, 80 * DAY_MS));
  healthStore.writeSample('weight', createSample('latest', 81, 40 * DAY_MS));
  setDailySteps([1000, 2000, 3000]);
  sync = await startHealthSync();
});

describe('when sync is turned on again', () => {
  beforeEach(() => sync.disableSync());

  test('applies a deletion that was made while it was off', async () => {
    healthStore.deleteSample('weight', 'oldest');

    await startHealthSync();

    expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
  });

  test('applies an edit of a sample that is now older than 90 days', async () => {
    healthStore.writeSample('weight', createSample('oldest', 79, 80 * DAY_MS));
    services.device.clock.advanceTime(20 * DAY_MS);

    await startHealthSync();

    expect(await listIndicatorValues(user, 'weight')).toEqual([81, 79]);
  });

  test("applies the deletion of a day's steps", async () => {
    setDailySteps([1000, null, 3000]);

    await startHealthSync();

    expect(await listIndicatorValues(user, 'steps')).toEqual([1000, 3000]);
  });

  test('applies a deletion although the cursor has expired', async () => {
    healthStore.deleteSample('weight', 'latest');
    healthStore.expireCursors();

    await startHealthSync();

    expect(await listIndicatorValues(user, 'weight')).toEqual([80]);
  });

  test("keeps another phone's sample although the cursor has expired", async () => {
    const otherStore = createFakeHealthStore();
    otherStore.writeSample('weight', createSample('other', 82, DAY_MS));
    await startHealthSync(otherStore, new MemoryStorage());
    healthStore.expireCursors();

    await startHealthSync();

    expect(await listIndicatorValues(user, 'weight')).toEqual([82, 81, 80]);
  });
});

test('applies a deletion after the cursor has expired again during the new import', async () => {
  healthStore.deleteSample('weight', 'latest');
  for (let index = 1; index <= 1500; index += 1)
    healthStore.writeSample('weight', createSample(`new ${index}`, 70, index * MINUTE_MS));
  healthStore.expireCursors();
  const { readChanges } = healthStore;
  jest
    .spyOn(healthStore, 'readChanges')
    .mockImplementationOnce(readChanges)
    .mockRejectedValueOnce(new Error('The second page failed'));
  await sync.runSync();

  healthStore.expireCursors();
  await sync.runSync();

  expect(await listIndicatorValues(user, 'weight')).toEqual([...Array(1500).fill(70), 80]);
});

test("applies the deletion of a day's steps that was made while reading was denied", async () => {
  setDailySteps([]);
  await sync.runSync();

  setDailySteps([1000, null, 3000]);
  await sync.runSync();

  expect(await listIndicatorValues(user, 'steps')).toEqual([1000, 3000]);
});

test('imports nothing while sync is off', async () => {
  await sync.disableSync();
  healthStore.writeSample('weight', createSample('new', 82, DAY_MS));

  await sync.runSync();

  expect(await listIndicatorValues(user, 'weight')).toEqual([81, 80]);
});
