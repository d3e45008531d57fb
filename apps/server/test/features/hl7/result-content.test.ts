import { routes } from '@portal/contract/route-table';
import { buildMessage, buildObr, buildObx, buildPid, buildSegment } from '@portal/test-support/hl7';
import {
  buildAttachment,
  buildCodedConcept,
  buildLoincConcept,
  buildQuantity,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages, matchRefusal, postHl7, sendMessage } from '../../support/hl7-requests.ts';
import { downloadDocument } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildFileObx, buildNote, buildTextObx, createPatientUser } from './hl7-fixtures.ts';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

function buildOru(segments, header = {}) {
  return buildMessage('ORU^R01', [buildPid(patient), ...segments], header);
}

async function publishReport(segments, header = {}) {
  await applyMessages(server, [buildOru(segments, header)]);
  return (await listLabReports(patient))[0];
}

async function publishValue(fields) {
  return (await publishReport([buildObr(), buildObx(fields)])).values[0];
}

function omitIdentifiers(report) {
  return JSON.parse(
    JSON.stringify(report, (key, value) => (['id', 'fileKey'].includes(key) ? undefined : value)),
  );
}

test('one result reads the same as HL7 v2 and as FHIR', async () => {
  const fhirPatient = await createPatientUser(server);
  await publishLabReport(
    server,
    fhirPatient.patientNumber,
    [
      {
        valueQuantity: buildQuantity(182),
        referenceRange: [{ text: '70-100' }],
        interpretation: [buildCodedConcept('HH')],
        note: [{ text: 'Repeated' }],
      },
      {
        code: buildLoincConcept('5811-5', 'Specific gravity'),
        valueQuantity: { value: JSON.rawJSON('1.020') },
        referenceRange: [{ text: '1.005-1.030' }],
      },
    ],
    {
      conclusion: 'Not fasting',
      performer: [{ display: 'Test Hospital' }],
      presentedForm: [buildAttachment(createPdf())],
    },
  );
  const [fhirReport] = await listLabReports(fhirPatient);

  const hl7Report = await publishReport([
    buildObr({ 7: '202611020830' }),
    buildNote('Not fasting'),
    buildObx({ 5: '182', 6: 'mg/dL^^UCUM', 7: '70-100', 8: 'HH' }),
    buildNote('Repeated'),
    buildObx({ 3: '5811-5^Specific gravity^LN', 5: '1.020', 6: '', 7: '1.005-1.030' }),
    buildFileObx(createPdf()),
  ]);

  expect(omitIdentifiers(hl7Report)).toEqual(omitIdentifiers(fhirReport));
});

test('a value with LOINC as its alternate code shares the trend of a FHIR result', async () => {
  await publishLabReport(server, patient.patientNumber);
  const { id: valueId } = await publishValue({ 3: 'GLU^Glukoz^L^2345-7^Glucose^LN', 5: '95' });

  const trend = await patient.api.callRoute(routes.getLabTrend, {
    params: { profileId: patient.profileId, valueId },
  });

  expect(trend.values.map(({ value }) => value)).toEqual([95, 90]);
});

test.each([
  [{ 5: '1.020' }, { value: 1.02, valueDigits: '1.020', unit: 'mg/dL' }],
  [{ 5: '+007.50' }, { value: 7.5, valueDigits: '7.50' }],
  [{ 5: '-.5' }, { value: -0.5 }],
  [{ 5: '0' }, { value: 0 }],
  [{ 5: '5,4' }, { value: 5.4 }],
  [{ 5: '4,500' }, { value: null, valueText: '4,500 mg/dL' }],
  [{ 5: '< 0.01' }, { value: 0.01, comparator: '<' }],
  [{ 5: 'Haemolysed' }, { value: null, valueText: 'Haemolysed' }],
  [{ 2: 'ST', 5: '5.4' }, { value: 5.4 }],
  [
    { 2: 'ST', 5: '007', 6: '' },
    { value: null, valueText: '007' },
  ],
  [
    { 2: 'SN', 5: '^182' },
    { value: 182, comparator: null },
  ],
  [
    { 2: 'SN', 5: '>=^60' },
    { value: 60, comparator: '>=' },
  ],
  [
    { 2: 'SN', 5: '^1^:^128', 6: '' },
    { value: null, valueText: '1:128' },
  ],
  [
    { 2: 'SN', 5: '^2^+', 6: '' },
    { value: null, valueText: '2+' },
  ],
  [
    { 2: 'SN', 5: '^2^-^5', 6: '/HPF' },
    { value: null, valueText: '2 /HPF – 5 /HPF' },
  ],
  [{ 2: 'CWE', 5: '260415000^Not detected^SCT' }, { valueText: 'Not detected' }],
  [{ 2: 'CE', 5: 'A^Anti-D~B^Anti-K' }, { valueText: 'Anti-D\nAnti-K' }],
  [{ 2: 'DT', 5: '20261224' }, { valueText: '2026-12-24' }],
  [{ 6: '10^9/L' }, { unit: '10^9/L' }],
  [{ 6: 'mL/min/1.73m^2' }, { unit: 'mL/min/1.73m^2' }],
  [{ 6: '[IU]/L^IU/L^UCUM' }, { unit: 'IU/L' }],
  [
    { 5: '130', 7: '70-100' },
    { rangeLow: 70, rangeHigh: 100, flag: 'high' },
  ],
  [{ 8: 'LL^Critical low^HL70078' }, { flag: 'criticalLow' }],
  [{ 8: 'A~H' }, { flag: 'high' }],
  [{ 8: 'R' }, { flag: null, note: 'Resistant' }],
  [{ 11: 'I' }, { status: 'registered', value: null }],
  [
    { 8: 'H', 11: 'X' },
    { status: 'cancelled', value: null, flag: null },
  ],
])('reads an OBX with %j', async (fields, expectedValue) => {
  const report = await publishReport([
    buildObr(),
    buildObx(fields),
    buildObx({ 3: 'K^Potassium' }),
  ]);

  expect(report.values[0]).toMatchObject(expectedValue);
});

