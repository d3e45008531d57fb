import {
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
} from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

const specimen = {
  resourceType: 'Specimen',
  id: '1',
  collection: { collectedDateTime: '2026-10-05T07:00:00+03:00' },
};
const encounter = {
  resourceType: 'Encounter',
  id: '1',
  period: { start: '2026-10-01T12:00:00+03:00' },
};
const undatedCorrection = {
  status: 'corrected',
  effectiveDateTime: undefined,
  issued: '2026-11-20T10:00:00+03:00',
};

test('a correction with only an issue time keeps the date of its value', async () => {
  const observation = buildObservation();
  await user.publishResources(buildReport([observation]), observation);

  await user.publishResources({
    ...observation,
    ...undatedCorrection,
    valueQuantity: buildQuantity(95),
  });

  expect(await listLabReports(user)).toMatchObject([
    { values: [{ value: 95, effectiveAt: observation.effectiveDateTime }] },
  ]);
});

test('a correction with only an issue time keeps the date of its report', async () => {
  const report = buildReport([], { conclusion: 'No growth' });
  await user.publishResources(report);

  await user.publishResources({ ...report, ...undatedCorrection });

  expect(await listLabReports(user)).toMatchObject([
    { status: 'amended', effectiveAt: report.effectiveDateTime },
  ]);
});

test.each([
  ['specimen', { specimen: { reference: 'Specimen/1' } }, '2026-10-05T07:00:00+03:00'],
  [
    'contained specimen',
    { specimen: { reference: '#1' }, contained: [specimen] },
    '2026-10-05T07:00:00+03:00',
  ],
  ['issue time', { issued: '2026-10-06T09:00:00+03:00' }, '2026-10-06T09:00:00+03:00'],
  ['encounter', {}, '2026-10-01T12:00:00+03:00'],
])('an undated Observation takes the date of its %s', async (_source, elements, effectiveAt) => {
  const observation = buildObservation({
    effectiveDateTime: undefined,
    encounter: { reference: 'Encounter/1' },
    ...elements,
  });

  await user.publishResources(observation, specimen, encounter);

  expect(await listLabReports(user)).toMatchObject([{ effectiveAt, values: [{ effectiveAt }] }]);
});

test('an invalid Encounter does not refuse a dated Observation', async () => {
  const result = await user.publishResources(
    buildObservation({ encounter: { reference: 'Encounter/1' } }),
    { ...encounter, period: { start: '2026' } },
  );

  expect(result.observations.imported).toBe(1);
});
