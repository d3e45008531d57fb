import { createHl7Error } from '../hl7-error.ts';
import type { Segment } from '../parsing/segment.ts';
import type { Cell } from '../translated-row.ts';

const RECORD_NUMBER_TYPES = ['MR', 'MRN'];

/** Reads PID-3 or MRG-1. Two record numbers are refused, because either could be another patient's. */
export function readPatientNumber(segment: Segment): Cell<string> {
  const fieldNumber = segment.name === 'MRG' ? 1 : 3;
  const { location } = segment.getField(fieldNumber);

  const identifiers = segment.listRepetitions(fieldNumber).filter((field) => field.getComponent(1));
  const recordNumbers = identifiers.filter((field) =>
    RECORD_NUMBER_TYPES.includes(field.getCode(5)),
  );
  const candidates = recordNumbers.length > 0 ? recordNumbers : identifiers;
  const [value, otherValue] = new Set(candidates.map((field) => field.getComponent(1)));

  if (!value) throw createHl7Error('missingField', location, 'Expected a patient number');
  if (otherValue) {
    const message = `Expected 1 identifier of type MR or MRN, found ${recordNumbers.length}`;
    throw createHl7Error('invalidValue', location, message);
  }
  return { value, location };
}
