import { routes } from '@portal/contract/route-table';
import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  getIndicatorChart,
  importHealthSamples,
  listIndicatorEntries,
  listIndicatorValues,
  updateIndicatorEntry,
} from '@portal/test-support/indicators';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createSignedInUser } from '@portal/test-support/users';
import Papa from 'papaparse';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { exportFhirBundle, fetchExport, listResources } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

const GLUCOSE = {
  externalId: 'meter',
  type: 'glucose',
  value: 200,
  measuredAt: '2027-01-10T01:00:00+03:00',
};
const COPY = { ...GLUCOSE, externalId: 'copy' };

let user;

function syncSteps(externalId, value) {
  const measuredAt = '2027-01-10T00:00:00+03:00';
  return importHealthSamples(user, [{ externalId, type: 'steps', value, measuredAt }]);
}

function typeSteps(value) {
  const measuredAt = '2027-01-10T20:00:00+03:00';
  return createIndicatorEntry(server, user, { type: 'steps', value, measuredAt, note: 'Park' });
}

describe('a day with synced totals of 9,000 and 6,000 steps and a typed total of 4,000', () => {
  let call;
  beforeAll(async () => {
    call = await createOpenCall(server);
    user = call.user;
    await syncSteps('first-phone', 9000);
    await syncSteps('second-phone', 6000);
    await typeSteps(4000);
  });

  test('has 9,000 on the tile', async () => {
    const { items } = await user.api.callRoute(routes.listLatestIndicators, { params: user });

    expect(items).toMatchObject([{ value: 9000 }]);
  });

  test('has 9,000 on Home', async () => {
    const { latestIndicators } = await user.api.callRoute(routes.getHomeSummary, { params: user });

    expect(latestIndicators).toMatchObject([{ value: 9000 }]);
  });

  test('has 9,000 and the typed total in the list', async () => {
    expect(await listIndicatorEntries(user, 'steps')).toMatchObject([
      { value: 4000, note: 'Park' },
      { value: 9000 },
    ]);
  });

  test('has 9,000 in the statistics', async () => {
    expect((await getIndicatorChart(user, 'steps', 'week')).statistics).toMatchObject({
      count: 1,
      mean: 9000,
    });
  });

  test.each(['week', 'month'])('has 9,000 in the chart with range=%s', async (range) => {
    expect((await getIndicatorChart(user, 'steps', range)).points).toEqual([
      { date: '2027-01-10', value: 9000, min: 9000, max: 9000 },
    ]);
  });

  test('has 9,000 for the clinician', async () => {
    await saveSharingSelection(call, { indicatorTypes: ['steps'] });

    expect((await call.clinician.listSharedItems()).indicators).toMatchObject([
      { count: 1, latest: { value: 9000 }, value: { mean: 9000, min: 9000, max: 9000 } },
    ]);
  });

  test('has 9,000 and the marked typed total in the CSV export', async () => {
    const response = await fetchExport(server, user, routes.exportIndicatorCsv);
    const { data } = Papa.parse(await response.text(), { header: true, skipEmptyLines: true });

    expect(data).toMatchObject([
      { Value: '9000', 'Not counted': '' },
      { Value: '4000', Note: 'Park', 'Not counted': 'Another total counts for this day' },
    ]);
  });

  test('has 9,000 and the marked typed total in the FHIR export', async () => {
    expect(listResources(await exportFhirBundle(server, user), 'Observation')).toMatchObject([
      { valueQuantity: { value: 9000 } },
      {
        valueQuantity: { value: 4000 },
        note: [{ text: 'Park' }, { text: 'Another total counts for this day' }],
      },
    ]);
  });
});

