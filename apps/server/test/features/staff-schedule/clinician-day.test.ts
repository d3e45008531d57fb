import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

async function createVideoAppointment() {
  const clinician = await createStaffMember(server, ['clinician']);
  const doctor = await createDoctor(server, { email: clinician.email.toUpperCase() });
  const user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user, {
    doctor,
    kind: 'video',
    startsInMinutes: 5,
  });

  return { clinician, doctor, user, appointment };
}

async function listDay({ api }) {
  return (await api.callRoute(routes.listClinicianAppointments, { query: { date: '2027-01-11' } }))
    .items;
}

test("lists the appointments of each doctor record with the clinician's email, and no others", async () => {
  const { clinician, user, appointment } = await createVideoAppointment();
  const doctor = await createDoctor(server, { email: clinician.email });
  const otherUnitAppointment = await createAppointment(server, user, {
    doctor,
    startsInMinutes: 60,
  });
  await createAppointment(server, user, { startsInMinutes: 120 });

  expect(await listDay(clinician)).toMatchObject([
    { id: appointment.id, call: { isOpen: true } },
    { id: otherUnitAppointment.id, call: null },
  ]);
});

test('counts only the items that the patient has shared', async () => {
  const { clinician, user, appointment } = await createVideoAppointment();
  const sharedDocument = await uploadDocument(server, user);
  await uploadDocument(server, user);

  await user.api.callRoute(routes.saveSharingSelection, {
    params: { profileId: user.profileId, appointmentId: appointment.id },
    body: {
      summaryPeriod: 'month',
      indicatorTypes: ['weight', 'pulse'],
      documentIds: [sharedDocument.id],
    },
  });

  const [{ call }] = await listDay(clinician);
  expect(call.sharedCounts).toEqual({ summaries: 1, indicators: 2, labReports: 0, documents: 1 });
});

test.each(['nobody@hospital.example', null])(
  'a clinician with email=%s has no day',
  async (email) => {
    await createDoctor(server);

    await expect(
      listDay(await createStaffMember(server, ['clinician'], email)),
    ).rejects.toMatchObject({ code: 'not_found' });
  },
);

test("a clinician gets no link to another doctor's call", async () => {
  const { appointment } = await createVideoAppointment();
  const { clinician: otherClinician } = await createVideoAppointment();

  await expect(
    otherClinician.api.callRoute(routes.createCallLink, {
      params: { appointmentId: appointment.id },
    }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test("patients do not see a doctor's email", async () => {
  const { doctor, user } = await createVideoAppointment();

  expect(await getDirectoryEntry(user, doctor)).not.toHaveProperty('email');
});
