import { validateTargetForm } from '../../src/features/indicators/target-form-values';

function validateForm(type, unit, values, savedTarget = null) {
  return validateTargetForm(
    { min: '', max: '', diastolicMin: '', diastolicMax: '', ...values },
    { type, unit, savedTarget, formatNumber: String, t: (key, options) => ({ key, ...options }) },
  );
}

test.each([
  ['glucose', '7,8', 'mmol/L', 140],
  ['temperature', '99.5', '°F', 37.5],
  ['steps', '10.000', 'steps', 10_000],
])('reads the %s limit "%s" %s as %d', (type, max, unit, expected) => {
  expect(validateForm(type, unit, { max }).values).toMatchObject({ min: null, max: expected });
});

test('an unchanged 5.6 mmol/L keeps the saved 100 mg/dL', () => {
  const { values } = validateForm('glucose', 'mmol/L', { min: '5.6', max: '8' }, { min: 100 });

  expect(values.min).toBe(100);
});

test.each(['140', 'high'])('states the accepted range in mmol/L for "%s"', (max) => {
  expect(validateForm('glucose', 'mmol/L', { max }).errors.max.message).toEqual({
    key: 'indicators.form.outOfRange',
    min: '1.1',
    max: '33.3',
  });
});
