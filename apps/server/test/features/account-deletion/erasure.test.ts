import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { createPendingRelative, createRelative, revokeRelative } from '@portal/test-support/family';
import { createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { createBadge, createQuiz, submitAttempt } from '@portal/test-support/library';
import { registerDevice } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { listStoredFiles } from '../../support/stored-documents.ts';
import { createTestServer } from '../../support/test-server.ts';

const NOTE = 'A private note';

const server = await createTestServer();

/** Searches every column of every table, including those of the job queue. */
async function listTablesContaining(values: string[]) {
  const tables = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.database);
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];

  for (const { schemaname, tablename } of tables.rows) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} as table_row
      where table_row::text like any (${patterns})
    `.execute(server.database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function publishHospitalRecords(user) {
  const patient = await createLinkedPatient(server, user);
  await publishVisit(server, patient);
  await publishFacilityDocument(server, patient);
  await publishLabReport(server, patient.patientNumber);
  return patient;
}

/** Returns the identifiers and texts that only the account has. */
async function createAccountData(user) {
  const relative = await createRelative(server, user);
  const pendingRelative = await createPendingRelative(server, user);
  for (const profile of [user, relative]) {
    await uploadDocument(server, profile, { note: NOTE });
    await createIndicatorEntry(server, profile, { type: 'pulse', value: 72, note: NOTE });
    await createAppointment(server, profile);
  }
  await revokeRelative(relative);

  const request = await createPaidHomeCareRequest(server, user);
  const device = await registerDevice(user);
  await createBadge(server);
  await submitAttempt(user, await createQuiz(server, user));
  await user.api.callRoute(routes.saveNotificationPreferences, {
    body: { mutedTypes: [], showsDetails: true },
  });

  return {
    ids: [user.userId, user.profileId, relative.profileId, pendingRelative.profileId],
    personalValues: [
      user.phone,
      user.email,
      relative.name,
      relative.email,
      relative.identityNumber,
      pendingRelative.email,
      NOTE,
      request.address,
      device.token,
    ],
  };
}

describe('after the deletion of an account that has every kind of data', () => {
  let user, patient, facilityFiles, account, tablesBeforeDeletion;

  beforeAll(async () => {
    user = await createSignedInUser(server, { name: 'Selin Aydın' });
    patient = await publishHospitalRecords(user);
    facilityFiles = await listStoredFiles(server);
    account = await createAccountData(user);
    tablesBeforeDeletion = await listTablesContaining(account.personalValues);

    await user.api.callRoute(routes.deleteAccount, {});
    await server.runDueJobs();
  });

  test('no table has its documents, entries, relatives or contact details', async () => {
    expect(tablesBeforeDeletion).toEqual(
      expect.arrayContaining(['users', 'sign_in_challenges', 'documents', 'indicator_entries']),
    );
    expect(await listTablesContaining(account.personalValues)).toEqual([]);
  });

  test('only feed events and finished jobs mention its user and profile ids', async () => {
    const tableNames = await listTablesContaining(account.ids);

    expect(tableNames.toSorted()).toEqual(['feed_events', 'job', 'job_common']);
  });

  test("only the hospital's patient record has the name and identity number", async () => {
    expect(await listTablesContaining([user.name, user.identityNumber])).toEqual(['patients']);
  });

  test("the storage directory has only the hospital's file", async () => {
    expect(await listStoredFiles(server)).toEqual(facilityFiles);
  });

  test('the payment record remains, detached from the account', async () => {
    expect(await server.database.selectFrom('payments').selectAll().execute()).toMatchObject([
      { requestId: null, amount: 125_000, status: 'refunded' },
    ]);
  });

  test("a new account that is linked to the patient reads the hospital's records", async () => {
    const newUser = await createSignedInUser(server, { identityNumber: user.identityNumber });
    await server.backOffice.callRoute(routes.linkPatient, {
      params: { profileId: newUser.profileId },
      body: { patientNumber: patient.patientNumber },
    });

    expect(await listVisits(newUser)).toHaveLength(1);
    expect(await listDocuments(newUser)).toHaveLength(1);
    expect(await listLabReports(newUser)).toHaveLength(1);
  });
});

test('an erasure that a storage failure interrupts resumes and deletes the files', async () => {
  const expectedFiles = await listStoredFiles(server);
  const user = await createSignedInUser(server);
  await uploadDocument(server, user);
  vi.spyOn(server.dependencies.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await user.api.callRoute(routes.deleteAccount, {});
  await server.runDueJobs();

  await server.clock.advanceTime({ minutes: 2 });
  await server.runDueJobs();

  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});