test.each([
  ['its own offset', '202701100830-0500', '202701110800+0100', '2027-01-10T16:30:00+03:00'],
  ['the offset of MSH-7', '202701100830', '202701110600+0100', '2027-01-10T10:30:00+03:00'],
  ['TIME_ZONE', '202701100830', '202701110800', '2027-01-10T08:30:00+03:00'],
])('a time has %s', async (_name, collectionTime, messageTime, effectiveAt) => {
  const report = await publishReport([buildObr({ 7: collectionTime }), buildObx()], {
    7: messageTime,
  });

  expect(report).toMatchObject({ effectiveAt });
});

test('a report without OBR-7 has the time of its specimen', async () => {
  const report = await publishReport([
    buildObr({ 7: '' }),
    buildObx(),
    buildSegment('SPM', { 17: '202701090700' }),
  ]);

  expect(report).toMatchObject({ effectiveAt: '2027-01-09T07:00:00+03:00' });
});

test.each([
  ['RAD', 'imaging'],
  ['BIOCHEM', 'laboratory'],
  ['EC', 'other'],
])('OBR-24=%s gives the category %s', async (section, category) => {
  expect(await publishReport([buildObr({ 24: section }), buildObx()])).toMatchObject({ category });
});

test('a report without OBR-25 is preliminary while one value is', async () => {
  const report = await publishReport([
    buildObr({ 25: '' }),
    buildObx(),
    buildObx({ 3: 'K', 11: 'P' }),
  ]);

  expect(report).toMatchObject({ status: 'preliminary' });
});

test('a note about the patient is not shown', async () => {
  const report = await publishReport([buildNote('For staff'), buildObr(), buildObx()]);

  expect(JSON.stringify(report)).not.toContain('For staff');
});

describe('several groups', () => {
  async function listReportValues(user = patient) {
    const reports = await listLabReports(user);
    return Object.fromEntries(
      reports.map(({ name, values }) => [name, values.map(({ value }) => value)]),
    );
  }

  test('each test of one order number is a report', async () => {
    await publishReport([
      buildObr({ 4: 'A^First' }),
      buildObx({ 5: '1' }),
      buildObr({ 4: 'B^Second' }),
      buildObx({ 5: '2' }),
    ]);

    expect(await listReportValues()).toEqual({ First: [1], Second: [2] });
  });

  test('an OBR that is repeated for each value is one report', async () => {
    await publishReport([
      buildObr(),
      buildObx({ 5: '1' }),
      buildObr(),
      buildObx({ 3: 'K', 5: '2' }),
    ]);

    expect(await listReportValues()).toEqual({ 'Basic metabolic panel': [1, 2] });
  });

  test('the susceptibility panels of two organisms stay apart', async () => {
    await publishReport([
      buildObr({ 4: 'MIC^Susceptibility', 26: 'ORG^1^E. coli' }),
      buildObx({ 5: '1' }),
      buildObr({ 4: 'MIC^Susceptibility', 26: 'ORG^2^S. aureus' }),
      buildObx({ 5: '2' }),
    ]);

    expect(await listReportValues()).toEqual({
      'Susceptibility: E. coli': [1],
      'Susceptibility: S. aureus': [2],
    });
  });

  test('two numbers with the same OBX-3 and OBX-4 are both kept', async () => {
    await publishReport([buildObr(), buildObx({ 5: '90' }), buildObx({ 5: '140' })]);

    expect(await listReportValues()).toEqual({ 'Basic metabolic panel': [90, 140] });
  });

  test('each PID gets the groups that follow it', async () => {
    const otherPatient = await createPatientUser(server);

    await publishReport([
      buildObr(),
      buildObx({ 5: '1' }),
      buildPid(otherPatient),
      buildObr(),
      buildObx({ 5: '2' }),
    ]);

    expect([await listReportValues(), await listReportValues(otherPatient)]).toEqual([
      { 'Basic metabolic panel': [1] },
      { 'Basic metabolic panel': [2] },
    ]);
  });

  test.each([
    ['PID(2)-3', [buildPid({ patientNumber: 'UNKNOWN' }), buildObr()]],
    ['OBR(2)-3', [buildObr({ 3: '' })]],
    ['OBR(2)-4', [buildObr({ 4: '' })]],
    ['OBR(2)-7', [buildObr({ 3: 'ORDER-2', 7: '19000101' }), buildObx()]],
    ['OBX(2)-3', [buildObx({ 3: `K^${'x'.repeat(501)}` })]],
    ['OBX(2)-5: Expected RTF, or a text of at most 20000', [buildTextObx('x'.repeat(20_001))]],
    ['OBX(2)-11', [buildObx({ 11: 'Q' })]],
    ['OBX(2)-5', [buildFileObx('not*base64')]],
  ])('an error in %s refuses the valid report too', async (field, segments) => {
    const message = buildOru([buildObr(), buildObx(), ...segments]);

    expect(await sendMessage(server, message)).toMatchObject(matchRefusal(field));
    expect(await listLabReports(patient)).toEqual([]);
  });
});

