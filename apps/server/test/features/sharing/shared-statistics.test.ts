import { createIndicatorEntry } from '@portal/test-support/indicators';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

/** Shares `entries` on 11 January 2027, and returns what the clinician reads. */
async function shareEntries(type, entries) {
  const call = await createOpenCall(server);
  for (const entry of entries) await createIndicatorEntry(server, call.user, { type, ...entry });
  await saveSharingSelection(call, { indicatorTypes: [type] });

  return (await call.clinician.listSharedItems()).indicators[0];
}

test('computes the count, mean, minimum and maximum over entries, not days', async () => {
  const indicator = await shareEntries('pulse', [
    { value: 60, measuredAt: '2027-01-09T08:00:00+03:00' },
    { value: 70, measuredAt: '2027-01-09T20:00:00+03:00' },
    { value: 110, measuredAt: '2027-01-10T08:00:00+03:00' },
  ]);

  expect(indicator).toMatchObject({
    count: 3,
    value: { mean: 80, min: 60, max: 110 },
    diastolic: null,
  });
});

test('summarizes systolic and diastolic pressure separately', async () => {
  const indicator = await shareEntries('bloodPressure', [
    { systolic: 120, diastolic: 90 },
    { systolic: 150, diastolic: 70 },
  ]);

  expect(indicator).toMatchObject({
    value: { mean: 135, min: 120, max: 150 },
    diastolic: { mean: 80, min: 70, max: 90 },
  });
});

test('counts the highest step total of each day once', async () => {
  const indicator = await shareEntries('steps', [
    { value: 1000, measuredAt: '2027-01-09T12:00:00+03:00' },
    { value: 4000, measuredAt: '2027-01-09T22:00:00+03:00' },
    { value: 6000, measuredAt: '2027-01-10T22:00:00+03:00' },
  ]);

  expect(indicator).toMatchObject({ count: 2, value: { mean: 5000, min: 4000, max: 6000 } });
});

test('limits the statistics to the last 90 days', async () => {
  const indicator = await shareEntries('weight', [
    { value: 95, measuredAt: '2026-10-13T23:59:00+03:00' },
    { value: 81, measuredAt: '2026-10-14T00:00:00+03:00' },
  ]);

  expect(indicator).toMatchObject({ count: 1, value: { max: 81 } });
});

test('gives only the latest reading when the period has no entry', async () => {
  const entry = { value: 180, measuredAt: '2025-05-01T09:00:00+03:00' };

  expect(await shareEntries('height', [entry])).toMatchObject({
    count: 0,
    value: null,
    latest: entry,
  });
});

test('lists a shared indicator that has no entries', async () => {
  expect(await shareEntries('glucose', [])).toEqual({
    type: 'glucose',
    count: 0,
    value: null,
    diastolic: null,
    latest: null,
  });
});
