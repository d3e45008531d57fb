import type { LabFlag, LabValue } from '@portal/contract/lab-results';
import type { Concept } from './fhir-schemas.ts';

// Codes of HL7's ObservationInterpretation system, most severe first.
const INTERPRETATION_FLAGS: { code: string; flag: LabFlag }[] = [
  { code: 'HH', flag: 'criticalHigh' },
  { code: 'LL', flag: 'criticalLow' },
  { code: 'AA', flag: 'critical' },
  { code: 'H', flag: 'high' },
  { code: 'HU', flag: 'high' },
  { code: 'L', flag: 'low' },
  { code: 'LU', flag: 'low' },
  { code: 'A', flag: 'abnormal' },
  { code: 'N', flag: 'normal' },
];

export function findInterpretationFlag(...interpretations: Concept[]): LabFlag | undefined {
  // In a local code system the same letter can mean something else, such as N for negative.
  const codes = interpretations
    .flatMap(({ coding }) => coding)
    .filter(({ system }) => !system || system.includes('hl7.org/'))
    .map(({ code }) => code);

  return INTERPRETATION_FLAGS.find(({ code }) => codes.includes(code))?.flag;
}

export function findInterpretationCode(labFlag: LabFlag | null): string | undefined {
  return INTERPRETATION_FLAGS.find(({ flag }) => flag === labFlag)?.code;
}

/**
 * Compares a value with its range, whose limits count as normal. A value with a comparator, such
 * as `< 5`, gets a flag only when every number that it can stand for has that flag.
 */
export function computeRangeFlag({
  value,
  comparator,
  rangeLow,
  rangeHigh,
}: Pick<LabValue, 'value' | 'comparator' | 'rangeLow' | 'rangeHigh'>): LabFlag | null {
  if (value === null || (rangeLow === null && rangeHigh === null)) return null;

  const low = rangeLow ?? -Infinity;
  const high = rangeHigh ?? Infinity;
  if (low > high) return null;

  if (comparator === '<' || comparator === '<=') {
    if (value < low || (value === low && comparator === '<')) return 'low';
    // A result under a detection limit is not negative, so it satisfies a lower limit of 0.
    return value <= high && (rangeLow === null || rangeLow === 0) ? 'normal' : null;
  }
  if (comparator === '>' || comparator === '>=') {
    if (value > high || (value === high && comparator === '>')) return 'high';
    return value >= low && rangeHigh === null ? 'normal' : null;
  }

  if (value < low) return 'low';
  return value > high ? 'high' : 'normal';
}