describe('the step total of a day with 9,000 and 6,000 from two phones', () => {
  beforeEach(async () => {
    user = await createSignedInUser(server);
    await syncSteps('first-phone', 9000);
    await syncSteps('second-phone', 6000);
  });

  test('is 6,000 after the first phone corrects its total to 5,000', async () => {
    await syncSteps('first-phone', 5000);

    expect(await listIndicatorValues(user, 'steps')).toEqual([6000]);
  });

  test('is 9,000 again after a larger typed total is deleted', async () => {
    const { id } = await typeSteps(90_000);

    await deleteIndicatorEntry(user, id);

    expect(await listIndicatorValues(user, 'steps')).toEqual([9000]);
  });

  test('returns from no phone after the user deletes it', async () => {
    const [entry] = await listIndicatorEntries(user, 'steps');
    await deleteIndicatorEntry(user, entry.id);

    await syncSteps('third-phone', 7000);

    expect(await listIndicatorValues(user, 'steps')).toEqual([]);
  });

  test("keeps the user's correction to 5,000", async () => {
    const [entry] = await listIndicatorEntries(user, 'steps');
    await updateIndicatorEntry(user, entry, { value: 5000 });

    await syncSteps('second-phone', 6500);

    expect(await listIndicatorValues(user, 'steps')).toEqual([5000]);
  });
});

describe('a sample and its copy under another id', () => {
  beforeEach(async () => {
    user = await createSignedInUser(server);
    await importHealthSamples(user, [GLUCOSE, COPY]);
  });

  test("count once in the day's mean", async () => {
    await importHealthSamples(user, [{ ...GLUCOSE, externalId: 'other', value: 100 }]);

    expect((await getIndicatorChart(user, 'glucose', 'month')).points).toMatchObject([
      { value: 150 },
    ]);
  });

  test('are one point of the week', async () => {
    expect((await getIndicatorChart(user, 'glucose', 'week')).points).toHaveLength(1);
  });

  test('count once with a later copy whose UTC offset gives another day', async () => {
    const measuredAt = '2027-01-09T22:00:00Z';

    await importHealthSamples(user, [{ ...GLUCOSE, externalId: 'utc-copy', measuredAt }]);

    expect((await getIndicatorChart(user, 'glucose', 'month')).points).toHaveLength(1);
  });

  test.each(['meter', 'copy'])(
    'remain one entry when the source deletes %s',
    async (externalId) => {
      await importHealthSamples(user, [], [externalId]);

      expect(await listIndicatorValues(user, 'glucose')).toEqual([200]);
    },
  );

  test('are edited together', async () => {
    const [entry] = await listIndicatorEntries(user, 'glucose');

    await updateIndicatorEntry(user, entry, { value: 120 });

    expect(await listIndicatorValues(user, 'glucose')).toEqual([120]);
  });

  test('return under no id after the user deletes the entry', async () => {
    const [entry] = await listIndicatorEntries(user, 'glucose');
    await deleteIndicatorEntry(user, entry.id);

    await importHealthSamples(user, [GLUCOSE, COPY, { ...GLUCOSE, externalId: 'new-copy' }]);

    expect(await listIndicatorValues(user, 'glucose')).toEqual([]);
  });
});

describe('samples with the same instant', () => {
  beforeEach(async () => {
    user = await createSignedInUser(server);
  });

  function importSamples(samples) {
    const { measuredAt } = GLUCOSE;
    return importHealthSamples(
      user,
      samples.map((sample, index) => ({ ...sample, measuredAt, externalId: String(index) })),
    );
  }

  test('give one BMI when they are equal weights', async () => {
    await createIndicatorEntry(server, user, { type: 'height', value: 180 });

    await importSamples(Array(2).fill({ type: 'weight', value: 81 }));

    expect(await listIndicatorValues(user, 'bmi')).toEqual([25]);
  });

  test('both count when only the diastolic pressure differs', async () => {
    await importSamples(
      [80, 85].map((diastolic) => ({ type: 'bloodPressure', systolic: 120, diastolic })),
    );

    expect(await listIndicatorValues(user, 'bloodPressure')).toEqual([120, 120]);
  });
});
