import { createHl7Error } from '../hl7-error.ts';
import { lookUpCode } from '../parsing/look-up-code.ts';
import type { SegmentGroup } from '../parsing/message.ts';
import type { Segment } from '../parsing/segment.ts';
import type { TimeReader } from '../parsing/times.ts';
import { getConceptKey, readConcept } from './coded-elements.ts';
import { readLines, readObservationValue, TEXT_VALUE_TYPES } from './read-observation-value.ts';
import { isValueWithheld } from './release-rules.ts';
import type { ConceptElement, ObservationElements, ResultStatus } from './report-state.ts';

export type SentStatus = ResultStatus | 'unverified';

// HL7 table 0085, for OBX-11.
const STATUS_BY_CODE: Record<string, SentStatus | 'notResult'> = {
  I: 'registered',
  R: 'unverified',
  P: 'preliminary',
  S: 'preliminary',
  F: 'final',
  U: 'final',
  V: 'final',
  A: 'amended',
  B: 'appended',
  C: 'corrected',
  X: 'cancelled',
  D: 'entered-in-error',
  W: 'entered-in-error',
  N: 'notResult',
  O: 'notResult',
};
const STATUSES_WITHOUT_VALUE: SentStatus[] = ['registered', 'cancelled'];

/** One OBX segment with its notes. */
export interface Result {
  obx: Segment;
  key: string;
  code: ConceptElement;
  status: ResultStatus;
  note: string;
}

export function readNotes(segments: Segment[]): string {
  return segments
    .filter(({ name }) => name === 'NTE')
    .map((nte) => readLines(nte, 3))
    .join('\n')
    .trim();
}

export function isUnverifiedValue(obx: Segment): boolean {
  return lookUpCode(STATUS_BY_CODE, obx.getField(11)) === 'unverified';
}

/** Returns undefined for an OBX that changes nothing: order details, a link, or an unverified value. */
export function readValueStatus(
  obx: Segment,
  reportStatus: SentStatus | undefined,
): ResultStatus | undefined {
  const status = lookUpCode(STATUS_BY_CODE, obx.getField(11)) ?? reportStatus ?? 'unknown';
  if (status === 'notResult' || obx.getField(2).getCode() === 'RP') return undefined;
  if (status === 'entered-in-error') return status;

  if (status !== 'unverified' && reportStatus !== 'unverified') return status;
  return isValueWithheld(obx) ? 'preliminary' : undefined;
}

export function readResult(
  { first: obx, rest }: SegmentGroup,
  reportStatus: SentStatus | undefined,
): Result[] {
  const status = readValueStatus(obx, reportStatus);
  if (!status) return [];

  const codeField = obx.getField(3);
  const code = readConcept(codeField);
  if (!code) throw createHl7Error('missingField', codeField.location, 'Expected a code or a name');

  const key = JSON.stringify([getConceptKey(code), obx.getField(4).getText().trim()]);
  return [{ obx, key, code, status, note: readNotes(rest) }];
}

function readInterpretations(obx: Segment): ConceptElement[] {
  // The import spells out a code that has no text.
  return obx
    .listRepetitions(8)
    .filter((field) => field.getText().trim())
    .map((field) => ({ coding: readConcept(field)?.coding, text: field.getComponent(2) }));
}

export function convertResult(
  { obx, code, status, note }: Result,
  timeReader: TimeReader,
): ObservationElements {
  const elements = {
    code,
    effectiveDateTime: timeReader.readTime(obx.getField(14)),
    note: note ? [{ text: note }] : undefined,
  };
  if (STATUSES_WITHOUT_VALUE.includes(status)) return elements;

  const rangeText = readLines(obx, 7).trim();
  return {
    ...elements,
    ...readObservationValue(obx, timeReader),
    referenceRange: rangeText ? [{ text: rangeText }] : undefined,
    interpretation: readInterpretations(obx),
  };
}

export function hasEmbeddedFile({ obx, status }: Result): boolean {
  return obx.getField(2).getCode() === 'ED' && !STATUSES_WITHOUT_VALUE.includes(status);
}

export function isText({ obx }: Result): boolean {
  return TEXT_VALUE_TYPES.includes(obx.getField(2).getCode());
}

export function isFinalization({ obx }: Result): boolean {
  return obx.getField(11).getCode() === 'U' && !readLines(obx, 5).trim() && !isValueWithheld(obx);
}
