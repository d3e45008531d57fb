import { routes } from '@portal/contract/route-table';
import { createLinkedUser, listAccessLog, listNewEntries } from '@portal/test-support/access-log';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import { publishAbsence } from '@portal/test-support/hospital-appointments';
import {
  buildObservation,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, expect, test } from 'vitest';
import { RECORDS } from '../../imports/collection-records.ts';
import { applyMessages, postHl7 } from '../../support/hl7-requests.ts';
import { importJson } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const IMPORT_ENTRY = { actorKind: 'integration', action: 'change', recordKind: 'hospitalRecords' };

const server = await getTestServer();

let patient;
beforeEach(async () => {
  patient = await createLinkedUser(server);
});

function buildResultMessage(subject) {
  return buildMessage('ORU^R01', [buildPid(subject), buildObr(), buildObx()]);
}

test('every collection of patient records is logged', async () => {
  const expectedRoutes = RECORDS.filter(
    ([, key, fields]) => key.patientNumber ?? fields.patientNumber ?? fields.visitCode,
  ).map(([collection]) => `POST /v1/back-office/${collection}`);

  for (const [collection, key, fields] of RECORDS)
    await importJson(server, collection, [{ ...key, ...fields }]);

  const { items } = await server.backOffice.callRoute(routes.listAuditEntries, {
    query: { patientNumber: 'A' },
  });
  expect(items.map(({ route }) => route).toReversed()).toEqual(expectedRoutes);
});

test.each([
  ['a FHIR bundle', () => publishLabReport(server, patient.patientNumber)],
  ['an HL7 result', () => applyMessages(server, [buildResultMessage(patient)])],
  [
    'an HL7 patient update',
    () => applyMessages(server, [buildMessage('ADT^A08', [buildPid(patient)])]),
  ],
])('%s gives one entry', async (_label, sendImport) => {
  expect(await listNewEntries(patient, sendImport)).toMatchObject([IMPORT_ENTRY]);
});

test('an accepted HL7 message is logged although another of its batch is refused', async () => {
  const batch = buildResultMessage(patient) + buildResultMessage({ patientNumber: 'UNKNOWN' });

  expect(await listNewEntries(patient, () => postHl7(server, batch))).toHaveLength(1);
});

test('several rows of one patient give one entry', async () => {
  const visit = await publishVisit(server, patient);
  const rows = [visit, { ...visit, code: `${visit.code}-2` }];

  expect(await listNewEntries(patient, () => importJson(server, 'visits', rows))).toHaveLength(1);
});

test.each([
  ['visit-retractions', publishVisit],
  ['document-retractions', publishFacilityDocument],
])('%s is logged for the patient of the removed record', async (collection, publishRecord) => {
  const { code } = await publishRecord(server, patient);

  const entries = await listNewEntries(patient, () => importJson(server, collection, [{ code }]));

  expect(entries).toMatchObject([IMPORT_ENTRY]);
});

test('an absence is logged for each patient whose appointment it cancels', async () => {
  const doctor = await createDoctor(server);
  await createAppointment(server, patient, { doctor });

  const entries = await listNewEntries(patient, () =>
    publishAbsence(server, { doctorCode: doctor.code, startDate: '2027-01-14' }),
  );

  expect(entries).toMatchObject([IMPORT_ENTRY]);
});

test('the entry of an unreleased result equals that of a corrected name', async () => {
  await publishPatient(server, { ...patient, name: 'Ayşe Corrected' });

  await publishLabResources(server, patient.patientNumber, [buildObservation()], {
    releaseAt: '2027-02-01T09:00',
  });

  const [resultEntry, nameEntry] = await listAccessLog(patient);
  expect(resultEntry).toEqual({ ...nameEntry, id: resultEntry.id });
});

test('the log follows a chain of merges', async () => {
  const [first, second] = [await publishPatient(server), await publishPatient(server)];
  await server.clock.advanceTime({ minutes: 5 });
  await server.backOffice.callRoute(routes.searchPatients, {
    body: { search: first.patientNumber },
  });

  await mergePatients(server, second, first);
  await mergePatients(server, patient, second);

  expect(await listAccessLog(patient)).toContainEqual(
    expect.objectContaining({ action: 'read', occurredAt: '2027-01-11T09:05:00+03:00' }),
  );
});
