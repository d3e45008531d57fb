import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { routes } from '@portal/contract/route-table';
import { createLinkedUser, endAccessGrant } from '@portal/test-support/access-log';
import {
  confirmConsent,
  createCaregiver,
  createRelative,
  findProfile,
  requestConsentCode,
  revokeRelative,
} from '@portal/test-support/family';
import { findFreePort } from '@portal/test-support/free-port';
import { createLinkedPatient, publishPatient, unlinkPatient } from '@portal/test-support/patients';
import {
  createContact,
  createEmailAddress,
  createSession,
  createSignedInUser,
  requestSignInCode,
} from '@portal/test-support/users';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database-server.ts';
import { completeRestore } from '../../../src/features/restore/complete-restore.ts';
import { journalWriteJob } from '../../../src/features/restore/journal-jobs.ts';
import { readJournal } from '../../../src/features/restore/revocation-journal.ts';
import { findUserByPhone } from '../../../src/profiles/user-repository.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { startTestServer } from '../../support/start-test-server.ts';

// Each server has the same port, so that a client outlives the restore.
const environment = {
  PORT: String(await findFreePort()),
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'portal-files-')),
};

let server;
let fixtures;

async function createFixtures() {
  const user = await createSignedInUser(server);
  const patient = await createLinkedUser(server);
  const mismatchedUser = await createSignedInUser(server);

  const renewedRelative = await createCaregiver(server, await publishPatient(server));
  await revokeRelative(renewedRelative);
  await confirmConsent(
    renewedRelative,
    await requestConsentCode(server, renewedRelative, renewedRelative.email),
  );

  return {
    user,
    patient,
    renewedRelative,
    revokedRelative: await createRelative(server, user),
    removedRelative: await createRelative(server, user),
    caregiver: await createCaregiver(server, patient),
    unlinkedUser: await createLinkedUser(server),
    mismatchedUser,
    correctedPatient: await createLinkedPatient(server, mismatchedUser),
    deletedUser: await createSignedInUser(server),
    releasedUser: await createSignedInUser(server),
    readdressedUser: { ...(await createSignedInUser(server)), email: createEmailAddress() },
    staffMember: await createStaffMember(server, ['reception']),
    signInCode: await requestSignInCode(server, createContact()),
  };
}

async function makeLaterChanges() {
  const { revokedRelative, removedRelative } = fixtures;

  await revokeRelative(revokedRelative);
  await server.backOffice.callRoute(routes.revokeConsentAsBackOffice, {
    params: { profileId: revokedRelative.profileId },
  });
  await removedRelative.api.callRoute(routes.removeRelative, {
    params: { profileId: removedRelative.profileId },
  });
  await endAccessGrant(fixtures.patient, fixtures.caregiver);
  await unlinkPatient(server, fixtures.unlinkedUser);
  await publishPatient(server, { ...fixtures.correctedPatient, birthDate: '1960-01-01' });
  await fixtures.deletedUser.api.callRoute(routes.deleteAccount, {});
  await server.backOffice.callRoute(routes.releasePhoneNumber, {
    body: { phone: fixtures.releasedUser.phone },
  });

  const { phone, email } = fixtures.readdressedUser;
  await server.backOffice.callRoute(routes.changeAccountEmail, { body: { phone, email } });

  // The dump has neither this account nor its relative.
  const laterUser = await createSignedInUser(server);
  await revokeRelative(await createRelative(server, laterUser));
  await laterUser.api.callRoute(routes.deleteAccount, {});
}

async function applyJournal() {
  const { revocations } = await readJournal(server.dependencies.fileStorage);
  return completeRestore(server.dependencies, revocations);
}

async function findProfileAfterSignIn(user, { profileId } = user) {
  return findProfile({ ...(await createSession(server, user)), profileId });
}

beforeAll(async () => {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  server = await startTestServer({ databaseUrl, environment });
  fixtures = await createFixtures();
  await server.stop();
  const dumpUrl = await createTemporaryDatabase(databaseUrl);

  server = await startTestServer({ databaseUrl, environment });
  // The startup job must not write a second journal file with the same creation time.
  await server.runDueJobs();
  await makeLaterChanges();
  await server.runJob(journalWriteJob);
  await server.stop();
  await dropDatabase(databaseUrl);

  server = await startTestServer({ databaseUrl: dumpUrl, environment });
  await applyJournal();
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(server.configuration.DATABASE_URL);
  await rm(environment.STORAGE_DIRECTORY, { recursive: true });
});

test("ends a patient's session", async () => {
  await expect(findProfile(fixtures.user)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("ends a staff member's session", async () => {
  const response = fixtures.staffMember.api.callRoute(routes.getStaffSession, {});

  await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses a code that was sent before the dump', async () => {
  const response = server.publicApi.callRoute(routes.createSession, { body: fixtures.signInCode });

  await expect(response).rejects.toMatchObject({ code: 'invalid_code' });
});

test('revokes a consent again, with its last cause', async () => {
  expect(await findProfileAfterSignIn(fixtures.user, fixtures.revokedRelative)).toMatchObject({
    consentStatus: 'revoked',
    revocationCause: 'hospital',
  });
});

test('keeps a consent that was revoked and renewed before the dump', async () => {
  const { renewedRelative } = fixtures;

  expect(await findProfileAfterSignIn(renewedRelative.user, renewedRelative)).toMatchObject({
    consentStatus: 'active',
  });
});

test('removes a relative again', async () => {
  expect(await findProfileAfterSignIn(fixtures.user, fixtures.removedRelative)).toBeUndefined();
});

test('ends a grant that the patient had ended', async () => {
  const { caregiver } = fixtures;

  expect(await findProfileAfterSignIn(caregiver.user, caregiver)).toMatchObject({
    consentStatus: 'revoked',
    isLinked: false,
  });
});

test('a sign-in does not link a profile that staff had unlinked', async () => {
  expect(await findProfileAfterSignIn(fixtures.unlinkedUser)).toMatchObject({ isLinked: false });
});

test('unlinks a profile that an import had unlinked', async () => {
  expect(await findProfileAfterSignIn(fixtures.mismatchedUser)).toMatchObject({ isLinked: false });
});

test('erases a deleted account again', async () => {
  await server.runDueJobs();

  const users = await server.database
    .selectFrom('users')
    .select('id')
    .where('id', '=', fixtures.deletedUser.userId)
    .execute();

  expect(users).toEqual([]);
});

test('sends no second confirmation of a deletion', async () => {
  await server.runDueJobs();

  expect(await server.listMail(fixtures.deletedUser.email)).toEqual([]);
});

test('releases a phone number again', async () => {
  const { userId } = await createSession(server, fixtures.releasedUser);

  expect(userId).not.toBe(fixtures.releasedUser.userId);
});

test('sends the sign-in code to a changed address', async () => {
  const { userId } = await createSession(server, fixtures.readdressedUser);

  expect(userId).toBe(fixtures.readdressedUser.userId);
});

test('moves a changed phone number from its previous owner', async () => {
  const { userId } = await createSignedInUser(server);
  const { phone } = await createSignedInUser(server);
  const change = { type: 'phoneChanged' as const, userId, phone };

  await completeRestore(server.dependencies, [{ id: crypto.randomUUID(), change }]);

  expect(await findUserByPhone(server.database, phone)).toMatchObject({ id: userId });
});

test('a second run applies nothing', async () => {
  await server.runJob(journalWriteJob);

  expect(await applyJournal()).toBe(0);
});
