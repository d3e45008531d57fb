import { routes } from '@portal/contract/route-table';
import {
  createIndicatorEntry,
  importHealthSamples,
  listIndicatorEntries,
  updateIndicatorEntry,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { exportFhirBundle, fetchExport, listResources } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const FASTING_GLUCOSE = {
  type: 'glucose',
  value: 96,
  mealContext: 'fasting',
  measuredAt: '2027-01-10T07:00:00+03:00',
};

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function listMealContexts() {
  return (await listIndicatorEntries(user, 'glucose')).map((entry) => entry.mealContext);
}

describe.each([
  ['afterMeal', 'afterMeal'],
  [null, null],
  [undefined, 'fasting'],
])('mealContext=%s turns a stored "fasting" into %s', (mealContext, expectedContext) => {
  test('in an edit', async () => {
    const entry = await createIndicatorEntry(server, user, FASTING_GLUCOSE);

    await updateIndicatorEntry(user, entry, { mealContext });

    expect(await listMealContexts()).toEqual([expectedContext]);
  });

  test('in a repeated sample', async () => {
    await importHealthSamples(user, [{ ...FASTING_GLUCOSE, externalId: 'meter' }]);

    await importHealthSamples(user, [{ ...FASTING_GLUCOSE, externalId: 'meter', mealContext }]);

    expect(await listMealContexts()).toEqual([expectedContext]);
  });
});

test.each([
  ['first', 'second'],
  ['second', 'first'],
])(
  'the sample %j with a meal context hides its copy %j without one',
  async (externalId, copyId) => {
    await importHealthSamples(user, [
      { ...FASTING_GLUCOSE, externalId },
      { ...FASTING_GLUCOSE, externalId: copyId, mealContext: null },
    ]);

    expect(await listMealContexts()).toEqual(['fasting']);
  },
);

test('refuses a meal context for a pulse', async () => {
  await expect(
    createIndicatorEntry(server, user, { ...FASTING_GLUCOSE, type: 'pulse' }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

test('the CSV export has the meal context', async () => {
  await createIndicatorEntry(server, user, FASTING_GLUCOSE);

  const response = await fetchExport(server, user, routes.exportIndicatorCsv);

  expect(Papa.parse(await response.text(), { header: true }).data[0]).toMatchObject({
    Meal: 'Fasting',
  });
});

test('the FHIR export has the meal context', async () => {
  await createIndicatorEntry(server, user, FASTING_GLUCOSE);

  expect(listResources(await exportFhirBundle(server, user), 'Observation')).toMatchObject([
    { valueQuantity: { value: 96 }, component: [{ valueCodeableConcept: { text: 'Fasting' } }] },
  ]);
});
