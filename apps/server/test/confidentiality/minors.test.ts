import { createChild, findProfile } from '@portal/test-support/family';
import { linkPatient, mergePatients, publishPatient } from '@portal/test-support/patients';
import { createEmailAddress, createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../support/test-server.ts';

const BIRTH_DATE = '2009-01-20';
const AFTER_18TH_BIRTHDAY = '2027-01-21T09:00:00+03:00';

const server = await createTestServer();

// The parent is not a patient, so the hospital holds parentEmail for no adult.
let parentEmail;
let patient;
beforeEach(async () => {
  parentEmail = createEmailAddress();
  patient = await publishPatient(server, { birthDate: BIRTH_DATE, email: parentEmail });
  await publishVisit(server, patient, { selfOnly: true });
});

function registerAsPatient(email: string) {
  return createSignedInUser(server, { ...patient, email });
}

test('a parent who registers as the minor reads no selfOnly visit', async () => {
  expect(await listVisits(await registerAsPatient(parentEmail))).toEqual([]);
});

test("the parent's address links the minor to a guardian", async () => {
  const { birthDate, identityNumber } = patient;
  const parent = await createSignedInUser(server, { email: parentEmail });

  const child = await createChild(server, parent, { birthDate, identityNumber });

  expect(await findProfile(child)).toMatchObject({ isLinked: true });
});

test('a minor whose own account staff have linked reads the selfOnly visit', async () => {
  const minor = await registerAsPatient(createEmailAddress());

  await linkPatient(server, minor, patient);

  expect(await listVisits(minor)).toHaveLength(1);
});

describe('after the 18th birthday', () => {
  beforeEach(() => server.clock.setTime(AFTER_18TH_BIRTHDAY));

  test("the parent's address opens nothing, also when it is published again", async () => {
    await publishPatient(server, patient);

    expect(await listVisits(await registerAsPatient(parentEmail))).toEqual([]);
  });

  test("the parent's address opens nothing after a merge into a new record", async () => {
    const survivor = await publishPatient(server, { ...patient, patientNumber: undefined });
    await mergePatients(server, survivor, patient);

    expect(await listVisits(await registerAsPatient(parentEmail))).toEqual([]);
  });

  test("a new address links the patient's own account", async () => {
    const { email } = await publishPatient(server, { ...patient, email: createEmailAddress() });

    expect(await listVisits(await registerAsPatient(email))).toHaveLength(1);
  });
});
