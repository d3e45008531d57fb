import type { GetChangesResults, RecordResult } from 'react-native-health-connect';
import { createHealthConnectStore } from '../../src/adapters/health-connect-store';
import { FakeClock } from '../support/fakes/fake-clock';

const START_TIME = new Date('2027-01-01T00:00:00+03:00');
const TIME = '2027-01-10T05:00:00Z';

const RECORD = {
  metadata: { id: 'record-1' },
  time: TIME,
  zoneOffset: { id: '+03:00', totalSeconds: 10_800 },
};
const BODY_FAT_RECORD: RecordResult<'BodyFat'> = { ...RECORD, percentage: 25 };
const HEART_RATE_RECORD: RecordResult<'HeartRate'> = {
  metadata: { id: 'record-1' },
  startTime: TIME,
  endTime: '2027-01-10T05:01:00Z',
  samples: [
    { time: TIME, beatsPerMinute: 70 },
    { time: '2027-01-10T05:01:00Z', beatsPerMinute: 75 },
  ],
};

let healthConnect, store;

beforeEach(() => {
  healthConnect = {
    SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
    getSdkStatus: jest.fn(async () => 3),
    initialize: jest.fn(async () => true),
    requestPermission: jest.fn(async () => []),
    getGrantedPermissions: jest.fn(async () => []),
    getChanges: jest.fn(async () => buildChanges({ nextChangesToken: 'first-token' })),
    readRecords: jest.fn(async () => ({ records: [], pageToken: null })),
    aggregateGroupByPeriod: jest.fn(),
  };
  store = createHealthConnectStore(healthConnect, {
    ...new FakeClock(),
    now: () => new Date(TIME),
  });
});

function buildChanges(attributes: Partial<GetChangesResults>): GetChangesResults {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'next-token',
    changesTokenExpired: false,
    hasMore: false,
    ...attributes,
  };
}

function readPage(type, cursor = null) {
  return store.readChanges({ type, startTime: START_TIME, cursor });
}

async function readPageAfterImport(type, changes: Partial<GetChangesResults>) {
  const { nextCursor } = await readPage(type);
  healthConnect.getChanges.mockResolvedValueOnce(buildChanges(changes));
  return readPage(type, nextCursor);
}

test.each([
  ['weight', { weight: { inKilograms: 81, inPounds: 178.6 } }, { value: 81 }],
  [
    'glucose',
    { level: { inMillimolesPerLiter: 7, inMilligramsPerDeciliter: 126 } },
    { value: 126 },
  ],
  ['bodyFat', { percentage: 25 }, { value: 25 }],
  [
    'bloodPressure',
    { systolic: { inMillimetersOfMercury: 120 }, diastolic: { inMillimetersOfMercury: 80 } },
    { value: 120, diastolic: 80 },
  ],
])("reads %s in the app's unit", async (type, fields, expected) => {
  healthConnect.readRecords.mockResolvedValue({ records: [{ ...RECORD, ...fields }] });

  expect((await readPage(type)).samples).toEqual([
    { externalId: 'record-1', time: new Date(TIME), utcOffsetMinutes: 180, ...expected },
  ]);
});

test.each([
  [1, undefined],
  [2, 'fasting'],
  [3, 'beforeMeal'],
  [4, 'afterMeal'],
])('reads relationToMeal=%i as mealContext=%s', async (relationToMeal, expected) => {
  const record = { ...RECORD, level: { inMilligramsPerDeciliter: 126 }, relationToMeal };
  healthConnect.readRecords.mockResolvedValue({ records: [record] });

  expect((await readPage('glucose')).samples[0].mealContext).toBe(expected);
});

test('gives each sample of a heart rate record its own id', async () => {
  healthConnect.readRecords.mockResolvedValue({ records: [HEART_RATE_RECORD] });

  expect((await readPage('heartRate')).samples).toMatchObject([
    { externalId: `record-1#${Date.parse(TIME)}`, value: 70 },
    { externalId: `record-1#${Date.parse(TIME) + 60_000}`, value: 75 },
  ]);
});

test.each([null, ''])('pages through 2,500 records until pageToken=%p', async (lastToken) => {
  const records = Array(2500).fill(BODY_FAT_RECORD);
  healthConnect.readRecords.mockImplementation(async (_type, { pageToken = '0', pageSize }) => {
    const endIndex = Number(pageToken) + pageSize;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : lastToken,
    };
  });

  const pages = [await readPage('bodyFat')];
  while (pages.at(-1).hasMore) pages.push(await readPage('bodyFat', pages.at(-1).nextCursor));

  expect(pages.map((page) => page.samples.length)).toEqual([1000, 1000, 500]);
});

test('continues from the token that it took before the import', async () => {
  healthConnect.readRecords.mockImplementation(async () => {
    healthConnect.getChanges.mockResolvedValue(buildChanges({ nextChangesToken: 'late-token' }));
    return { records: [] };
  });

  await readPageAfterImport('weight', {});

  expect(healthConnect.getChanges).toHaveBeenLastCalledWith({ changesToken: 'first-token' });
});

test('reports deleted records', async () => {
  const page = await readPageAfterImport('weight', { deletionChanges: [{ recordId: 'record-1' }] });

  expect(page.deletedExternalIds).toEqual(['record-1']);
});

test('replaces all samples of an edited heart rate record', async () => {
  const page = await readPageAfterImport('heartRate', {
    upsertionChanges: [{ record: { ...HEART_RATE_RECORD, recordType: 'HeartRate' } }],
  });

  expect(page).toMatchObject({
    deletedExternalIds: ['record-1'],
    samples: [{ value: 70 }, { value: 75 }],
  });
});

test('imports again when the changes token has expired', async () => {
  healthConnect.readRecords.mockResolvedValue({ records: [BODY_FAT_RECORD] });

  const page = await readPageAfterImport('bodyFat', { changesTokenExpired: true });

  expect(page).toMatchObject({ samples: [{ externalId: 'record-1' }], isRestarted: true });
});

test('requests a new changes token when the token has expired', async () => {
  await readPageAfterImport('bodyFat', { changesTokenExpired: true });

  expect(healthConnect.getChanges).toHaveBeenLastCalledWith({ recordTypes: ['BodyFat'] });
});

test('reads aggregated step totals and omits a day without data', async () => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([
    {
      startTime: '2027-01-01T00:00',
      result: { COUNT_TOTAL: 4000, dataOrigins: ['watch', 'phone'] },
    },
    { startTime: '2027-01-02T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } },
  ]);

  expect(await store.readDailySteps(START_TIME, new Date(TIME))).toEqual([
    { date: '2027-01-01', stepCount: 4000 },
  ]);
});

test('reports a denial when no read permission is granted', async () => {
  expect(await store.requestAccess()).toBe('denied');
});

test('lists only the granted types as readable', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'write', recordType: 'Weight' },
  ]);

  expect(await store.listReadableTypes()).toEqual(['steps']);
});

test('reports a phone without Health Connect as unavailable', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(healthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE);

  expect(await store.requestAccess()).toBe('unavailable');
});