describe('text', () => {
  test('the lines of a comment are one value', async () => {
    const report = await publishReport([
      buildObr(),
      buildObx(),
      buildTextObx('One'),
      buildTextObx(''),
      buildTextObx('Two'),
    ]);

    expect(report.values).toMatchObject([
      { value: 90 },
      { name: 'Findings', valueText: 'One\n\nTwo' },
    ]);
  });

  test('a report of text lines has a narrative with a heading for each section', async () => {
    const report = await publishReport([
      buildObr(),
      buildTextObx('Clear lungs.', { 4: '1' }),
      buildTextObx('Normal heart size.', { 4: '2' }),
      buildTextObx('Normal study.', { 3: 'IMP^Impression' }),
    ]);

    expect(report).toMatchObject({
      narrative: 'Findings\nClear lungs.\nNormal heart size.\n\nImpression\nNormal study.',
      values: [],
    });
  });

  test('a text with a flag stays a flagged value', async () => {
    const report = await publishReport([buildObr(), buildTextObx('Growth~of cocci', { 8: 'AA' })]);

    expect(report).toMatchObject({ criticalCount: 1, values: [{ valueText: 'Growth\nof cocci' }] });
  });
});

describe('embedded files', () => {
  const pdf = createPdf();
  const otherPdf = createPdf({ lines: ['Second'] });
  const base64 = pdf.toString('base64');

  test.each([
    ['Base64', [buildFileObx(pdf)], [pdf]],
    ['Base64 with line breaks', [buildFileObx(base64.replace(/.{76}/g, '$&\\X0D0A\\'))], [pdf]],
    ['hexadecimal', [buildFileObx('', { 5: `^AP^PDF^Hex^${pdf.toString('hex')}` })], [pdf]],
    [
      'one split text',
      [buildFileObx(base64.slice(0, 101)), buildFileObx(base64.slice(101))],
      [pdf],
    ],
    ['padded chunks', [buildFileObx(pdf.subarray(0, 100)), buildFileObx(pdf.subarray(100))], [pdf]],
    [
      'chunks that are numbered in OBX-4',
      [buildFileObx(base64.slice(0, 100), { 4: '1' }), buildFileObx(base64.slice(100), { 4: '2' })],
      [pdf],
    ],
    ['two files', [buildFileObx(pdf), buildFileObx(otherPdf)], [pdf, otherPdf]],
  ])('opens a PDF that was sent as %s', async (_name, segments, expectedContents) => {
    const { attachments } = await publishReport([buildObr(), ...segments]);

    const files = await Promise.all(
      attachments.map((document) => downloadDocument(patient, document)),
    );
    expect(files.map(({ content }) => content)).toEqual(expectedContents);
  });

  test('a file of an unsupported type gives a warning and an incomplete report', async () => {
    const { segments } = await postHl7(
      server,
      buildOru([buildObr(), buildObx(), buildFileObx(Buffer.from('Unknown'))]),
    );

    expect(segments.at(-1).slice(2, 5)).toEqual(['OBX^2^5', expect.any(String), 'W']);
    expect(await listLabReports(patient)).toMatchObject([{ valueCount: 1, isIncomplete: true }]);
  });
});
