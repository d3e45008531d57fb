import type { IndicatorType, MeasuredType, Reading } from '@portal/contract/indicator-rules';
import {
  convertFromUnit,
  convertToUnit,
  INCHES_PER_FOOT,
  splitInches,
} from '@portal/contract/indicator-units';

/** The text of the form's number fields. */
export interface TypedReading {
  unit: string;
  /** The systolic pressure for blood pressure, and the feet when `unit` is `in`. */
  value: string;
  diastolic: string;
  inches: string;
}

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;
const GROUPED_INTEGER_PATTERN = /^(\d+|\d{1,3}([.,\s]\d{3})+)$/;

/** A comma or a point is the decimal separator. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function parseGroupedInteger(text: string): number {
  return GROUPED_INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** In a step count, a comma or a point groups thousands. */
export function parseTypedNumber(type: IndicatorType, text: string): number {
  return type === 'steps' ? parseGroupedInteger(text) : parseDecimal(text);
}

/** Either field can be empty, as in `6 ft` and `70 in`. */
function parseTotalInches({ value, inches }: TypedReading): number {
  const footCount = parseDecimal(value.trim() || '0');
  const inchCount = parseDecimal(inches.trim() || '0');

  // 5.9 ft can mean 5 ft 9 in or 5 ft 10.8 in.
  if (!Number.isInteger(footCount)) return NaN;
  if (footCount > 0 && inchCount >= INCHES_PER_FOOT) return NaN;

  return footCount * INCHES_PER_FOOT + inchCount;
}

function parseValue(type: MeasuredType, typedReading: TypedReading): number {
  if (typedReading.unit === 'in') return parseTotalInches(typedReading);
  return parseTypedNumber(type, typedReading.value);
}

/** Returns the reading in the API's unit and precision, with NaN for text that is not a number. */
export function parseReading(type: MeasuredType, typedReading: TypedReading): Reading {
  const { unit, diastolic } = typedReading;

  return {
    type,
    value: convertFromUnit(type, parseValue(type, typedReading), unit),
    diastolic:
      type === 'bloodPressure' ? convertFromUnit(type, parseDecimal(diastolic), unit) : null,
  };
}

/** Without `reading`, the fields are empty. */
export function formatTypedReading(
  reading: Reading | undefined,
  unit: string,
  formatNumber: (value: number) => string,
): TypedReading {
  const emptyFields = { unit, value: '', diastolic: '', inches: '' };
  if (!reading) return emptyFields;

  const value = convertToUnit(reading.type, reading.value, unit);
  if (unit === 'in') {
    const { feet, inches } = splitInches(value);
    return { ...emptyFields, value: formatNumber(feet), inches: formatNumber(inches) };
  }

  const diastolic =
    reading.diastolic === null
      ? ''
      : formatNumber(convertToUnit(reading.type, reading.diastolic, unit));
  return { ...emptyFields, value: formatNumber(value), diastolic };
}

export function hasSameText(first: TypedReading, second: TypedReading): boolean {
  return (
    first.value === second.value &&
    first.diastolic === second.diastolic &&
    first.inches === second.inches
  );
}
