import { findCorrection } from '../../src/features/indicators/reading-correction';

function findFormCorrection(type, values) {
  return findCorrection(type, {
    diastolic: '',
    inches: '',
    isUnitSelected: false,
    confirmedValue: '',
    ...values,
  });
}

test.each([
  ['glucose', '5,5', 'mg/dL', 'mmol/L', 99],
  ['glucose', '120', 'mmol/L', 'mg/dL', 120],
  ['temperature', '98.6', '°C', '°F', 37],
  ['temperature', '37', '°F', '°C', 37],
  ['height', '180', 'in', 'cm', 180],
  ['height', '1,80', 'cm', 'cm', 180],
])(
  'corrects the %s "%s" in %s to a reading in %s',
  (type, value, unit, expectedUnit, expectedValue) => {
    expect(findFormCorrection(type, { value, unit })).toMatchObject({
      unit: expectedUnit,
      reading: { value: expectedValue },
    });
  },
);

test.each([
  ['80', '120'],
  ['12', '8'],
])('corrects the blood pressure %s/%s to 120/80', (value, diastolic) => {
  const { reading } = findFormCorrection('bloodPressure', { value, diastolic, unit: 'mmHg' });

  expect(reading).toMatchObject({ value: 120, diastolic: 80 });
});

test.each([
  ['22', 'mg/dL'],
  ['22.5', 'mg/dL'],
  ['15', 'mg/dL'],
  ['22', 'mmol/L'],
  ['45', 'mmol/L'],
])('asks for the unit of a glucose of %s when %s is remembered', (value, unit) => {
  expect(findFormCorrection('glucose', { value, unit }).isAmbiguous).toBe(true);
});

test('does not ask for the unit of 22 after the user has selected mmol/L', () => {
  expect(
    findFormCorrection('glucose', { value: '22', unit: 'mmol/L', isUnitSelected: true }),
  ).toBeNull();
});

test.each([
  ['glucose', '48', 'mg/dL'],
  ['glucose', '700', 'mg/dL'],
  ['glucose', '2.5', 'mmol/L'],
  ['glucose', '22.5', 'mmol/L'],
  ['weight', '81', 'kg'],
  ['height', '2', 'in'],
])('has no correction for the %s %s %s', (type, value, unit) => {
  expect(findFormCorrection(type, { value, unit })).toBeNull();
});
