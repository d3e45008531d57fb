import { createUniqueCode } from './directory.ts';

/** The values of a segment by field number. */
type Fields = Record<number, string>;

export function buildSegment(name: string, fields: Fields): string {
  const values = Array.from(Object.assign([name], fields), (value) => value ?? '');

  // MSH-1 is the field separator itself.
  return (name === 'MSH' ? [name, ...values.slice(2)] : values).join('|');
}

export function buildMessage(type: string, segments: string[], header: Fields = {}): string {
  const msh = buildSegment('MSH', {
    2: '^~\\&',
    3: 'HIS',
    4: 'Test Hospital',
    5: 'PORTAL',
    6: 'GROUP',
    7: '20270111085000+0300',
    9: type,
    10: createUniqueCode(),
    11: 'P',
    12: '2.5.1',
    ...header,
  });
  return `${[msh, ...segments].join('\r')}\r`;
}

export function buildPid(
  { patientNumber }: { patientNumber: string },
  fields: Fields = {},
): string {
  return buildSegment('PID', { 3: `${patientNumber}^^^HOSPITAL^MR`, ...fields });
}

/** By default, a final basic metabolic panel. */
export function buildObr(fields: Fields = {}): string {
  return buildSegment('OBR', {
    3: 'ORDER-1',
    4: '51990-0^Basic metabolic panel^LN',
    7: '20270110083000+0300',
    25: 'F',
    ...fields,
  });
}

/** By default, a final glucose of 90 mg/dL with no range. */
export function buildObx(fields: Fields = {}): string {
  return buildSegment('OBX', {
    2: 'NM',
    3: '2345-7^Glucose^LN',
    5: '90',
    6: 'mg/dL',
    11: 'F',
    ...fields,
  });
}
