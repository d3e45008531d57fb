import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { revokeRelative } from '@portal/test-support/family';
import { listAppointments, publishAppointment } from '@portal/test-support/hospital-appointments';
import { unlinkPatient } from '@portal/test-support/patients';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createTestClient } from '@portal/test-support/test-backend';
import {
  createClinician,
  openCallSocket,
  requestPatientCredentials,
} from '@portal/test-support/video-calls';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getTestServer } from '../../../support/test-server.ts';
import { buildInstant, createCaregiver, createLinkedUser, DATE } from './schedule-fixtures.ts';

const server = await getTestServer();

let user, caregiver, appointment, clinician;
beforeEach(async () => {
  user = await createLinkedUser(server);
  caregiver = await createCaregiver(server, user.patient, 'Deniz Kaya');
  await publishAppointment(server, user.patient, { kind: 'video', date: DATE });

  [appointment] = await listAppointments(user);
  clinician = await createClinician(server, appointment);
  await server.clock.setTime(buildInstant('09:55'));
});

async function joinCall(profile) {
  const socket = await openCallSocket(
    server,
    appointment,
    await requestPatientCredentials(profile, appointment),
  );
  onTestFinished(socket.close);
  return socket;
}

async function shareNewDocument(profile) {
  const { id } = await uploadDocument(server, profile);
  await saveSharingSelection(
    { user: profile, appointment },
    { documentIds: [id], indicatorTypes: ['weight'] },
  );
  return id;
}

test('the patient joins a call that the hospital booked', async () => {
  expect((await joinCall(user)).messages).toEqual([{ type: 'ready' }]);
});

test("the doctor's page names the patient and the caregiver who joined", async () => {
  await joinCall(caregiver);

  const details = await createTestClient(server.url, clinician.linkToken).callRoute(
    routes.getCallDetails,
    { params: clinician.params },
  );

  expect(details).toMatchObject({
    patient: { patientNumber: user.patient.patientNumber },
    caller: { name: 'Deniz Kaya', patientRelation: 'parent' },
  });
});

test('each profile reads only its own selection', async () => {
  const documentId = await shareNewDocument(user);
  await shareNewDocument(caregiver);

  const selection = await user.api.callRoute(routes.getSharingSelection, {
    params: { profileId: user.profileId, appointmentId: appointment.id },
  });

  expect(selection.documentIds).toEqual([documentId]);
});

test('the doctor reads the selections of both profiles, with each indicator once', async () => {
  const documentIds = [await shareNewDocument(user), await shareNewDocument(caregiver)];

  const { documents, indicators } = await clinician.listSharedItems();

  expect(documents.map(({ id }) => id).toSorted()).toEqual(documentIds.toSorted());
  expect(indicators).toMatchObject([{ type: 'weight' }]);
});

describe.each([
  ['revoked', () => revokeRelative(caregiver)],
  ['unlinked', () => unlinkPatient(server, caregiver)],
])('a caregiver who is %s', (_state, endAccess) => {
  test('shares nothing any more', async () => {
    await shareNewDocument(caregiver);

    await endAccess();

    expect(await clinician.listSharedItems()).toMatchObject({ documents: [], indicators: [] });
  });

  test('is refused with an earlier room token', async () => {
    const credentials = await requestPatientCredentials(caregiver, appointment);
    await endAccess();

    const socket = await openCallSocket(server, appointment, credentials);

    expect(await socket.closeEvent).toEqual({ code: 4401, reason: 'not_found' });
  });
});
