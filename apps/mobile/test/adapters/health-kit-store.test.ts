import type { QuantitySample, QueryStatisticsResponse } from '@kingstinct/react-native-healthkit';
import { createHealthKitStore } from '../../src/adapters/health-kit-store';
import { FakeClock } from '../support/fakes/fake-clock';

const START_TIME = new Date('2027-01-01T00:00:00+03:00');
const SAMPLE_TIME = new Date('2027-01-10T08:00:00+03:00');

let healthKit, store;

beforeEach(() => {
  healthKit = {
    AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
    isHealthDataAvailable: jest.fn(() => true),
    requestAuthorization: jest.fn(async () => true),
    getRequestStatusForAuthorization: jest.fn(),
    getEarliestAuthorizedSampleDates: jest.fn(async () => ({})),
    queryQuantitySamplesWithAnchor: jest.fn(async () => buildResponse({})),
    queryCorrelationSamplesWithAnchor: jest.fn(),
    queryStatisticsCollectionForQuantity: jest.fn(),
  };
  store = createHealthKitStore(healthKit, new FakeClock());
});

function buildSample(attributes: Partial<QuantitySample>): Partial<QuantitySample> {
  return { uuid: 'sample-1', startDate: SAMPLE_TIME, quantity: 70, ...attributes };
}

function buildResponse(attributes) {
  return { samples: [], deletedSamples: [], newAnchor: 'new-anchor', ...attributes };
}

function readChanges(type, cursor = null) {
  return store.readChanges({ type, startTime: START_TIME, cursor });
}

test.each([
  ['weight', { kg: 81, preferred: 178.6 }, 81],
  ['glucose', { 'mg/dL': 126, preferred: 7 }, 126],
  ['bodyFat', { '%': 0.25, preferred: 0.25 }, 25],
  ['heartRate', { 'count/min': 72, preferred: 1.2 }, 72],
])("reads %s in the app's unit, not the preferred one", async (type, quantityByUnit, expected) => {
  healthKit.queryQuantitySamplesWithAnchor.mockImplementation(async (_identifier, { unit }) =>
    buildResponse({ samples: [buildSample({ quantity: quantityByUnit[unit ?? 'preferred'] })] }),
  );

  expect((await readChanges(type)).samples).toEqual([
    { externalId: 'sample-1', time: SAMPLE_TIME, value: expected },
  ]);
});

test.each([
  [undefined, undefined],
  [1, 'beforeMeal'],
  [2, 'afterMeal'],
])('reads HKBloodGlucoseMealTime=%s as mealContext=%s', async (mealTime, expected) => {
  const sample = buildSample({ quantity: 126, metadata: { HKBloodGlucoseMealTime: mealTime } });
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue(buildResponse({ samples: [sample] }));

  expect((await readChanges('glucose')).samples[0].mealContext).toBe(expected);
});

test.each([
  ['mmHg', 120, 75],
  ['kPa', 16, 10],
])('reads a blood pressure correlation in %s as one sample', async (unit, systolic, diastolic) => {
  const objects = Object.entries({ Diastolic: diastolic, Systolic: systolic }).map(
    ([name, quantity]) =>
      buildSample({ quantityType: `HKQuantityTypeIdentifierBloodPressure${name}`, quantity, unit }),
  );
  healthKit.queryCorrelationSamplesWithAnchor.mockResolvedValue(
    buildResponse({ correlations: [{ uuid: 'cuff-1', startDate: SAMPLE_TIME, objects }] }),
  );

  expect((await readChanges('bloodPressure')).samples).toMatchObject([
    { externalId: 'cuff-1', value: expect.closeTo(120, 1), diastolic: expect.closeTo(75, 1) },
  ]);
});

test('pages through 2,500 samples by anchor', async () => {
  const samples = Array.from({ length: 2500 }, (_item, index) => buildSample({ uuid: `${index}` }));
  healthKit.queryQuantitySamplesWithAnchor.mockImplementation(async (_identifier, options) => {
    const startIndex = Number(options.anchor ?? 0);
    const pageSamples = samples.slice(startIndex, startIndex + options.limit);
    return buildResponse({ samples: pageSamples, newAnchor: `${startIndex + pageSamples.length}` });
  });

  const pages = [await readChanges('heartRate')];
  while (pages.at(-1).hasMore) pages.push(await readChanges('heartRate', pages.at(-1).nextCursor));

  expect(pages.map((page) => page.samples.length)).toEqual([1000, 1000, 500, 0]);
});

test('reports deleted samples', async () => {
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue(
    buildResponse({ deletedSamples: [{ uuid: 'sample-1' }] }),
  );

  expect(await readChanges('weight', 'anchor')).toMatchObject({
    deletedExternalIds: ['sample-1'],
    nextCursor: 'new-anchor',
  });
});

test('does not advance the anchor on an empty page, which may be a denied read', async () => {
  expect(await readChanges('weight')).toMatchObject({ nextCursor: null, hasMore: false });
});

describe('with an anchor that is no longer valid', () => {
  beforeEach(() => {
    healthKit.queryQuantitySamplesWithAnchor.mockImplementation(async (_identifier, { anchor }) => {
      if (anchor) throw new Error('Failed to decode the anchor');
      return buildResponse({ samples: [buildSample({})] });
    });
  });

  test('reads from the start', async () => {
    expect(await readChanges('weight', 'expired')).toMatchObject({
      samples: [{ externalId: 'sample-1' }],
      nextCursor: 'new-anchor',
    });
  });

  test('does not set isRestarted, which would delete the samples that a denied read hides', async () => {
    expect(await readChanges('weight', 'expired')).not.toHaveProperty('isRestarted');
  });
});

test('reads step totals of whole local days from a statistics query', async () => {
  const sumQuantity = { quantity: 4000, unit: 'count' };
  const statistics: QueryStatisticsResponse[] = [
    { startDate: new Date('2026-12-31T00:00:00+03:00'), sumQuantity, sources: [] },
    { startDate: new Date('2027-01-01T00:00:00+03:00'), sumQuantity, sources: [] },
    { startDate: new Date('2027-01-02T00:00:00+03:00'), sources: [] },
  ];
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue(statistics);

  expect(await store.readDailySteps(START_TIME, SAMPLE_TIME)).toEqual([
    { date: '2027-01-01', stepCount: 4000 },
  ]);
});

test('requests read access to quantity types only', async () => {
  await store.requestAccess();

  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: Array(7).fill(expect.stringMatching(/^HKQuantityTypeIdentifier/)),
  });
});

test('reports a device without health data as unavailable', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await store.requestAccess()).toBe('unavailable');
});

test('lists no readable type before the user has been asked', async () => {
  const { shouldRequest } = healthKit.AuthorizationRequestStatus;
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

  expect(await store.listReadableTypes()).toEqual([]);
});
