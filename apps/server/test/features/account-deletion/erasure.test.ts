import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from '@portal/test-support/directory';
import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { buildMessage, buildPid, buildSegment } from '@portal/test-support/hl7';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { journalWriteJob } from '../../../src/features/restore/journal-jobs.ts';
import { createAccountData } from '../../support/account-data.ts';
import { applyMessages } from '../../support/hl7-requests.ts';
import { listStoredFiles } from '../../support/stored-documents.ts';
import { countAccountTableRows, listTablesContaining } from '../../support/table-inspection.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildFileObx } from '../hl7/hl7-fixtures.ts';

const server = await getTestServer();

async function publishHospitalRecords(user) {
  const patient = await createLinkedPatient(server, user);
  await publishFollowUp(server, await publishVisit(server, patient));
  await publishFacilityDocument(server, patient);
  await publishLabReport(server, patient.patientNumber);

  // Only an MDM document fills document_origins.
  const txa = buildSegment('TXA', { 2: 'DS', 9: 'D-1', 12: createUniqueCode() });
  await applyMessages(server, [
    buildMessage('MDM^T02', [buildPid(patient), txa, buildFileObx(createPdf())]),
  ]);
  return patient;
}

describe('after the deletion of an account that has every kind of data', () => {
  let user, patient, facilityFiles, account, tablesBeforeDeletion;
  let rowCountsBeforeDeletion, rowCountsAfterDeletion;

  beforeAll(async () => {
    user = await createSignedInUser(server, { name: 'Selin Aydın' });
    await createSession(server, user);
    patient = await publishHospitalRecords(user);
    facilityFiles = await listStoredFiles(server);
    account = await createAccountData(server, user);
    tablesBeforeDeletion = await listTablesContaining(server, account.personalValues);
    rowCountsBeforeDeletion = await countAccountTableRows(server);

    await user.api.callRoute(routes.deleteAccount, {});
    await server.runDueJobs();
    await server.runJob(journalWriteJob);
    rowCountsAfterDeletion = await countAccountTableRows(server);
  });

  // This fails for a new table until createAccountData fills it.
  test('the account had rows in every table that depends on users', () => {
    expect(rowCountsBeforeDeletion.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
  });

  test("those tables keep only the hospital's records and the payment", () => {
    expect(rowCountsAfterDeletion.filter(({ rowCount }) => rowCount > 0)).toEqual([
      { tableName: 'document_origins', rowCount: 1 },
      { tableName: 'documents', rowCount: 2 },
      { tableName: 'follow_ups', rowCount: 1 },
      { tableName: 'payments', rowCount: 1 },
      { tableName: 'visits', rowCount: 2 },
    ]);
  });

  test('no table has its documents, entries, relatives or contact details', async () => {
    expect(tablesBeforeDeletion).toEqual(
      expect.arrayContaining(['users', 'sign_in_challenges', 'documents', 'indicator_entries']),
    );
    expect(await listTablesContaining(server, account.personalValues)).toEqual([]);
  });

  test('only the access log, its tombstone, feed events and finished jobs mention its user and profile ids', async () => {
    const tableNames = await listTablesContaining(server, account.ids);

    expect(tableNames.toSorted()).toEqual([
      'access_log_entries',
      'deleted_users',
      'feed_events',
      'job',
      'job_common',
    ]);
  });

  test("only the hospital's patient record has the name and identity number", async () => {
    expect(await listTablesContaining(server, [user.name, user.identityNumber])).toEqual([
      'patients',
    ]);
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
    expect(await listDocuments(newUser)).toHaveLength(2);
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
  expect(await listStoredFiles(server)).toHaveLength(expectedFiles.length + 1);

  await server.clock.advanceTime({ minutes: 2 });
  await server.runDueJobs();

  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});
