import { createDoctor, createUniqueCode } from '@portal/test-support/directory';
import { buildMessage, buildObr, buildObx, buildPid, buildSegment } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { publishVisit } from '@portal/test-support/visits';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { matchRefusal, postHl7, sendMessage } from '../../support/hl7-requests.ts';
import { runDuringBulkImports } from '../../support/import-locks.ts';
import { countBlockedConnections } from '../../support/row-locks.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildFileObx, createPatientUser } from './hl7-fixtures.ts';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

function buildOru(segments) {
  return buildMessage('ORU^R01', [buildPid(patient), buildObr(), ...segments]);
}

async function countActiveJobs(database) {
  return (await sql`select from pgboss.job where state = 'active'`.execute(database)).rows.length;
}

test("no message type waits for another patient's import", async () => {
  const [doctor, duplicate] = [await createDoctor(server), await publishPatient(server)];
  const pid = buildPid(patient);
  const sch = buildSegment('SCH', { 2: createUniqueCode(), 11: '^^^202701141000^202701141030' });
  const batch = [
    buildMessage('ADT^A08', [buildPid(patient, { 5: 'Yeni^Leyla' })]),
    buildMessage('ADT^A40', [pid, buildSegment('MRG', { 1: duplicate.patientNumber })]),
    buildMessage('SIU^S12', [sch, pid, buildSegment('AIP', { 3: doctor.code })]),
    buildOru([buildObx(), buildFileObx(createPdf())]),
    buildMessage('MDM^T02', [
      pid,
      buildSegment('TXA', { 2: 'DS', 12: createUniqueCode() }),
      buildFileObx(createPdf()),
    ]),
  ];

  const { acknowledgements } = await runDuringBulkImports(
    server,
    await publishPatient(server),
    () => postHl7(server, batch.join('')),
  );

  expect(acknowledgements.map(({ message }) => message)).toEqual(batch.map(() => 'Applied'));
});

test('the jobs that wait for a bundle hold one import connection between them', async () => {
  const duplicate = await publishPatient(server);

  const connectionCount = await runDuringBulkImports(
    server,
    await publishPatient(server),
    async () => {
      await mergePatients(server, patient, duplicate);
      await publishVisit(server, patient, { selfOnly: true });
      await expect.poll(() => countActiveJobs(server.database)).toBe(3);
      await expect.poll(() => countBlockedConnections(server.database)).toBeGreaterThan(0);

      return countBlockedConnections(server.database);
    },
  );

  expect(connectionCount).toBe(1);
});

test('a transient failure in a batch gives 503 and no ACK, and the batch can be sent again', async () => {
  const batch = buildOru([buildObx()]) + buildMessage('ADT^A08', [buildPid(patient)]);

  const firstResponse = await runDuringBulkImports(server, patient, () => postHl7(server, batch));
  const secondResponse = await postHl7(server, batch);

  expect(firstResponse).toMatchObject({ status: 503, acknowledgements: [] });
  expect(secondResponse.acknowledgements).toMatchObject([
    { message: 'Already applied' },
    { message: 'Applied' },
  ]);
});

test('a large batch is read in the worker thread with the same outcomes', async () => {
  const pdf = createPdf({ sizeBytes: 1024 * 1024 });
  const batch =
    buildOru([buildObx({ 5: '1.020' }), buildFileObx(pdf)]) + buildOru([buildObx({ 11: 'Q' })]);

  const { acknowledgements } = await postHl7(server, batch);

  expect(acknowledgements).toMatchObject([{ code: 'AA' }, matchRefusal('OBX-11')]);
  expect(await listLabReports(patient)).toMatchObject([
    { values: [{ valueDigits: '1.020' }], attachments: [{ sizeBytes: pdf.length }] },
  ]);
});

test.each([
  ['5000 segments', () => Array(5000).fill('NTE|1')],
  ['4000000 characters', () => [buildObx({ 2: 'TX', 5: 'x'.repeat(4_000_000) })]],
  ['1000000 delimiters', () => [buildObx({ 5: '^'.repeat(1_000_000) })]],
  [
    '100 reports',
    () => Array.from({ length: 100 }, (_value, index) => buildObr({ 3: `OTHER-${index}` })),
  ],
  [
    '1000 values',
    () => Array.from({ length: 1001 }, (_value, index) => buildObx({ 3: `TEST-${index}` })),
  ],
])('refuses a message that exceeds %s', async (limit, buildSegments) => {
  expect(await sendMessage(server, buildOru(buildSegments()))).toMatchObject(
    matchRefusal(`MSH: The message exceeds ${limit}`),
  );
});

test.each([
  ['1000 messages', () => buildOru([buildObx()]).repeat(1001)],
  ['50000 segments', () => buildOru([buildObx(), ...Array(4000).fill('ZZZ')]).repeat(13)],
])('refuses a batch that exceeds %s, and applies none of it', async (limit, buildBatch) => {
  expect(await postHl7(server, buildBatch())).toMatchObject({
    status: 413,
    text: expect.stringContaining(limit),
  });
  expect(await listLabReports(patient)).toEqual([]);
});
