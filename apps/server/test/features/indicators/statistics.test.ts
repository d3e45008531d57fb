import { getIndicatorChart, importHealthSamples } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

// Today is 2027-01-11, so a week starts on 2027-01-05 and the previous one on 2026-12-29.
const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function buildSample(measuredAt, attributes) {
  return { externalId: measuredAt, measuredAt, ...attributes };
}

function buildPressure(localTime, systolic, diastolic) {
  return buildSample(`${localTime}:00+03:00`, { type: 'bloodPressure', systolic, diastolic });
}

async function getStatistics(type, range = 'week') {
  return (await getIndicatorChart(user, type, range)).statistics;
}

test.each(['week', 'year'])(
  'three days of three morning 140/90 and three evening 130/80 give 135/85 with range=%s',
  async (range) => {
    await importHealthSamples(
      user,
      ['2027-01-08', '2027-01-09', '2027-01-10'].flatMap((date) => [
        ...['07:00', '07:02', '07:04'].map((time) => buildPressure(`${date}T${time}`, 140, 90)),
        ...['20:00', '20:02', '20:04'].map((time) => buildPressure(`${date}T${time}`, 130, 80)),
      ]),
    );

    expect(await getStatistics('bloodPressure', range)).toEqual({
      count: 18,
      mean: 135,
      min: 130,
      max: 140,
      diastolicMean: 85,
      diastolicMin: 80,
      diastolicMax: 90,
      morning: { count: 9, mean: 140, diastolicMean: 90 },
      evening: { count: 9, mean: 130, diastolicMean: 80 },
      change: null,
      inTargetCount: null,
    });
  },
);

test('the mean weights entries, not days', async () => {
  await importHealthSamples(user, [
    buildPressure('2027-01-09T08:00', 120, 70),
    buildPressure('2027-01-09T09:00', 120, 70),
    buildPressure('2027-01-10T08:00', 150, 101),
  ]);

  expect(await getStatistics('bloodPressure')).toMatchObject({ mean: 130, diastolicMean: 80.33 });
});

test.each([
  ['03:59:59+03:00', []],
  ['04:00:00+03:00', ['morning']],
  ['11:59:59+03:00', ['morning']],
  ['12:00:00+03:00', []],
  ['16:59:59+03:00', []],
  ['17:00:00+03:00', ['evening']],
  ['23:59:59+03:00', ['evening']],
  ['08:00:00-08:00', ['morning']],
  ['20:00:00-08:00', ['evening']],
])('an entry at %s counts in %j', async (time, expectedDayParts) => {
  await importHealthSamples(user, [
    buildSample(`2027-01-09T${time}`, { type: 'pulse', value: 70 }),
  ]);

  const statistics = await getStatistics('pulse');

  expect(['morning', 'evening'].filter((dayPart) => statistics[dayPart])).toEqual(expectedDayParts);
});

test('a step total has no part of the day', async () => {
  await importHealthSamples(user, [
    buildSample('2027-01-09T20:00:00+03:00', { type: 'steps', value: 9000 }),
  ]);

  expect(await getStatistics('steps')).toMatchObject({ count: 1, evening: null });
});

test('the change of a week compares it with the seven days before it', async () => {
  await importHealthSamples(user, [
    buildPressure('2026-12-28T23:59', 200, 110),
    buildPressure('2026-12-29T00:00', 150, 80),
    buildPressure('2027-01-04T23:59', 140, 80),
    buildPressure('2027-01-05T00:00', 139, 84),
  ]);

  expect((await getStatistics('bloodPressure')).change).toEqual({ mean: -6, diastolicMean: 4 });
});

test('a period without entries has a count of 0 and no mean or change', async () => {
  await importHealthSamples(user, [buildPressure('2027-01-04T08:00', 140, 80)]);

  expect(await getStatistics('bloodPressure')).toMatchObject({
    count: 0,
    mean: null,
    change: null,
  });
});
