import {
  isAcceptedReading,
  type MeasuredType,
  type Reading,
} from '@portal/contract/indicator-rules';
import { convertFromUnit, listUnits } from '@portal/contract/indicator-units';
import { parseDecimal, parseReading, type TypedReading } from './typed-reading';

const CENTIMETRES_PER_METRE = 100;
const MMHG_PER_CMHG = 10;

/** Another interpretation of the typed text. */
interface Candidate {
  reading: Reading;
  unit: string;
}

/** A valid reading that the user may have meant instead of the typed one. */
export interface Correction extends Candidate {
  /** True when the typed text is also plausible in the selected unit. */
  isAmbiguous: boolean;
}

/** What the user has stated in this form. */
export interface UnitConfirmation {
  /** True after the user has selected a unit. A remembered unit does not count. */
  isUnitSelected: boolean;
  /** The text of `value` whose unit the user has confirmed, or that is already saved. */
  confirmedValue: string;
}

/** Swapped values, and centimetres of mercury, as in "12/8". */
function listBloodPressureCandidates({ value, diastolic, unit }: TypedReading): Candidate[] {
  const type = 'bloodPressure';
  const [first, second] = [parseDecimal(value), parseDecimal(diastolic)];
  const readings: Reading[] = [
    { type, value: second, diastolic: first },
    { type, value: first * MMHG_PER_CMHG, diastolic: second * MMHG_PER_CMHG },
  ];

  return readings.map((reading) => ({ reading, unit }));
}

function createMetreCandidate(typedReading: TypedReading): Candidate {
  const value = convertFromUnit(
    'height',
    parseDecimal(typedReading.value) * CENTIMETRES_PER_METRE,
    'cm',
  );
  return { reading: { type: 'height', value, diastolic: null }, unit: 'cm' };
}

/** A glucose meter shows decimals only in mmol/L. */
function hasDecimals(text: string): boolean {
  return /[.,]\d/.test(text);
}

function listCandidates(type: MeasuredType, typedReading: TypedReading): Candidate[] {
  if (type === 'bloodPressure') return listBloodPressureCandidates(typedReading);
  if (typedReading.unit === 'mmol/L' && hasDecimals(typedReading.value)) return [];

  const candidates = listUnits(type)
    .filter((unit) => unit !== typedReading.unit)
    .map((unit) => ({ reading: parseReading(type, { ...typedReading, unit }), unit }));
  return type === 'height' ? [createMetreCandidate(typedReading), ...candidates] : candidates;
}

/** Finds a likely typing error. The form neither saves nor gives advice until it is resolved. */
export function findCorrection(
  type: MeasuredType,
  values: TypedReading & UnitConfirmation,
): Correction | null {
  const candidate = listCandidates(type, values).find(({ reading }) => isAcceptedReading(reading));
  if (!candidate) return null;

  const isAcceptedAsTyped = isAcceptedReading(parseReading(type, values));
  if (type !== 'glucose') return isAcceptedAsTyped ? null : { ...candidate, isAmbiguous: false };

  // The two glucose units lead to opposite advice, so an accepted value needs a confirmation too.
  const isConfirmed =
    values.value === values.confirmedValue || (isAcceptedAsTyped && values.isUnitSelected);
  if (isConfirmed) return null;

  return { ...candidate, isAmbiguous: isAcceptedAsTyped || !hasDecimals(values.value) };
}
