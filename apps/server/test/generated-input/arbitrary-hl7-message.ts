import { buildMessage, buildObr, buildObx, buildPid, buildSegment } from '@portal/test-support/hl7';
import { createPdf } from '@portal/test-support/pdf';
import * as fc from 'fast-check';
import { corruptSomeBodies } from './arbitrary-bytes.ts';

const TIMES = [
  '20270110',
  '202701101000',
  '20270110100000.1234-0500',
  '20270231',
  '19000101',
  '190001010000',
  '99991231',
  '209912312359-1400',
  '202701102460',
  '202701101000+9900',
];
const NUMBERS = [
  '0',
  '-.5',
  '1.020',
  '4,500',
  '1E99',
  '9'.repeat(30),
  '<5',
  '>^1',
  '^1^:^8',
  '^5^-^2',
  '<>^1',
];
const FILES = [
  `^application^pdf^Base64^${createPdf().toString('base64')}`,
  '^TEXT^HTML^A^<p>a',
  '^TEXT^^Base64^AAAA',
  '^^^Hex^0',
  '^^^Base64^====',
  '^^^^',
];
const OTHER_VALUES = [
  '',
  '""',
  ' ',
  '^',
  '~',
  '&',
  '\\',
  '\\X00\\',
  '\\XEDA080\\',
  '\\.br\\',
  '__proto__',
  'constructor',
  '#N/A',
  '{\\rtf1 a}',
  'İ😀',
  'a~b',
  'x'.repeat(600),
];
const CONFIDENTIALITY_CODES = ['R', 'V', 'N'];
const UNCHANGED_SEGMENTS_WEIGHT = 5;

/** Keeps most fields, and replaces some with a likely value from `valuesByField` or with any other. */
function buildArbitraryFields(valuesByField: Record<number, string[]>) {
  const replacement = fc
    .constantFrom(...Object.entries(valuesByField))
    .chain(([fieldNumber, values]) =>
      fc.tuple(
        fc.constant(fieldNumber),
        fc.oneof(fc.constantFrom('', ...values), fc.constantFrom(...OTHER_VALUES, ...values)),
      ),
    );

  return fc.oneof(fc.constant([]), fc.array(replacement, { maxLength: 2 })).map(Object.fromEntries);
}

function buildArbitrarySegment(name: string, fields, valuesByField) {
  return buildArbitraryFields(valuesByField).map((changes) =>
    buildSegment(name, { ...fields, ...changes }),
  );
}

const obx = fc
  .tuple(
    fc.constantFrom({}, { 2: 'TX', 3: 'TXT', 5: 'a~b' }, { 2: 'ED', 3: 'PDF', 5: FILES[0] }),
    buildArbitraryFields({
      2: ['SN', 'ST', 'CWE', 'TS', 'NR', 'RP', 'ED'],
      3: ['K^Potassium'],
      4: ['1', '2'],
      5: [...NUMBERS, ...FILES],
      6: ['10^9/L'],
      7: ['1-2', '>5'],
      8: ['HH', 'R'],
      11: [...'CDWUXIPR'],
      14: TIMES,
      26: ['SWTH', 'SID'],
    }),
  )
  .map(([fields, changes]) => buildObx({ ...fields, ...changes }));

const nte = buildArbitrarySegment('NTE', { 3: 'Note', 4: 'PI' }, { 3: [] });

function buildArbitraryContent(patientNumber: string, doctorCode: string) {
  const pid = buildArbitraryFields({ 3: ['NEW'], 5: ['A^B'], 13: ['^^^a@b.example'] }).map(
    (changes) => buildPid({ patientNumber }, changes),
  );
  const newPid = buildArbitrarySegment(
    'PID',
    { 3: 'NEW', 5: 'A^B', 7: '19800101', 19: '30000000002' },
    { 3: [], 5: [], 7: TIMES, 13: [], 19: [] },
  );
  const mrg = buildArbitrarySegment('MRG', { 1: 'NEW' }, { 1: [patientNumber] });
  const sch = buildArbitrarySegment(
    'SCH',
    { 2: 'A', 9: '30', 10: 'min', 11: '^^^202701141000' },
    {
      2: ['B'],
      8: ['VIDEO'],
      9: NUMBERS,
      10: ['h'],
      11: TIMES.map((time) => `^^^${time}`),
      25: ['Complete', 'Waitlist'],
    },
  );
  const aip = buildArbitrarySegment('AIP', { 3: doctorCode }, { 2: ['D'], 3: [] });
  const orc = buildArbitrarySegment('ORC', { 1: 'RE' }, { 28: CONFIDENTIALITY_CODES });
  const obr = buildArbitraryFields({
    3: ['B'],
    4: [],
    7: TIMES,
    22: TIMES,
    24: ['RAD'],
    25: [...'PCXRID'],
  }).map(buildObr);
  const txa = buildArbitrarySegment(
    'TXA',
    { 2: 'DS', 12: 'A', 13: 'B' },
    { 2: [], 4: TIMES, 12: ['B'], 18: CONFIDENTIALITY_CODES, 19: ['UN'] },
  );

  return fc.oneof(
    fc.tuple(fc.constant('ADT^A08'), fc.oneof(pid, newPid)),
    fc.tuple(fc.constant('ADT^A40'), pid, mrg),
    fc.tuple(fc.constantFrom('SIU^S12', 'SIU^S14', 'SIU^S15', 'SIU^S26'), sch, nte, pid, aip),
    fc.tuple(fc.constant('ORU^R01'), pid, orc, obr, nte, obx),
    fc.tuple(fc.constant('ORU^R01'), pid, obr, obx, nte, obx, obr, obx),
    fc.tuple(fc.constantFrom('MDM^T02', 'MDM^T10', 'MDM^T11'), pid, txa, obx, obx),
  );
}

/** Generates one message of any used type, with changed fields, missing segments or corrupted bytes. */
export function buildArbitraryMessage(patientNumber: string, doctorCode: string) {
  const message = buildArbitraryContent(patientNumber, doctorCode).chain(([type, ...segments]) =>
    fc
      .tuple(
        fc.oneof(
          { arbitrary: fc.constant(segments), weight: UNCHANGED_SEGMENTS_WEIGHT },
          fc.shuffledSubarray(segments),
        ),
        buildArbitraryFields({ 4: [], 7: TIMES, 18: ['8859/9', 'replacement'] }),
      )
      .map(([sentSegments, header]) => buildMessage(type, sentSegments, { ...header, 10: '1' })),
  );

  return corruptSomeBodies(message.map((text) => Buffer.from(text)));
}
