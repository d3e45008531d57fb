import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import { buildMessage, buildObr, buildObx, buildPid, buildSegment } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages } from '../../support/hl7-requests.ts';
import { listTablesContaining } from '../../support/table-inspection.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildFileObx, buildNote, buildTime, createPatientUser } from './hl7-fixtures.ts';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

/** The message has an ORC segment only with `confidentiality`. */
function buildResult({ reportedAt = '1000', confidentiality, values = [buildObx()] } = {}) {
  const orc =
    confidentiality === undefined ? [] : [buildSegment('ORC', { 1: 'RE', 28: confidentiality })];
  return buildMessage('ORU^R01', [
    buildPid(patient),
    ...orc,
    buildObr({ 22: buildTime(reportedAt) }),
    ...values,
  ]);
}

async function countReports(profile = patient) {
  return (await listLabReports(profile)).length;
}

describe('OBX-26', () => {
  test.each(['SWTH', 'STBD', 'SIDC', 'LOCAL'])(
    '%s withholds its value and the PDF that would show it',
    async (category) => {
      const values = [
        buildObx(),
        buildObx({ 2: 'ST', 3: 'HIV', 5: 'Withheld value', 26: category }),
        buildFileObx(createPdf()),
      ];

      await applyMessages(server, [buildResult({ values })]);

      expect(await listLabReports(patient)).toMatchObject([{ values: [{ name: 'Glucose' }] }]);
      expect(await listDocuments(patient)).toEqual([]);
      expect(await listTablesContaining(server, ['Withheld value'])).toEqual([]);
    },
  );

  test('withholding the only value removes the published report', async () => {
    await applyMessages(server, [
      buildResult(),
      buildResult({ reportedAt: '1100', values: [buildObx({ 26: 'SWTH' })] }),
    ]);

    expect(await countReports()).toBe(0);
  });

  test('a later version releases a withheld value', async () => {
    await applyMessages(server, [
      buildResult({ values: [buildObx({ 3: 'K' }), buildObx({ 26: 'STBD' })] }),
      buildResult({ reportedAt: '1100', values: [buildObx({ 26: 'SIMM' })] }),
    ]);

    expect(await listLabReports(patient)).toMatchObject([{ valueCount: 2 }]);
  });

  test.each([
    ['SID', 'N', 0],
    ['SIDC', 'N', 0],
    ['SWNL', 'H', 0],
    ['SWNL', 'N', 1],
  ])(
    '%s with the flag %s shows %i reports until a day after OBR-22',
    async (category, flag, expectedCount) => {
      await applyMessages(server, [buildResult({ values: [buildObx({ 8: flag, 26: category })] })]);
      const initialCount = await countReports();

      await server.clock.setTime('2027-01-11T10:00:00+03:00');

      expect([initialCount, await countReports()]).toEqual([expectedCount, 1]);
    },
  );
});

describe('ORC-28=V', () => {
  test('removes a published report and stores none of its content', async () => {
    const values = [buildNote('Restricted note'), buildObx({ 2: 'ST', 5: 'Restricted value' })];

    await applyMessages(server, [
      buildResult({ values }),
      buildResult({ values, confidentiality: 'V' }),
    ]);

    expect(await countReports()).toBe(0);
    expect(await listTablesContaining(server, ['Restricted note', 'Restricted value'])).toEqual([]);
  });

  test.each([
    ['an earlier version', { reportedAt: '0900', confidentiality: '' }, 0],
    ['a version with the same times', { confidentiality: '' }, 0],
    ['a later version without ORC', { reportedAt: '1100' }, 0],
    ['a later version whose ORC has no label', { reportedAt: '1100', confidentiality: '' }, 1],
  ])('followed by %s', async (_name, version, expectedCount) => {
    await applyMessages(server, [
      buildResult({ reportedAt: '0800' }),
      buildResult({ confidentiality: 'V' }),
      buildResult(version),
    ]);

    const reports = await listLabReports(patient);
    expect(reports.flatMap(({ values }) => values)).toHaveLength(expectedCount);
  });
});

describe('selfOnly', () => {
  let caregiver;

  beforeEach(async () => {
    caregiver = await createCaregiver(server, patient);
  });

  test.each([
    ['after', ['0900', '1000']],
    ['before', ['1000', '0900']],
  ])('ORC-28=R holds when a correction without it arrives %s it', async (_name, times) => {
    await applyMessages(
      server,
      times.map((reportedAt) =>
        buildResult({ reportedAt, confidentiality: reportedAt === '0900' ? 'R' : 'N' }),
      ),
    );

    expect([await countReports(), await countReports(caregiver)]).toEqual([1, 0]);
  });

  test('ORC-28=R does not restrict another order of the message', async () => {
    const otherOrder = [buildSegment('ORC', { 1: 'RE' }), buildObr({ 3: 'ORDER-2' }), buildObx()];

    await applyMessages(server, [
      buildResult({ confidentiality: 'R', values: [buildObx(), ...otherOrder] }),
    ]);

    expect([await countReports(), await countReports(caregiver)]).toEqual([2, 1]);
  });

  test('the same message with selfOnly=false lifts it', async () => {
    const message = buildResult();
    await applyMessages(server, [message], { query: 'selfOnly=true' });
    const initialCount = await countReports(caregiver);

    await applyMessages(server, [message], { query: 'selfOnly=false' });

    expect([initialCount, await countReports(caregiver)]).toEqual([0, 1]);
  });
});

describe('releaseAt', () => {
  beforeEach(() => applyMessages(server, [buildResult()], { query: 'releaseAt=2027-01-15T09:00' }));

  test.each([
    ['a correction without the parameter', '1100', '', 0],
    ['an earlier version with an empty value', '0900', 'releaseAt=', 0],
    ['the same version with an empty value', '1000', 'releaseAt=', 1],
  ])('followed by %s', async (_name, reportedAt, query, expectedCount) => {
    await applyMessages(server, [buildResult({ reportedAt })], { query });

    expect(await countReports()).toBe(expectedCount);
  });
});

test("a correction's delay does not shorten ?releaseAt=", async () => {
  await applyMessages(server, [buildResult({ reportedAt: '0700' })], {
    query: 'releaseAt=2027-03-01T09:00',
  });

  await applyMessages(server, [
    buildResult({ reportedAt: '0800', values: [buildObx({ 26: 'SID' })] }),
  ]);

  expect(await countReports()).toBe(0);
});
