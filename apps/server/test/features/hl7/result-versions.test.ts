import { listDocuments } from '@portal/test-support/documents';
import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages, sendMessage } from '../../support/hl7-requests.ts';
import { downloadDocument } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';
import {
  buildFileObx,
  buildNote,
  buildTextObx,
  buildTime,
  createPatientUser,
  listPermutations,
} from './hl7-fixtures.ts';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

/** `reportedAt` is the clock time of OBR-22. */
function buildVersion(reportedAt, status, segments, header = {}) {
  const obr = buildObr({ 22: reportedAt && buildTime(reportedAt), 25: status });
  return buildMessage('ORU^R01', [buildPid(patient), obr, ...segments], header);
}

function buildValue(name, value, status = 'F', fields = {}) {
  return buildObx({ 3: name, 5: value, 11: status, ...fields });
}

function buildFinalReport() {
  return buildVersion('1000', 'F', [buildValue('Na', '140'), buildValue('K', '4.0')]);
}

async function listValues() {
  const reports = await listLabReports(patient);
  return reports.flatMap(({ values }) =>
    values.map(({ name, valueDigits, status }) => `${name} ${valueDigits} ${status}`),
  );
}

test('a correction with only the changed OBX keeps the other values and their order', async () => {
  await applyMessages(server, [
    buildFinalReport(),
    buildVersion('1100', 'C', [buildValue('K', '4.5', 'C')]),
  ]);

  expect(await listValues()).toEqual(['Na 140 final', 'K 4.5 amended']);
});

test('OBX-4 selects the value that a correction replaces', async () => {
  await applyMessages(server, [
    buildVersion('1000', 'F', [
      buildValue('K', '1', 'F', { 4: '1' }),
      buildValue('K', '2', 'F', { 4: '2' }),
    ]),
    buildVersion('1100', 'C', [buildValue('K', '3', 'C', { 4: '2' })]),
  ]);

  expect(await listValues()).toEqual(['K 1 final', 'K 3 amended']);
});

test('a shorter text replaces all lines of the earlier one', async () => {
  await applyMessages(server, [
    buildVersion(
      '1000',
      'F',
      ['One', 'Two', 'Three'].map((line) => buildTextObx(line)),
    ),
    buildVersion(
      '1100',
      'C',
      ['Four', 'Five'].map((line) => buildTextObx(line)),
    ),
  ]);

  expect(await listLabReports(patient)).toMatchObject([{ narrative: 'Four\nFive' }]);
});

test('a shorter text replaces all lines that were numbered in OBX-4', async () => {
  const buildLine = (line, index) => buildTextObx(line, { 4: String(index + 1) });

  await applyMessages(server, [
    buildVersion('1000', 'F', ['One', 'Two', 'Three'].map(buildLine)),
    buildVersion('1100', 'C', ['Four', 'Five'].map(buildLine)),
  ]);

  expect(await listLabReports(patient)).toMatchObject([{ narrative: 'Four\nFive' }]);
});

test("a partial correction keeps the report's note and PDF", async () => {
  await applyMessages(server, [
    buildVersion('1000', 'F', [
      buildNote('Not fasting'),
      buildValue('K', '4.0'),
      buildFileObx(createPdf()),
    ]),
    buildVersion('1100', 'C', [buildValue('K', '4.5', 'C')]),
  ]);

  const [report] = await listLabReports(patient);
  expect(report).toMatchObject({ conclusion: 'Not fasting', isIncomplete: false });
  expect(await downloadDocument(patient, report.attachments[0])).toMatchObject({
    content: createPdf(),
  });
});

test('a new PDF replaces the earlier one', async () => {
  const correctedPdf = createPdf({ lines: ['Corrected'] });

  await applyMessages(server, [
    buildVersion('1000', 'F', [buildFileObx(createPdf())]),
    buildVersion('1100', 'C', [buildFileObx(correctedPdf)]),
  ]);

  expect(await listDocuments(patient)).toMatchObject([{ sizeBytes: correctedPdf.length }]);
});

