import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from '@portal/test-support/directory';
import { createChild, findProfile, requestConsentCode } from '@portal/test-support/family';
import { linkPatient, mergePatients, publishPatient } from '@portal/test-support/patients';
import { createEmailAddress, createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { guardianExpiryJob } from '../../src/features/family/family-jobs.ts';
import { TEST_START_TIME } from '../support/fake-clock.ts';
import { getTestServer } from '../support/test-server.ts';

const BIRTH_DATE = '2009-01-20';
const AFTER_18TH_BIRTHDAY = '2027-01-21T09:00:00+03:00';

const server = await getTestServer();

// The guardian is not a patient, so the hospital holds guardian.email for no adult.
let guardian, patient, child;
beforeEach(async () => {
  await server.clock.setTime(TEST_START_TIME);
  guardian = await createSignedInUser(server);
  patient = await publishPatient(server, { birthDate: BIRTH_DATE, email: guardian.email });
  child = await createChild(server, guardian, {
    birthDate: BIRTH_DATE,
    identityNumber: patient.identityNumber,
  });
  await publishVisit(server, patient, { selfOnly: true });
});

function registerAsPatient(email: string) {
  return createSignedInUser(server, { ...patient, email });
}

test("the guardian's address links the minor to the guardian", async () => {
  expect(await findProfile(child)).toMatchObject({ isLinked: true });
});

test('a guardian who registers as the minor reads no selfOnly visit', async () => {
  expect(await listVisits(await registerAsPatient(guardian.email))).toEqual([]);
});

test("the guardian's address opens nothing after the 18th birthday", async () => {
  await server.clock.setTime(AFTER_18TH_BIRTHDAY);
  await server.runJob(guardianExpiryJob);

  expect(await listVisits(await registerAsPatient(guardian.email))).toEqual([]);
});

test("the guardian's address opens nothing after a request to renew the consent", async () => {
  await server.clock.setTime(AFTER_18TH_BIRTHDAY);
  await server.runJob(guardianExpiryJob);
  await requestConsentCode(server, child, createEmailAddress());

  expect(await listVisits(await registerAsPatient(guardian.email))).toEqual([]);
});

describe('a guardian whom staff have removed, and who registers again,', () => {
  let newChild;
  beforeEach(async () => {
    const params = { profileId: child.profileId };
    await server.backOffice.callRoute(routes.revokeConsentAsBackOffice, { params });
    await guardian.api.callRoute(routes.deleteAccount, {});
    await server.runDueJobs();

    const newAccount = await createSignedInUser(server, { email: guardian.email });
    const { birthDate, identityNumber } = patient;
    newChild = await createChild(server, newAccount, { birthDate, identityNumber });
  });

  test('is not linked to the minor', async () => {
    expect(await findProfile(newChild)).toMatchObject({ isLinked: false });
  });

  test('is not linked after the minor gets a new patient number', async () => {
    const survivor = await publishPatient(server, {
      ...patient,
      patientNumber: createUniqueCode(),
    });

    await mergePatients(server, survivor, patient);

    expect(await findProfile(newChild)).toMatchObject({ isLinked: false });
  });
});

test('a parent without an account who registers as the minor reads no selfOnly visit', async () => {
  const { email } = await publishPatient(server, { ...patient, email: createEmailAddress() });

  expect(await listVisits(await registerAsPatient(email))).toEqual([]);
});

test("the patient's own address opens the selfOnly visit after the 18th birthday", async () => {
  const { email } = await publishPatient(server, { ...patient, email: createEmailAddress() });
  await server.clock.setTime(AFTER_18TH_BIRTHDAY);

  expect(await listVisits(await registerAsPatient(email))).toHaveLength(1);
});

test('a minor whose own account staff have linked reads the selfOnly visit', async () => {
  const minor = await registerAsPatient(createEmailAddress());

  await linkPatient(server, minor, patient);

  expect(await listVisits(minor)).toHaveLength(1);
});
