import { routes } from '@portal/contract/route-table';
import { createPendingRelative, findProfile } from '@portal/test-support/family';
import {
  createLinkedPatient,
  linkPatient,
  publishPatient,
  unlinkPatient,
} from '@portal/test-support/patients';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, expect, test } from 'vitest';
import { importCsv } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function retractPatient({ patientNumber }) {
  return server.backOffice.callRoute(routes.retractPatients, {
    body: { items: [{ patientNumber }] },
  });
}

test('imports patients from CSV, with and without an address', async () => {
  await importCsv(
    server,
    'patients',
    [
      'Patient number;Name;Birth date;Identity number;Email',
      `P-1;Ayşe Test;15.06.1985;${user.identityNumber};${user.email}`,
      'P-2;Can Test;01.02.1990;U 123-456;',
    ].join('\n'),
  );

  expect(
    await server.backOffice.callRoute(routes.searchProfiles, {
      body: { identityNumber: user.identityNumber },
    }),
  ).toMatchObject({
    items: [{ id: user.profileId, accountPhone: user.phone, patientNumber: 'P-1' }],
  });
});

test('staff link a patient whose address another adult shares', async () => {
  await publishPatient(server, { email: user.email });
  const patient = await publishPatient(server, user);

  await linkPatient(server, user, patient);

  expect(await findProfile(user)).toMatchObject({ isLinked: true });
});

test('staff cannot link a patient with another identity', async () => {
  await expect(linkPatient(server, user, await publishPatient(server))).rejects.toThrow(
    /differ in identityNumber or birthDate/,
  );
});

test('staff cannot link a pending profile', async () => {
  const relative = await createPendingRelative(server, user);

  await expect(createLinkedPatient(server, relative)).rejects.toThrow(/consentStatus=pending/);
});

test('unlinking hides the visits', async () => {
  await publishVisit(server, await createLinkedPatient(server, user));

  await unlinkPatient(server, user);

  expect(await listVisits(user)).toEqual([]);
});

test('neither a sign-in nor an import undoes unlinking', async () => {
  const patient = await publishPatient(server, user);
  await unlinkPatient(server, user);

  await createSession(server, user);
  await publishPatient(server, patient);

  expect(await findProfile(user)).toMatchObject({ isLinked: false });
});

test('retracting a patient unlinks its profiles', async () => {
  await retractPatient(await createLinkedPatient(server, user));

  expect(await findProfile(user)).toMatchObject({ isLinked: false });
});

test('a patient with records cannot be retracted', async () => {
  const patient = await publishPatient(server);
  await publishVisit(server, patient);

  await expect(retractPatient(patient)).rejects.toMatchObject({
    errors: [
      {
        row: 1,
        field: 'patientNumber',
        message: 'The patient has records in visits; retract them first',
      },
    ],
  });
});