test('a complete message without notes removes the earlier note', async () => {
  await applyMessages(server, [
    buildVersion('0900', 'P', [buildNote('In progress'), buildValue('K', '4.0', 'P')]),
    buildFinalReport(),
  ]);

  expect(await listLabReports(patient)).toMatchObject([{ status: 'final', conclusion: null }]);
});

describe.each(['D', 'W'])('OBX-11=%s', (status) => {
  test('removes its value', async () => {
    await applyMessages(server, [
      buildFinalReport(),
      buildVersion('1100', 'C', [buildValue('K', '4.0', status)]),
    ]);

    expect(await listValues()).toEqual(['Na 140 final']);
  });

  test('for every value removes the report', async () => {
    const removals = [buildValue('Na', '', status), buildValue('K', '', status)];

    await applyMessages(server, [
      buildFinalReport(),
      buildVersion('1100', 'C', [buildNote('Wrong patient'), ...removals]),
    ]);

    expect(await listLabReports(patient)).toEqual([]);
  });
});

test('a removed value can be sent again with the same times', async () => {
  await applyMessages(server, [
    buildVersion('1000', 'F', [buildValue('K', '4.0')]),
    buildVersion('1100', 'C', [buildValue('K', '', 'D')]),
    buildVersion('1100', 'C', [buildValue('K', '4.0')]),
  ]);

  expect(await listValues()).toEqual(['K 4.0 final']);
});

test('OBR-25=X cancels a published report', async () => {
  await applyMessages(server, [buildFinalReport(), buildVersion('1100', 'X', [])]);

  expect(await listLabReports(patient)).toMatchObject([{ status: 'cancelled' }]);
});

test.each([
  ['an order without values', 'I', []],
  ['only pending values', 'I', [buildValue('K', '', 'I')]],
  ['an unverified report', 'R', [buildNote('To be checked'), buildValue('K', '9.9', 'P')]],
  ['an unverified value', 'P', [buildValue('K', '9.9', 'R')]],
])('%s publishes nothing', async (_name, status, segments) => {
  await applyMessages(server, [buildVersion('0900', status, segments)]);

  expect(await listLabReports(patient)).toEqual([]);
});

test('an unverified change leaves the published values', async () => {
  await applyMessages(server, [
    buildFinalReport(),
    buildVersion('1100', 'R', [buildValue('K', '9.9', 'R')]),
  ]);

  expect(await listValues()).toEqual(['Na 140 final', 'K 4.0 final']);
});

