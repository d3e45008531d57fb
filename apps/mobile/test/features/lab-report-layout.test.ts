import { computeRangeBarLayout } from '../../src/features/lab-results/range-bar-layout';
import { sortFlaggedFirst } from '../../src/features/lab-results/sort-flagged-first';

describe('computeRangeBarLayout', () => {
  function getMarkerSide(value, rangeLow, rangeHigh) {
    const { bandStart, bandEnd, markerPosition } = computeRangeBarLayout({
      value,
      comparator: null,
      rangeLow,
      rangeHigh,
    });

    if (!(markerPosition >= 0 && markerPosition <= 1)) return 'off the bar';
    if (markerPosition < bandStart) return 'left of';
    return markerPosition > bandEnd ? 'right of' : 'on';
  }

  test.each([
    [3.5, 3.5, 5.1, 'on'],
    [5.1, 3.5, 5.1, 'on'],
    [5.11, 3.5, 5.1, 'right of'],
    [90_000, 3.5, 5.1, 'right of'],
    [0, 135, 145, 'left of'],
    [-3, -2, 2, 'left of'],
    [0, null, 100, 'on'],
    [-500, null, 100, 'on'],
    [0, null, 0, 'on'],
    [1, null, 0, 'right of'],
    [39, 40, null, 'left of'],
    [90_000, 40, null, 'on'],
  ])('puts %d in the range %s to %s %s the band', (value, rangeLow, rangeHigh, expectedSide) => {
    expect(getMarkerSide(value, rangeLow, rangeHigh)).toBe(expectedSide);
  });

  test('is linear between two limits', () => {
    expect(
      computeRangeBarLayout({ value: 139, comparator: null, rangeLow: 135, rangeHigh: 145 }),
    ).toEqual({ bandStart: 0.25, bandEnd: 0.75, markerPosition: 0.45 });
  });

  test.each([
    ['a text result', { value: null }],
    ['a result such as "< 5"', { comparator: '<' }],
    ['no limits', { rangeLow: null, rangeHigh: null }],
    ['equal limits', { rangeLow: 10 }],
    ['swapped limits', { rangeLow: 11 }],
  ])('returns null for %s', (_description, overrides) => {
    const labValue = { value: 5, comparator: null, rangeLow: 2, rangeHigh: 10, ...overrides };

    expect(computeRangeBarLayout(labValue)).toBeNull();
  });
});

describe('sortFlaggedFirst', () => {
  const CULTURE = [
    { name: 'Organism 1', flag: 'abnormal' },
    { name: 'Ampicillin' },
    { name: 'Organism 2', flag: 'abnormal' },
    { name: 'Ampicillin' },
  ];

  function listSortedNames(values) {
    const defaults = { unit: null, flag: null, rangeLow: null, rangeHigh: null };
    return sortFlaggedFirst(values.map((value) => ({ ...defaults, ...value }))).map(
      ({ name }) => name,
    );
  }

  test("orders critical, flagged and other values, each in the laboratory's order", () => {
    const values = [
      { name: 'Sodium', flag: 'normal' },
      { name: 'Urea', flag: 'high' },
      { name: 'Comment' },
      { name: 'Calcium', flag: 'low' },
      { name: 'Potassium', flag: 'criticalHigh' },
    ];

    expect(listSortedNames(values)).toEqual(['Potassium', 'Urea', 'Calcium', 'Sodium', 'Comment']);
  });

  test('keeps each antibiotic of a culture under its organism', () => {
    expect(listSortedNames(CULTURE)).toEqual(CULTURE.map(({ name }) => name));
  });

  test('moves a flagged value that has limits also when a test repeats', () => {
    const values = [...CULTURE, { name: 'CRP', flag: 'high', rangeHigh: 5 }];

    expect(listSortedNames(values)[0]).toBe('CRP');
  });

  test('takes one name in two units as two tests', () => {
    const values = [
      { name: 'Neutrophils', unit: '%' },
      { name: 'Neutrophils', unit: '10*9/L' },
      { name: 'Blood film', flag: 'abnormal' },
    ];

    expect(listSortedNames(values)[0]).toBe('Blood film');
  });
});
