import { createRelative } from '@portal/test-support/family';
import {
  createIndicatorEntry,
  deleteIndicatorTarget,
  getIndicatorChart,
  importHealthSamples,
  saveIndicatorTarget,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import {
  exportFhirBundle,
  exportRecordArchive,
  listResources,
  validateFhirBundle,
} from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const PRESSURE_TARGET = { min: 110, max: 135, diastolicMin: 65, diastolicMax: 85 };

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function createPulseEntries(values) {
  for (const value of values) await createIndicatorEntry(server, user, { type: 'pulse', value });
}

async function getInTargetCount(type) {
  return (await getIndicatorChart(user, type, 'year')).statistics.inTargetCount;
}

test.each([
  [110, 65, 1],
  [135, 85, 1],
  [109, 70, 0],
  [136, 70, 0],
  [120, 64, 0],
  [120, 86, 0],
])(
  '%d/%d gives %d in a target of 110-135 over 65-85',
  async (systolic, diastolic, expectedCount) => {
    await saveIndicatorTarget(user, 'bloodPressure', PRESSURE_TARGET);

    await createIndicatorEntry(server, user, { type: 'bloodPressure', systolic, diastolic });

    expect(await getInTargetCount('bloodPressure')).toBe(expectedCount);
  },
);

test('a replaced target applies to the stored entries', async () => {
  await saveIndicatorTarget(user, 'pulse', { max: 60 });
  await createPulseEntries([60, 70, 80]);

  await saveIndicatorTarget(user, 'pulse', { min: 70 });

  expect(await getInTargetCount('pulse')).toBe(2);
});

test('a new target counts a sample and its copy once', async () => {
  const sample = { type: 'glucose', value: 200, measuredAt: '2027-01-10T08:00:00+03:00' };
  await importHealthSamples(
    user,
    ['meter', 'copy'].map((externalId) => ({ ...sample, externalId })),
  );

  await saveIndicatorTarget(user, 'glucose', { max: 140 });

  expect(await getInTargetCount('glucose')).toBe(0);
});

test('a deleted target leaves the chart', async () => {
  await saveIndicatorTarget(user, 'pulse', { max: 90 });

  await deleteIndicatorTarget(user, 'pulse');

  expect(await getIndicatorChart(user, 'pulse', 'week')).toMatchObject({
    target: null,
    statistics: { inTargetCount: null },
  });
});

test('a target belongs to one profile and type', async () => {
  const relative = await createRelative(server, user);

  await saveIndicatorTarget(relative, 'bloodPressure', PRESSURE_TARGET);

  expect((await getIndicatorChart(relative, 'bloodPressure', 'week')).target).toEqual(
    PRESSURE_TARGET,
  );
  expect((await getIndicatorChart(relative, 'pulse', 'week')).target).toBeNull();
  expect((await getIndicatorChart(user, 'bloodPressure', 'week')).target).toBeNull();
});

test.each([
  ['pulse', {}, 'max'],
  ['pulse', { min: 90, max: 60 }, 'max'],
  ['pulse', { max: 90, diastolicMax: 80 }, 'diastolicMax'],
  ['glucose', { min: 4 }, 'min'],
  ['bmi', { max: 250 }, 'max'],
  ['bloodPressure', { diastolicMin: 90, diastolicMax: 60 }, 'diastolicMax'],
  ['bloodPressure', { max: 85, diastolicMax: 135 }, 'diastolicMax'],
])('refuses the %s target %j at %s', async (type, target, field) => {
  await expect(saveIndicatorTarget(user, type, target)).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringMatching(`^${field}: `),
  });
});

test('the archive has the target with its unit', async () => {
  await saveIndicatorTarget(user, 'bloodPressure', PRESSURE_TARGET);

  const files = await exportRecordArchive(server, user);

  expect(JSON.parse(files['indicator-targets.json'])).toEqual([
    { type: 'bloodPressure', unit: 'mmHg', ...PRESSURE_TARGET },
  ]);
});

test('the FHIR export has the target as a valid Goal', async () => {
  await saveIndicatorTarget(user, 'bloodPressure', { min: 110, max: 135, diastolicMax: 85 });

  const bundle = await exportFhirBundle(server, user);

  expect(validateFhirBundle(bundle)).toEqual([]);
  expect(listResources(bundle, 'Goal')[0].target).toMatchObject([
    {
      measure: { coding: [{ code: '8480-6' }] },
      detailRange: { low: { value: 110 }, high: { value: 135 } },
    },
    { measure: { coding: [{ code: '8462-4' }] }, detailRange: { high: { value: 85 } } },
  ]);
});
