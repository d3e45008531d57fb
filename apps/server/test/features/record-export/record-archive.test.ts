import { createAppointment } from '@portal/test-support/appointments';
import { publishFacilityDocument, uploadDocument } from '@portal/test-support/documents';
import { createRelative } from '@portal/test-support/family';
import { createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { publishLabReport } from '@portal/test-support/lab-results';
import { createQuiz, submitAttempt } from '@portal/test-support/library';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeAll, describe, expect, test } from 'vitest';
import { exportFhirBundle, exportRecordArchive } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const UPLOADED_PDF = createPdf({ sizeBytes: 2000 });
const HOSPITAL_PDF = createPdf({ sizeBytes: 3000 });
const RECORD_LISTS = [
  'appointments.json',
  'visits.json',
  'follow-ups.json',
  'clinical-items.json',
  'home-care.json',
  'notifications.json',
  'documents.json',
];

const server = await getTestServer();

function listRecords(files) {
  return RECORD_LISTS.flatMap((fileName) => JSON.parse(files[fileName]));
}

async function publishHospitalRecords(user) {
  const patient = await createLinkedPatient(server, user);
  await publishFollowUp(server, await publishVisit(server, patient));
  await publishLabReport(server, patient.patientNumber);
  await publishFacilityDocument(server, patient, {
    date: '2026-12-02',
    contentBase64: HOSPITAL_PDF.toString('base64'),
  });
}

describe('the archive of a profile with every kind of record', () => {
  let user, appointment, request, files;

  beforeAll(async () => {
    user = await createSignedInUser(server);
    await publishHospitalRecords(user);
    await uploadDocument(server, user, { date: '2026-12-01', content: UPLOADED_PDF });
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72, note: 'Yürüyüş sonrası' });
    await submitAttempt(user, await createQuiz(server, user));
    appointment = await createAppointment(server, user);
    request = await createPaidHomeCareRequest(server, user);

    files = await exportRecordArchive(server, user);
  });

  test("has the bytes of the uploaded file and of the hospital's file", () => {
    const contents = JSON.parse(files['documents.json']).map(({ fileName }) => files[fileName]);

    expect(contents).toEqual([UPLOADED_PDF, HOSPITAL_PDF]);
  });

  test('has no storage key', () => {
    expect(String(files['documents.json'])).not.toContain('fileKey');
  });

  test('has the appointment', () => {
    const { id, startsAt, doctor } = appointment;

    expect(JSON.parse(files['appointments.json'])).toMatchObject([
      { id, startsAt, doctor: { name: doctor.name } },
    ]);
  });

  test('has the follow-up, which names its visit', () => {
    const [visit] = JSON.parse(files['visits.json']);

    expect(JSON.parse(files['follow-ups.json'])).toMatchObject([
      { visitId: visit.id, description: 'Blood pressure review' },
    ]);
  });

  test('has the home care request with its history and payment', () => {
    expect(JSON.parse(files['home-care.json'])).toMatchObject([
      {
        address: request.address,
        history: [{ status: 'awaitingPayment' }, { status: 'submitted' }],
        payments: [{ status: 'succeeded', amount: 125_000, refundedAt: null }],
      },
    ]);
  });

  test('has the text of the inbox items', () => {
    expect(JSON.parse(files['notifications.json'])).toContainEqual(
      expect.objectContaining({ type: 'homecare-status', title: expect.any(String) }),
    );
  });

  test("has the account's contact details and quiz attempts", () => {
    expect(JSON.parse(files['profile.json'])).toMatchObject({
      name: user.name,
      account: { phone: user.phone, email: user.email, quizAttempts: [{ score: 100 }] },
    });
  });

  test('has the signed-in phones', () => {
    expect(JSON.parse(files['profile.json']).account.signedInPhones).toHaveLength(1);
  });

  test('has the indicators as CSV', () => {
    expect(String(files['indicators.csv'])).toMatch(/^Pulse,.*,72,.*Yürüyüş sonrası/m);
  });

  test('has the FHIR export', async () => {
    expect(JSON.parse(files['health-record.json'])).toEqual(await exportFhirBundle(server, user));
  });

  test("shares no record with a relative's archive", async () => {
    const relativeFiles = await exportRecordArchive(server, await createRelative(server, user));

    expect(listRecords(relativeFiles)).toEqual([]);
  });
});

test("a relative's archive omits the account holder's details", async () => {
  const relative = await createRelative(server, await createSignedInUser(server));

  const files = await exportRecordArchive(server, relative);

  expect(JSON.parse(files['profile.json'])).not.toHaveProperty('account');
});

test("omits the hospital's records after the profile is unlinked", async () => {
  const user = await createSignedInUser(server);
  await publishHospitalRecords(user);

  await unlinkPatient(server, user);

  expect(listRecords(await exportRecordArchive(server, user))).toEqual([]);
});
