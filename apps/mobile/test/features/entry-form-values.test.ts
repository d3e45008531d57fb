import { MINUTE_MS } from '@portal/contract/durations';
import { INDICATOR_UNITS } from '@portal/contract/indicator-rules';
import { validateEntryForm } from '../../src/features/indicators/entry-form-values';
import { FakeClock } from '../support/fakes/fake-clock';

const NEW_YORK_MEASURED_AT = '2025-01-10T08:00:42-05:00';

function validateForm(type, values, context = {}) {
  const clock = new FakeClock();
  clock.timeZone = 'Europe/Berlin';
  clock.now = () => new Date('2026-01-10T12:10:00+01:00');

  return validateEntryForm(
    {
      unit: INDICATOR_UNITS[type],
      value: '72',
      diastolic: '',
      inches: '',
      date: '2025-01-10',
      time: '08:00',
      note: '',
      ...values,
    },
    {
      type,
      initialMeasuredAt: '2025-01-10T08:00:42+01:00',
      clock,
      clockLeadMs: 0,
      formatNumber: String,
      t: (key) => key,
      ...context,
    },
  );
}

test.each([
  ['weight', '8,5', 8.5],
  ['temperature', '36,6', 36.6],
  ['weight', ' 81.25 ', 81.25],
  ['weight', '3,250', 3.25],
  ['weight', '81.23456', 81.23],
  ['pulse', '72.6', 73],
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

test.each([
  ['5', '11', 180.3],
  ['6', '', 182.9],
  ['', '20,5', 52.1],
])('reads "%s" ft "%s" in as %d cm', (value, inches, expected) => {
  expect(validateForm('height', { unit: 'in', value, inches }).values.value).toBe(expected);
});

test.each([
  ['5.9', ''],
  ['5', '13'],
  ['', ''],
])('refuses "%s" ft "%s" in', (value, inches) => {
  const { errors } = validateForm('height', { unit: 'in', value, inches });

  expect(errors.value.message).toBe('indicators.form.invalidFeetAndInches');
});

test('refuses a glucose of 22 until its unit is confirmed', () => {
  const { errors } = validateForm('glucose', { value: '22' });

  expect(errors.value.message).toBe('indicators.form.unconfirmedUnit');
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
  const { values } = validateForm('pulse', {}, { initialMeasuredAt: NEW_YORK_MEASURED_AT });

  expect(values.measuredAt).toBe(NEW_YORK_MEASURED_AT);
});

test('keeps the offset of an entry from another time zone when its time is edited', () => {
  const { values } = validateForm(
    'pulse',
    { time: '08:05' },
    { initialMeasuredAt: NEW_YORK_MEASURED_AT },
  );

  expect(values.measuredAt).toBe('2025-01-10T08:05:00.000-05:00');
});

test("replaces the time that a fast clock shows with the server's time", () => {
  const { values } = validateForm(
    'pulse',
    { date: '2026-01-10', time: '12:10' },
    { clockLeadMs: 10 * MINUTE_MS },
  );

  expect(values.measuredAt).toBe('2026-01-10T12:00:00.000+01:00');
});

test.each([
  ['2025-03-30', '01:30', '2025-03-30T01:30:00.000+01:00'],
  ['2025-03-30', '02:30', '2025-03-30T03:30:00.000+02:00'],
  ['2025-03-30', '09:00', '2025-03-30T09:00:00.000+02:00'],
  ['2025-10-26', '02:30', '2025-10-26T02:30:00.000+02:00'],
])('resolves %s %s in Berlin to %s', (date, time, expected) => {
  expect(validateForm('pulse', { date, time }).values.measuredAt).toBe(expected);
});
