import { addDays } from '@portal/contract/calendar-dates';
import {
  getIndicatorChart,
  importHealthSamples,
  saveIndicatorTarget,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const TODAY = '2027-01-11';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function importSamples(type, samples) {
  return importHealthSamples(
    user,
    samples.map((sample, index) => ({
      type,
      externalId: String(index),
      measuredAt: '2027-01-10T08:00:00+03:00',
      ...sample,
    })),
  );
}

function importDailyPressures(dayCount) {
  return importSamples(
    'bloodPressure',
    Array.from({ length: dayCount }, (_item, daysAgo) => ({
      systolic: 170.123,
      diastolic: 110.456,
      measuredAt: `${addDays(TODAY, -daysAgo)}T00:00:00+03:00`,
    })),
  );
}

test.each([
  ['week', 7],
  ['month', 30],
  ['threeMonths', 90],
  ['year', 365],
])('range=%s covers %d days up to today', async (range, dayCount) => {
  await importDailyPressures(400);

  const { startDate, endDate, points } = await getIndicatorChart(user, 'bloodPressure', range);

  expect([startDate, endDate]).toEqual([addDays(TODAY, 1 - dayCount), TODAY]);
  expect(points).toHaveLength(dayCount);
});

test('a full year of blood pressure with a target is under 30 kB', async () => {
  // A UTC offset of +14:00 adds a 366th day.
  await server.clock.setTime(`${TODAY}T20:00:00+03:00`);
  const times = Array.from({ length: 400 }, (_item, daysAgo) => [
    `${addDays(TODAY, 1 - daysAgo)}T05:00:00+14:00`,
    `${addDays(TODAY, -daysAgo)}T20:00:00+14:00`,
  ]).flat();
  await importSamples(
    'bloodPressure',
    times.map((measuredAt, index) => ({
      measuredAt,
      systolic: 170 + Math.sin(index),
      diastolic: 110 + Math.sin(index),
    })),
  );
  await saveIndicatorTarget(user, 'bloodPressure', {
    min: 150,
    max: 180,
    diastolicMin: 100,
    diastolicMax: 120,
  });

  const chart = await getIndicatorChart(user, 'bloodPressure', 'year');

  expect(chart.points).toHaveLength(366);
  expect(JSON.stringify(chart).length).toBeLessThan(30_000);
});

test('a day has the mean, minimum and maximum of both pressures', async () => {
  await importSamples('bloodPressure', [
    { systolic: 120, diastolic: 80 },
    { systolic: 190, diastolic: 100 },
  ]);

  expect((await getIndicatorChart(user, 'bloodPressure', 'month')).points).toEqual([
    { date: '2027-01-10', value: 155, min: 120, max: 190, diastolic: [90, 80, 100] },
  ]);
});

test('a week shows each entry at its local time', async () => {
  await importSamples('pulse', [
    { value: 90, measuredAt: '2027-01-10T21:15:00-05:00' },
    { value: 60, measuredAt: '2027-01-10T08:00:00-05:00' },
  ]);

  expect((await getIndicatorChart(user, 'pulse', 'week')).points).toMatchObject([
    { date: '2027-01-10', time: '08:00', value: 60 },
    { date: '2027-01-10', time: '21:15', value: 90 },
  ]);
});

test('a week with more than 100 entries shows days', async () => {
  const samples = Array.from({ length: 101 }, (_item, index) => ({ value: 50 + index }));
  await importSamples('heartRate', samples);

  expect((await getIndicatorChart(user, 'heartRate', 'week')).points).toEqual([
    { date: '2027-01-10', value: 100, min: 50, max: 150 },
  ]);
});

test("includes an entry whose own date is after the hospital's today", async () => {
  await server.clock.setTime('2027-01-11T20:00:00+03:00');
  await importSamples('pulse', [{ value: 70, measuredAt: '2027-01-12T05:00:00+13:00' }]);

  expect(await getIndicatorChart(user, 'pulse', 'month')).toMatchObject({
    endDate: '2027-01-12',
    points: [{ date: '2027-01-12' }],
  });
});
