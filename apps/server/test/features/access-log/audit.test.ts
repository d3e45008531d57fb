import { DAY_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createLinkedUser, listAccessLog } from '@portal/test-support/access-log';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor, createUniqueCode, createUnit } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { createClinician } from '@portal/test-support/video-calls';
import { listVisits } from '@portal/test-support/visits';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { accessLogRetentionJob } from '../../../src/features/access-log/access-log-jobs.ts';
import { importJson } from '../../support/import-requests.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

function fetchAuditPage(query) {
  return server.backOffice.callRoute(routes.listAuditEntries, { query });
}

async function listAuditEntries(query) {
  return (await fetchAuditPage(query)).items;
}

test("finds a caregiver's entries by a part of the name, and gives their patient", async () => {
  const { name, patientNumber, ...patient } = await createLinkedUser(server);
  const caregiver = await createCaregiver(server, { ...patient, name, patientNumber });
  await caregiver.api.callRoute(routes.updatePersonalDetails, { body: { name: 'Işıl Çağlar' } });
  await listVisits(caregiver);

  expect(await listAuditEntries({ search: 'caglar' })).toMatchObject([
    { actorName: 'Işıl Çağlar', patient: { name, patientNumber } },
  ]);
});

test('a merged number gives the entries of both records, as the surviving patient', async () => {
  const [survivor, duplicate] = [await publishPatient(server), await publishPatient(server)];
  await mergePatients(server, survivor, duplicate);

  const entries = await listAuditEntries({ patientNumber: duplicate.patientNumber });

  expect(entries.map(({ patient }) => patient.patientNumber)).toEqual(
    Array(3).fill(survivor.patientNumber),
  );
});

test('an unknown patient number matches nothing', async () => {
  await publishPatient(server);

  expect(await listAuditEntries({ patientNumber: 'UNKNOWN' })).toEqual([]);
});

test("lastDate ends at the hospital's midnight", async () => {
  await server.clock.setTime('2027-01-11T23:59:00+03:00');
  const patient = await publishPatient(server);
  await server.clock.advanceTime({ minutes: 1 });
  await publishPatient(server, patient);

  const query = { patientNumber: patient.patientNumber, lastDate: '2027-01-11' };

  expect(await listAuditEntries(query)).toHaveLength(1);
});

test('pages neither skip nor repeat entries of the same instant', async () => {
  for (let index = 0; index < 8; index += 1) await publishPatient(server);
  const expectedEntries = await listAuditEntries({ limit: 8 });

  const firstPage = await fetchAuditPage({ limit: 4 });
  const secondPage = await fetchAuditPage({ limit: 4, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toEqual(expectedEntries);
});

test("an administrator's search for a patient is in that patient's log", async () => {
  const patient = await createLinkedUser(server);
  const { api } = await createStaffMember(server, ['administrator']);

  await api.callRoute(routes.listAuditEntries, { query: { patientNumber: patient.patientNumber } });

  expect(await listAccessLog(patient, 'staff')).toMatchObject([{ recordKind: 'accessLog' }]);
});

describe('the entries of a doctor of a confidential unit', () => {
  /** The doctor reads through a call link and through the console. */
  async function createDoctorReads({ confidential }) {
    const patient = await createLinkedUser(server);
    const staff = await createStaffMember(server, ['clinician']);
    const unit = await createUnit(server, { confidential });
    const doctor = await createDoctor(server, {
      unitCode: unit.code,
      name: createUniqueCode(),
      email: staff.email,
    });
    const options = { doctor, kind: 'video', startsInMinutes: 5 };
    const clinician = await createClinician(
      server,
      await createAppointment(server, patient, options),
    );

    await clinician.listSharedItems();
    await staff.api.callRoute(routes.listClinicianAppointments, { query: { date: '2027-01-11' } });
    return { patient, unit, doctor };
  }

  function listStaffEntries({ patientNumber }) {
    return listAuditEntries({ patientNumber, actorGroup: 'staff' });
  }

  test('are shown to the patient', async () => {
    const { patient } = await createDoctorReads({ confidential: true });

    expect(await listAccessLog(patient, 'staff')).toHaveLength(2);
  });

  test('do not give the patient', async () => {
    const { doctor } = await createDoctorReads({ confidential: true });

    expect(await listAuditEntries({ search: doctor.name })).toMatchObject([
      { isConfidential: true, patient: null },
    ]);
  });

  test.each([
    { confidential: true, expectedCount: 0 },
    { confidential: false, expectedCount: 2 },
  ])(
    'match a patient number $expectedCount times with confidential=$confidential',
    async ({ confidential, expectedCount }) => {
      const { patient } = await createDoctorReads({ confidential });

      expect(await listStaffEntries(patient)).toHaveLength(expectedCount);
    },
  );

  test('cannot be matched by time with the creation of the call link', async () => {
    const { patient } = await createDoctorReads({ confidential: true });

    const entries = await listAuditEntries({ patientNumber: patient.patientNumber });

    expect(entries.map(({ recordKind }) => recordKind)).toEqual(['hospitalRecords']);
  });

  test('include those from before the unit became confidential', async () => {
    const { patient, unit } = await createDoctorReads({ confidential: false });

    await importJson(server, 'units', [{ code: unit.code, confidential: true }]);

    expect(await listStaffEntries(patient)).toEqual([]);
  });

  test('stay confidential after the doctor moves to another unit', async () => {
    const { patient, doctor } = await createDoctorReads({ confidential: true });

    await createDoctor(server, { ...doctor, unitCode: (await createUnit(server)).code });

    expect(await listStaffEntries(patient)).toEqual([]);
  });
});

describe('the table', () => {
  // Its trigger reads the database's clock.
  async function createEntry({ ageDays }) {
    await server.clock.setTime(Date.now() - ageDays * DAY_MS);
    const patient = await publishPatient(server);
    await server.clock.setTime(Date.now());

    return patient;
  }

  test.each([
    "update access_log_entries set action = 'read'",
    'delete from access_log_entries',
    'truncate access_log_entries',
  ])('refuses "%s"', async (statement) => {
    await createEntry({ ageDays: 0 });

    await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append-only');
  });

  test.each([
    { ageDays: 731, expectedCount: 1 },
    { ageDays: 733, expectedCount: 0 },
  ])(
    'keeps $expectedCount entries that are $ageDays days old',
    async ({ ageDays, expectedCount }) => {
      const { patientNumber } = await createEntry({ ageDays });

      await server.runJob(accessLogRetentionJob);

      expect(await listAuditEntries({ patientNumber })).toHaveLength(expectedCount);
    },
  );
});
