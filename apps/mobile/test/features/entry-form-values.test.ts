import { validateEntryForm } from '../../src/features/indicators/entry-form-values';
import { FakeClock } from '../support/fakes/fake-clock';

const INITIAL_MEASURED_AT = '2025-01-10T08:00:42-05:00';

function validateForm(type, values) {
  const clock = new FakeClock();
  clock.timeZone = 'Europe/Berlin';

  return validateEntryForm(
    { value: '72', diastolic: '', date: '2025-01-10', time: '08:00', note: '', ...values },
    { type, initialMeasuredAt: INITIAL_MEASURED_AT, clock, t: (key) => key },
  );
}

test.each([
  ['weight', '8,5', 8.5],
  ['temperature', '36,6', 36.6],
  ['weight', ' 81.25 ', 81.25],
  ['weight', '3,250', 3.25],
  ['steps', '10,000', 10_000],
  ['steps', '10.000', 10_000],
])('reads the %s "%s" as %d', (type, value, expected) => {
  expect(validateForm(type, { value }).values.value).toBe(expected);
});

test.each([
  ['weight', ''],
  ['weight', '8,5,1'],
  ['weight', '1e2'],
  ['weight', '8 5'],
  ['height', '1,80'],
  ['steps', ''],
  ['steps', '10,5'],
])('states the accepted range for the %s "%s"', (type, value) => {
  expect(validateForm(type, { value }).errors.value.message).toBe('indicators.form.outOfRange');
});

test('reports each blood pressure value at its own field', () => {
  const { errors } = validateForm('bloodPressure', { value: '12', diastolic: '8' });

  expect(Object.keys(errors)).toEqual(['value', 'diastolic']);
});

test('refuses a future time', () => {
  const { errors } = validateForm('pulse', { date: '2199-01-01' });

  expect(errors.time.message).toBe('indicators.form.futureTime');
});

test('keeps the instant and its offset when the date and time are unchanged', () => {
  expect(validateForm('pulse', {}).values.measuredAt).toBe(INITIAL_MEASURED_AT);
});

test.each([
  ['2025-03-30', '01:30', '2025-03-30T01:30:00.000+01:00'],
  ['2025-03-30', '02:30', '2025-03-30T03:30:00.000+02:00'],
  ['2025-03-30', '09:00', '2025-03-30T09:00:00.000+02:00'],
  ['2025-10-26', '02:30', '2025-10-26T02:30:00.000+02:00'],
])('resolves %s %s in Berlin to %s', (date, time, expected) => {
  expect(validateForm('pulse', { date, time }).values.measuredAt).toBe(expected);
});
