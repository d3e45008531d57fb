import { combineOrigins, type RecordOrigin } from '../../../profiles/record-origin-repository.ts';
import { assertWithinLimit } from '../hl7-error.ts';
import type { Segment } from '../parsing/segment.ts';

const MAX_ORIGIN_COUNT = 200;

const KIND_BY_FIELD: [segmentName: string, fieldNumber: number, RecordOrigin['kind']][] = [
  ['PV1', 3, 'unit'],
  ['PV1', 7, 'doctor'],
  ['PV1', 10, 'unit'],
  ['PV1', 19, 'visit'],
  ['ORC', 12, 'doctor'],
  ['OBR', 16, 'doctor'],
  ['TXA', 5, 'doctor'],
  ['TXA', 9, 'doctor'],
];

/** The units, doctors and visits that `segments` name as the source of a result or document. */
export function readOrigins(segments: Segment[]): RecordOrigin[] {
  const namedOrigins = KIND_BY_FIELD.flatMap(([segmentName, fieldNumber, kind]) =>
    segments
      .filter(({ name }) => name === segmentName)
      .flatMap((segment) => segment.listRepetitions(fieldNumber))
      .map((field) => ({ kind, code: field.getComponent(1) }))
      .filter(({ code }) => code),
  );

  const origins = combineOrigins(namedOrigins);
  assertWithinLimit(origins.length, MAX_ORIGIN_COUNT, 'units, doctors and visits');
  return origins;
}
