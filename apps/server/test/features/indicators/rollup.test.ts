import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  getIndicatorChart,
  importHealthSamples,
  listIndicatorEntries,
  saveIndicatorTarget,
  updateIndicatorEntry,
} from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

// Two days, their first and last seconds, and the extreme offsets make entries share days.
const measuredAt = fc
  .tuple(
    fc.constantFrom('2027-01-05T', '2027-01-06T'),
    fc.constantFrom('00:00:00', '08:30:00', '23:59:59'),
    fc.constantFrom('Z', '+03:00', '+14:00', '-12:00'),
  )
  .map((parts) => parts.join(''));

const measurement = fc.oneof(
  // Few values at one instant make copies and competing step totals.
  fc.record({
    type: fc.constantFrom('weight', 'steps'),
    value: fc.constantFrom(70, 80),
    measuredAt: fc.constantFrom('2027-01-05T21:00:00Z', '2027-01-06T00:00:00+03:00'),
  }),
  fc.record({
    type: fc.constantFrom('weight', 'height'),
    value: fc.integer({ min: 500, max: 2000 }).map((tenths) => tenths / 10),
    measuredAt,
  }),
  fc.record({
    type: fc.constant('bloodPressure'),
    systolic: fc.integer({ min: 101, max: 260 }),
    diastolic: fc.integer({ min: 30, max: 100 }),
    measuredAt,
  }),
);

const operation = fc.record({
  name: fc.constantFrom('create', 'import', 'edit', 'delete', 'deleteAtSource', 'saveTarget'),
  targetIndex: fc.nat(3),
  attributes: measurement,
});

async function applyOperation(user, { name, targetIndex, attributes }) {
  const externalId = String(targetIndex);
  if (name === 'create') return createIndicatorEntry(server, user, attributes);
  if (name === 'import') return importHealthSamples(user, [{ ...attributes, externalId }]);
  if (name === 'deleteAtSource') return importHealthSamples(user, [], [externalId]);
  if (name === 'saveTarget')
    return saveIndicatorTarget(user, 'weight', { max: 60 + 10 * targetIndex });

  const entries = await listIndicatorEntries(user, attributes.type);
  const entry = entries[targetIndex % entries.length];
  if (!entry) return;

  return name === 'edit'
    ? updateIndicatorEntry(user, entry, attributes)
    : deleteIndicatorEntry(user, entry.id);
}

function aggregateValues(prefix, values) {
  const hasValues = !values.includes(null);

  return {
    [`${prefix}Sum`]: sumValues(values),
    [`${prefix}Min`]: hasValues ? Math.min(...values) : null,
    [`${prefix}Max`]: hasValues ? Math.max(...values) : null,
  };
}

function sumValues(values) {
  if (values.length === 0 || values.includes(null)) return null;
  return expect.closeTo(values.reduce((sum, value) => sum + value));
}

function aggregateDayPart(dayPart, dayEntries, timePattern) {
  const entries = dayEntries.filter((entry) => timePattern.test(entry.measuredAt));

  return {
    [`${dayPart}Count`]: entries.length,
    [`${dayPart}ValueSum`]: sumValues(entries.map((entry) => entry.value)),
    [`${dayPart}DiastolicSum`]: sumValues(entries.map((entry) => entry.diastolic)),
  };
}

function omitSmallerStepTotals(dayEntries) {
  if (dayEntries[0].type !== 'steps') return dayEntries;
  return dayEntries.toSorted((first, second) => second.value - first.value).slice(0, 1);
}

async function aggregateEntries(user) {
  const { target } = await getIndicatorChart(user, 'weight', 'week');
  const isOutOfTarget = ({ type, value }) => target && type === 'weight' && value > target.max;
  const types = ['weight', 'height', 'bmi', 'bloodPressure', 'steps'];
  const entries = await Promise.all(types.map((type) => listIndicatorEntries(user, type)));
  const entriesByDay = Map.groupBy(
    entries.flat(),
    (entry) => `${entry.type} ${entry.measuredAt.slice(0, 10)}`,
  );

  const aggregateByDay = {};
  for (const [day, listedEntries] of entriesByDay) {
    const dayEntries = omitSmallerStepTotals(listedEntries);
    const values = dayEntries.map((entry) => entry.value);
    const diastolicValues = dayEntries.map((entry) => entry.diastolic);
    aggregateByDay[day] = expect.objectContaining({
      entryCount: dayEntries.length,
      ...aggregateValues('value', values),
      ...aggregateValues('diastolic', diastolicValues),
      ...aggregateDayPart('morning', dayEntries, /T08/),
      ...aggregateDayPart('evening', dayEntries, /T2[13]/),
      outOfTargetCount: dayEntries.filter(isOutOfTarget).length,
    });
  }
  return aggregateByDay;
}

async function readRollup({ profileId }) {
  const rows = await server.database
    .selectFrom('indicatorDays')
    .selectAll()
    .where('profileId', '=', profileId)
    .execute();

  return Object.fromEntries(rows.map((row) => [`${row.type} ${row.localDate}`, row]));
}

test('the rollup equals the raw aggregate after any inserts, edits and deletions', async () => {
  const property = fc.asyncProperty(
    fc.array(measurement, { maxLength: 10 }),
    fc.array(operation, { minLength: 1, maxLength: 14, size: 'max' }),
    async (initialSamples, operations) => {
      const user = await createSignedInUser(server);
      await importHealthSamples(
        user,
        initialSamples.map((sample, index) => ({ ...sample, externalId: String(index) })),
      );

      for (const nextOperation of operations) await applyOperation(user, nextOperation);

      expect(await readRollup(user)).toEqual(await aggregateEntries(user));
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 40 });
}, 120_000);
