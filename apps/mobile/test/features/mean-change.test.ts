import { describeChange } from '../../src/features/indicators/mean-change';

const formatNumber = (value) => value.toLocaleString('en-GB');

test.each([
  [-6, -4, 'lower', '6/4'],
  [3, 0, 'higher', '3/0'],
  [0.2, -0.3, 'same', '0/0'],
  [3, -2, 'mixed', '+3/−2'],
])('a pressure change of %d/%d is %s by %s', (mean, diastolicMean, direction, amount) => {
  const reading = { type: 'bloodPressure', value: 138, diastolic: 87 };

  expect(describeChange(reading, { mean, diastolicMean }, 'mmHg', formatNumber)).toEqual({
    direction,
    amount,
  });
});

test('a rise of 1 °C is 1.8 °F', () => {
  const reading = { type: 'temperature', value: 38, diastolic: null };

  expect(describeChange(reading, { mean: 1, diastolicMean: null }, '°F', formatNumber).amount).toBe(
    '1.8',
  );
});
