import type { RecordOrigin } from '../../../profiles/record-origin-repository.ts';
import type { Segment } from '../parsing/segment.ts';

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
  return KIND_BY_FIELD.flatMap(([segmentName, fieldNumber, kind]) =>
    segments
      .filter(({ name }) => name === segmentName)
      .flatMap((segment) => segment.listRepetitions(fieldNumber))
      .map((field) => ({ kind, code: field.getComponent(1) }))
      .filter(({ code }) => code),
  );
}
