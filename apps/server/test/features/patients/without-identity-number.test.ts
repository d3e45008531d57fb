import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createCaregiver, findProfile } from '@portal/test-support/family';
import { listAppointments, publishAppointment } from '@portal/test-support/hospital-appointments';
import { createUniqueCode } from '@portal/test-support/directory';
import {
  createLinkedPatient,
  linkPatient,
  publishPatient,
  unlinkPatient,
} from '@portal/test-support/patients';
import { createIdentityNumber, createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, patient;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = { patientNumber: createUniqueCode() };
  await importPatient({
    ...patient,
    name: user.name,
    birthDate: user.birthDate,
    email: user.email,
  });
});

function importPatient(item) {
  return server.backOffice.callRoute(routes.importPatients, { body: { items: [item] } });
}

async function getManagedProfile() {
  const { profiles } = await server.backOffice.callRoute(routes.getAccountAsBackOffice, {
    params: { userId: user.userId },
  });
  return profiles[0];
}

test('a code to the address of the patient does not link it', async () => {
  expect(await findProfile(user)).toMatchObject({ isLinked: false });
});

test('reception is offered the patient for a profile with its birth date', async () => {
  const { matchingPatients } = await getManagedProfile();

  expect(matchingPatients).toContainEqual(
    expect.objectContaining({ ...patient, identityNumber: null }),
  );
});

test('a link by staff opens the records', async () => {
  await publishVisit(server, patient);

  await linkPatient(server, user, patient);

  expect(await listVisits(user)).toHaveLength(1);
});

test('staff cannot link a profile with another birth date', async () => {
  const otherUser = await createSignedInUser(server, { birthDate: '1985-06-16' });

  await expect(linkPatient(server, otherUser, patient)).rejects.toThrow('birthDate');
});

test("reception's page of the patient lists the linked profile", async () => {
  await linkPatient(server, user, patient);
  const { linkedPatient } = await getManagedProfile();

  const page = await server.backOffice.callRoute(routes.getPatientAsBackOffice, {
    params: { patientId: linkedPatient.id },
  });

  expect(page).toMatchObject({ identityNumber: null, profiles: [{ id: user.profileId }] });
});

test.each([
  ['another name', true, () => ({ name: 'Ayşe Nur Test' })],
  ["the profile's identity number", true, () => ({ identityNumber: user.identityNumber })],
  ['another identity number', false, () => ({ identityNumber: createIdentityNumber() })],
])('an import of %s leaves isLinked=%s', async (_change, isLinked, buildFields) => {
  await linkPatient(server, user, patient);

  await importPatient({ ...patient, ...buildFields() });

  expect(await findProfile(user)).toMatchObject({ isLinked });
});

test('clearing the identity number ends a link that a code made', async () => {
  const otherUser = await createSignedInUser(server);
  const { patientNumber } = await publishPatient(server, otherUser);

  await importPatient({ patientNumber, identityNumber: null });

  expect(await findProfile(otherUser)).toMatchObject({ isLinked: false });
});

test("the day's list has the patient's appointment", async () => {
  const { date } = await publishAppointment(server, patient);

  const { items } = await server.backOffice.callRoute(routes.listAppointmentsAsBackOffice, {
    query: { date },
  });

  expect(items).toMatchObject([{ patient: { ...patient, identityNumber: null } }]);
});

describe('after staff have linked the wrong patient', () => {
  let wrongAccount, appointment;
  beforeEach(async () => {
    wrongAccount = await createSignedInUser(server);
    await linkPatient(server, wrongAccount, patient);
    appointment = await createAppointment(server, user);
    await linkPatient(server, user, patient);
  });

  test("unlinking takes the profile's bookings from that patient", async () => {
    await unlinkPatient(server, user);

    expect(await listAppointments(wrongAccount)).toEqual([]);
  });

  test('a link to the right patient moves the bookings', async () => {
    const rightPatient = await createLinkedPatient(server, user);

    const caregiver = await createCaregiver(server, rightPatient);
    expect(await listAppointments(caregiver)).toMatchObject([{ id: appointment.id }]);
  });
});
