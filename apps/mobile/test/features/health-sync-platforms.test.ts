import { DAY_MS, HOUR_MS } from '@portal/contract/durations';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import {
  getIndicatorChart,
  listIndicatorEntries,
  listIndicatorValues,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { createHealthConnectStore } from '../../src/adapters/health-connect-store';
import { createHealthKitStore } from '../../src/adapters/health-kit-store';
import { HealthSync } from '../../src/features/health-sync/health-sync';
import { FakeClock } from '../support/fakes/fake-clock';
import { FakeHealthConnect, FakeHealthKit } from '../support/fakes/fake-health-libraries';
import { MemoryStorage } from '../support/fakes/memory-storage';
import { nodeCryptography } from '../support/fakes/node-cryptography';
import { server } from '../support/server';

// The phones' time. It is on the previous day, so that the server refuses no sample as future.
const NOON_MS = Date.parse(`${getHospitalDateTime(Date.now() - DAY_MS).date}T12:00:00+03:00`);

const HEALTH_KIT = { name: 'HealthKit', Library: FakeHealthKit, createStore: createHealthKitStore };
const HEALTH_CONNECT = {
  name: 'Health Connect',
  Library: FakeHealthConnect,
  createStore: createHealthConnectStore,
};

let user;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

/**
 * A new session after its first sync. Its real adapter reads `library`. With the `secureStorage` of an
 * earlier result, it is on the same phone.
 */
async function createSyncedPhone(
  { Library, createStore },
  libraryState,
  secureStorage = new MemoryStorage(),
) {
  const library = Object.assign(new Library(), libraryState);
  const clock = { ...new FakeClock(), now: () => new Date(NOON_MS) };
  const sync = new HealthSync(
    {
      api: user.api,
      selfProfileId: user.profileId,
      clock,
      cryptography: nodeCryptography,
      healthStore: createStore(library, clock),
      secureStorage,
    },
    new MemoryStorage(),
  );
  await sync.enableSync();
  await sync.runSync();

  return { library, sync, secureStorage };
}

function buildWholeDayRecord(stepCount, daysAgo = 0) {
  const startMs = NOON_MS - 12 * HOUR_MS - daysAgo * DAY_MS;
  return { startMs, endMs: startMs + DAY_MS, stepCount };
}

function buildGlucoseSample(id, value, hoursAgo) {
  return { id, value, time: new Date(NOON_MS - hoursAgo * HOUR_MS) };
}

describe.each([HEALTH_KIT, HEALTH_CONNECT])('$name', (platform) => {
  test('glucose samples of 100, 200 and a copy of the 200 have a mean of 150', async () => {
    await createSyncedPhone(platform, {
      glucoseSamples: [
        buildGlucoseSample('first', 100, 4),
        buildGlucoseSample('second', 200, 2),
        buildGlucoseSample('copy', 200, 2),
      ],
    });

    expect((await getIndicatorChart(user, 'glucose', 'month')).points).toMatchObject([
      { value: 150 },
    ]);
  });

  test('a step record that spans the day has its full total at noon', async () => {
    await createSyncedPhone(platform, { stepRecords: [buildWholeDayRecord(8000)] });

    expect(await listIndicatorValues(user, 'steps')).toEqual([8000]);
  });

  test.each([
    [9000, 4000],
    [4000, 9000],
  ])('a day has 9,000 steps after two phones sync %d and %d', async (firstCount, secondCount) => {
    await createSyncedPhone(platform, { stepRecords: [buildWholeDayRecord(firstCount, 1)] });
    await createSyncedPhone(platform, { stepRecords: [buildWholeDayRecord(secondCount, 1)] });

    expect(await listIndicatorValues(user, 'steps')).toEqual([9000]);
  });

  test('a correction at the source lowers a step total', async () => {
    const stepRecords = [buildWholeDayRecord(9000, 1), buildWholeDayRecord(5000, 2)];
    const { sync } = await createSyncedPhone(platform, { stepRecords });

    stepRecords[0].stepCount = 7000;
    await sync.runSync();

    expect(await listIndicatorValues(user, 'steps')).toEqual([7000, 5000]);
  });

  test('a correction at the source lowers a step total from before a sign-out', async () => {
    const stepRecords = [buildWholeDayRecord(9000, 1), buildWholeDayRecord(5000, 2)];
    const { secureStorage } = await createSyncedPhone(platform, { stepRecords });

    stepRecords[0].stepCount = 7000;
    await createSyncedPhone(platform, { stepRecords }, secureStorage);

    expect(await listIndicatorValues(user, 'steps')).toEqual([7000, 5000]);
  });

  describe('a day that the readable history cuts at noon', () => {
    const stepRecords = [
      buildWholeDayRecord(6000, 29),
      buildWholeDayRecord(8000, 30),
      buildWholeDayRecord(7000, 31),
    ];
    const historyStartTime = new Date(NOON_MS - 30 * DAY_MS);

    test('keeps its full total after access is reduced', async () => {
      const { library, sync } = await createSyncedPhone(platform, { stepRecords });

      library.historyStartTime = historyStartTime;
      await sync.runSync();

      expect(await listIndicatorValues(user, 'steps')).toContain(8000);
    });

    test('keeps its full total after a reinstallation', async () => {
      const { secureStorage } = await createSyncedPhone(platform, { stepRecords });

      await createSyncedPhone(platform, { stepRecords, historyStartTime }, secureStorage);

      expect(await listIndicatorValues(user, 'steps')).toContain(8000);
    });

    test('is omitted from the first import', async () => {
      await createSyncedPhone(platform, { stepRecords, historyStartTime });

      expect(await listIndicatorValues(user, 'steps')).toEqual([6000]);
    });
  });
});

test('a day keeps its full total when HealthKit does not report the start of the history', async () => {
  const stepRecords = [buildWholeDayRecord(8000, 7)];
  const { library, sync } = await createSyncedPhone(HEALTH_KIT, { stepRecords });

  library.historyStartTime = new Date(NOON_MS - 7 * DAY_MS);
  library.getEarliestAuthorizedSampleDates = async () => ({});
  await sync.runSync();

  expect(await listIndicatorValues(user, 'steps')).toEqual([8000]);
});

test('HealthKit syncs the other types while blood pressure has status=shouldRequest', async () => {
  await createSyncedPhone(HEALTH_KIT, {
    isBloodPressureRequested: false,
    glucoseSamples: [buildGlucoseSample('first', 100, 4)],
  });

  expect(await listIndicatorValues(user, 'glucose')).toEqual([100]);
});

test.each([
  [{ metadata: { HKBloodGlucoseMealTime: 1 } }, 'beforeMeal', HEALTH_KIT],
  [{ metadata: { HKBloodGlucoseMealTime: 2 } }, 'afterMeal', HEALTH_KIT],
  [{ metadata: {} }, null, HEALTH_KIT],
  [{ relationToMeal: 0 }, null, HEALTH_CONNECT],
  [{ relationToMeal: 1 }, null, HEALTH_CONNECT],
  [{ relationToMeal: 2 }, 'fasting', HEALTH_CONNECT],
  [{ relationToMeal: 3 }, 'beforeMeal', HEALTH_CONNECT],
  [{ relationToMeal: 4 }, 'afterMeal', HEALTH_CONNECT],
])('a glucose sample with %j has mealContext=%s', async (libraryFields, mealContext, platform) => {
  await createSyncedPhone(platform, {
    glucoseSamples: [{ ...buildGlucoseSample('first', 100, 4), libraryFields }],
  });

  expect(await listIndicatorEntries(user, 'glucose')).toMatchObject([{ mealContext }]);
});