describe('order', () => {
  const ARRIVAL_ORDERS = listPermutations([0, 1, 2]);

  test.each(ARRIVAL_ORDERS)(
    'a result, its correction and a deletion arrive as %i, %i, %i',
    async (...indexes) => {
      const messages = [
        buildVersion('1000', 'F', [
          buildValue('Na', '140'),
          buildValue('K', '4.0'),
          buildValue('Cl', '99'),
        ]),
        buildVersion('1100', 'C', [buildValue('K', '4.5', 'C')]),
        buildVersion('1200', 'C', [buildValue('Cl', '', 'D')]),
      ];

      await applyMessages(
        server,
        indexes.map((index) => messages[index]),
      );

      expect(await listValues()).toEqual(['Na 140 final', 'K 4.5 amended']);
    },
  );

  test.each(ARRIVAL_ORDERS)(
    'two preliminary values and OBX-11=U arrive as %i, %i, %i',
    async (...indexes) => {
      const messages = [
        buildVersion('1000', 'P', [buildValue('K', '4.0', 'P')]),
        buildVersion('1100', 'P', [buildValue('K', '4.10', 'P')]),
        buildVersion('1200', 'F', [buildValue('K', '', 'U')]),
      ];

      await applyMessages(
        server,
        indexes.map((index) => messages[index]),
      );

      expect(await listValues()).toEqual(['K 4.10 final']);
    },
  );

  test.each([
    ['OBR-22 before MSH-7', ['1100', '1200', 'F'], ['1000', '1300', 'F']],
    ['MSH-7 when OBR-22 is equal', ['1000', '1300', 'F'], ['1000', '1200', 'C']],
    ['MSH-7 when one OBR-22 is missing', ['1000', '1300', 'F'], ['', '1200', 'F']],
    ['the status when both times are equal', ['1000', '1200', 'F'], ['1000', '1200', 'P']],
  ])('orders by %s', async (_name, laterVersion, earlierVersion) => {
    const buildResult = ([reportedAt, sentAt, status], value) =>
      buildVersion(reportedAt, status, [buildValue('K', value, status)], { 7: buildTime(sentAt) });
    await applyMessages(server, [buildResult(laterVersion, '4.5')]);

    const { message } = await sendMessage(server, buildResult(earlierVersion, '4.0'));

    expect(message).toBe('No change: the stored version is the same or later');
    expect(await listValues()).toEqual(['K 4.5 final']);
  });

  test('concurrent messages with different values of one report are all kept', async () => {
    const messages = ['Na', 'K', 'Cl', 'Ca'].map((name) =>
      buildVersion('1000', 'F', [buildValue(name, '1')]),
    );

    await Promise.all(messages.map((message) => applyMessages(server, [message])));

    expect(await listValues()).toHaveLength(4);
  });
});

describe('notifications', () => {
  test('concurrent copies and a resend with a new header notify once', async () => {
    const message = buildFinalReport();

    await Promise.all([applyMessages(server, [message]), applyMessages(server, [message])]);
    await applyMessages(server, [buildFinalReport().replace('20270111085000', '20270111085900')]);

    expect(await listInboxItems(patient)).toHaveLength(1);
  });

  test('a correction that reuses the control id notifies again', async () => {
    await applyMessages(server, [
      buildVersion('1000', 'F', [buildValue('K', '4.0')], { 10: '1' }),
      buildVersion('1100', 'C', [buildValue('K', '4.5', 'C')], { 10: '1' }),
    ]);

    expect(await listInboxItems(patient)).toHaveLength(2);
  });
});

test('a partial correction after a merge changes the report of the merged patient', async () => {
  const duplicate = await publishPatient(server);
  await applyMessages(server, [
    buildFinalReport().replace(patient.patientNumber, duplicate.patientNumber),
  ]);
  await mergePatients(server, patient, duplicate);

  await applyMessages(server, [buildVersion('1100', 'C', [buildValue('K', '4.5', 'C')])]);

  expect(await listValues()).toEqual(['Na 140 final', 'K 4.5 amended']);
});

test("a removal under the merged number does not remove the surviving patient's copy", async () => {
  const duplicate = await publishPatient(server);
  const removal = buildVersion('1030', 'C', [buildValue('Na', '', 'W'), buildValue('K', '', 'W')]);
  const duplicateMessages = [buildFinalReport(), removal].map((message) =>
    message.replace(patient.patientNumber, duplicate.patientNumber),
  );
  await applyMessages(server, [...duplicateMessages, buildFinalReport()]);
  await mergePatients(server, patient, duplicate);

  await applyMessages(server, [buildVersion('1100', 'C', [buildValue('K', '4.5', 'C')])]);

  expect(await listValues()).toEqual(['Na 140 final', 'K 4.5 amended']);
});

test('OBX-11=U for a value that has not arrived gives a warning and an incomplete report', async () => {
  const { message } = await sendMessage(
    server,
    buildVersion('1000', 'F', [buildValue('Na', '140'), buildValue('K', '', 'U')]),
  );

  expect(message).toBe('Applied. OBR: A value of this report is missing; send it again');
  expect(await listLabReports(patient)).toMatchObject([{ valueCount: 1, isIncomplete: true }]);
});
