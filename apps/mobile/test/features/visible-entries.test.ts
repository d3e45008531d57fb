import { mergeEntries, mergeLatestEntries } from '../../src/features/indicators/visible-entries';

function buildStoredEntry(type, value) {
  return { id: `stored ${type}`, type, value, measuredAt: '2027-01-10T00:00:00+03:00' };
}

function buildQueuedEntry(type, value, { status = 'pending', date = '2027-01-10' } = {}) {
  return { id: 'queued', status, payload: { type, value, measuredAt: `${date}T20:00:00+03:00` } };
}

test('a pending height of 180 cm gives an earlier weight of 81 kg a BMI of 25', () => {
  const storedEntries = [buildStoredEntry('weight', 81), buildStoredEntry('bmi', 29.4)];

  expect(mergeLatestEntries(storedEntries, [buildQueuedEntry('height', 180)])).toContainEqual(
    expect.objectContaining({ type: 'bmi', value: 25 }),
  );
});

describe('with a stored total of 9,000 steps', () => {
  const storedEntries = [buildStoredEntry('steps', 9000)];

  test.each([
    [4000, '2027-01-10', 9000],
    [9500, '2027-01-10', 9500],
    [4000, '2027-01-11', 4000],
  ])('a pending total of %d on %s gives the tile %d', (value, date, expectedValue) => {
    expect(
      mergeLatestEntries(storedEntries, [buildQueuedEntry('steps', value, { date })]),
    ).toMatchObject([{ value: expectedValue }]);
  });

  test.each([
    ['pending', 9500, [9500]],
    ['pending', 4000, [4000, 9000]],
    ['rejected', 9500, [9500, 9000]],
  ])('a %s total of %d gives the list %j', (status, value, expectedValues) => {
    const entries = mergeEntries(storedEntries, [buildQueuedEntry('steps', value, { status })]);

    expect(entries.map((entry) => entry.value)).toEqual(expectedValues);
  });
});
