import { routes } from '@portal/contract/route-table';
import { staffRoleSchema } from '@portal/contract/staff-roles';
import { createLinkedUser, listAccessLog, listNewEntries } from '@portal/test-support/access-log';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import {
  changeHomeCareStatus,
  createHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { linkPatient, publishPatient, unlinkPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { describe, expect, test } from 'vitest';
import { runLoggedHandler } from '../../../src/access/log/run-logged-handler.ts';
import { listAllFeedEvents } from '../../support/feed-events.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

describe('a read by staff', async () => {
  const patient = await createLinkedUser(server);
  const otherPatient = await createLinkedUser(server);
  await createAppointment(server, patient);
  const request = await createHomeCareRequest(server, await createCaregiver(server, patient));
  await settleHomeCareRequest(server, request);
  await changeHomeCareStatus(server, request, 'cancelled');

  const search = { body: { search: patient.identityNumber } };
  const [{ id: patientId }] = (await server.backOffice.callRoute(routes.searchPatients, search))
    .items;

  test.each([
    ['searchPatients', search],
    ['searchAccounts', search],
    ['getPatientAsBackOffice', { params: { patientId } }],
    ['getAccountAsBackOffice', { params: { userId: patient.userId } }],
    ['listAppointmentsAsBackOffice', { query: { date: '2027-01-14' } }],
    ['listHomeCareRequestsAsBackOffice', { query: { status: 'cancelled' } }],
    ['getHomeCareRequestAsBackOffice', { params: { requestId: request.id } }],
    ['listDueRefunds', { query: {} }],
    ['listLedgerEntries', { query: { date: '2027-01-11' } }],
    ['exportLedger', { query: { date: '2027-01-11' } }],
  ])('%s is logged for exactly the patient that it returns', async (name, input) => {
    const staff = await createStaffMember(server, staffRoleSchema.options);

    const entries = await listNewEntries(patient, () => staff.api.callRoute(routes[name], input));

    expect(entries).toMatchObject([{ actorKind: 'staff', actorName: staff.name, action: 'read' }]);
    expect(await listAccessLog(otherPatient, 'staff')).toEqual([]);
  });
});

test("a clinician's day is logged", async () => {
  const patient = await createLinkedUser(server);
  const staff = await createStaffMember(server, ['clinician']);
  await createAppointment(server, patient, {
    doctor: await createDoctor(server, { email: staff.email }),
  });

  await staff.api.callRoute(routes.listClinicianAppointments, { query: { date: '2027-01-14' } });

  expect(await listAccessLog(patient, 'staff')).toMatchObject([{ recordKind: 'appointments' }]);
});

test("a clinician's link is logged in the doctor's name", async () => {
  const { user, appointment, clinician } = await createOpenCall(server);
  const { title, name } = appointment.doctor;

  await clinician.listSharedItems();

  expect(await listAccessLog(user, 'staff')).toMatchObject([
    { actorKind: 'clinician', actorName: `${title} ${name}`, recordKind: 'sharedItems' },
  ]);
});

test('the event feed is logged for the patients of its events', async () => {
  const patient = await createLinkedUser(server);
  await createAppointment(server, patient);

  expect(await listNewEntries(patient, () => listAllFeedEvents(server))).toMatchObject([
    { actorKind: 'integration', action: 'read', recordKind: 'activity' },
  ]);
});

test("the API key is named in the account's language", async () => {
  const patient = await createLinkedUser(server);

  await patient.api.callRoute(routes.saveLanguage, { body: { language: 'tr' } });

  expect(await listAccessLog(patient)).toMatchObject([{ actorName: 'Hastane bilgi sistemi' }]);
});

test("unlinking and linking a caregiver are both in the patient's log", async () => {
  const patient = await createLinkedUser(server);
  const caregiver = await createCaregiver(server, patient);

  const entries = await listNewEntries(patient, async () => {
    await unlinkPatient(server, caregiver);
    await linkPatient(server, caregiver, patient);
  });

  expect(entries).toMatchObject([{ action: 'change' }, { action: 'change' }]);
});

test('an entry from before the link stays in the log', async () => {
  const user = await createSignedInUser(server);
  await changeHomeCareStatus(server, await createHomeCareRequest(server, user), 'cancelled');

  await publishPatient(server, user);

  expect(await listAccessLog(user)).toMatchObject([
    { recordKind: 'hospitalRecords' },
    { recordKind: 'homeCare' },
  ]);
});

test("a typed identity does not open the patient's log", async () => {
  const { identityNumber } = await createLinkedUser(server);

  expect(await listAccessLog(await createSignedInUser(server, { identityNumber }))).toEqual([]);
});

test('a list whose handler does not name its patients returns no data', async () => {
  const request = { actor: { kind: 'integration' } };

  const response = runLoggedHandler(
    server.dependencies,
    routes.listDueRefunds,
    request,
    async () => ({ items: [] }),
  );

  await expect(response).rejects.toThrow('must call logAccess');
});
