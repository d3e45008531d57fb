import { routes } from '@portal/contract/route-table';
import {
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function getTrend({ api, profileId }, valueId: string) {
  return api.callRoute(routes.getLabTrend, { params: { profileId, valueId } });
}

test('lists the results of one test, latest first', async () => {
  const { id } = await user.publishValues(
    { valueQuantity: buildQuantity(101), effectiveDateTime: '2026-01-05' },
    { valueQuantity: buildQuantity(94), effectiveDateTime: '2026-06-05' },
    { code: { text: 'Sodium' } },
  );

  expect((await getTrend(user, id)).values).toMatchObject([{ value: 94 }, { value: 101 }]);
});

test('keeps the results in another unit in a separate trend', async () => {
  const { id } = await user.publishValues({}, { valueQuantity: buildQuantity(5, 'mmol/L') });

  expect(await getTrend(user, id)).toMatchObject({
    unit: 'mg/dL',
    values: [{ value: 90 }],
    otherUnits: [{ unit: 'mmol/L' }],
  });
});

test('joins two spellings of a unit that have the same UCUM code', async () => {
  const { id } = await user.publishValues(
    {},
    { valueQuantity: { ...buildQuantity(95), unit: 'mg/dl' } },
  );

  expect((await getTrend(user, id)).values).toHaveLength(2);
});

test.each([
  { system: 'http://terminology.hl7.org/CodeSystem/data-absent-reason', code: 'unknown' },
  { system: 'http://terminology.hl7.org/CodeSystem/v3-NullFlavor', code: 'UNK' },
])('separates two tests that both have the placeholder code $code', async (coding) => {
  const { id } = await user.publishValues(
    { code: { coding: [coding], text: 'Zinc' } },
    { code: { coding: [coding], text: 'Copper' } },
  );

  expect((await getTrend(user, id)).values).toMatchObject([{ name: 'Zinc' }]);
});

test('omits a cancelled result', async () => {
  const { id } = await user.publishValues({}, { status: 'cancelled' });

  expect((await getTrend(user, id)).values).toMatchObject([{ status: 'final' }]);
});

test('omits the values of a retracted report', async () => {
  const { id } = await user.publishValues({});
  const { report } = await publishLabReport(server, user.patientNumber, [
    { valueQuantity: buildQuantity(900) },
  ]);

  await user.publishResources({ ...report, status: 'entered-in-error' });

  expect((await getTrend(user, id)).values).toMatchObject([{ value: 90 }]);
});

test('lists an Observation once when two reports share it', async () => {
  const observation = buildObservation();
  await user.publishResources(observation, buildReport([observation]), buildReport([observation]));
  const [, { values }] = await listLabReports(user);

  expect((await getTrend(user, values[0].id)).values).toHaveLength(1);
});
