import { routes } from '@portal/contract/route-table';
import { createAppointment, createSlot } from '@portal/test-support/appointments';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const { api } = await createStaffMember(server, ['reception']);

async function listDay(query) {
  return (await api.callRoute(routes.listAppointmentsAsBackOffice, { query })).items;
}

test("finds an unlinked patient's appointment by name", async () => {
  const user = await createSignedInUser(server, { name: 'Şule Işık' });
  const { id } = await createAppointment(server, user, { startsInMinutes: 60 });
  await createAppointment(server, await createSignedInUser(server), { startsInMinutes: 60 });

  expect(await listDay({ search: 'sule isik' })).toMatchObject([{ id }]);
});

test('finds an appointment by patient number', async () => {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  const { id } = await createAppointment(server, user, { startsInMinutes: 60 });

  expect(await listDay({ search: patientNumber })).toMatchObject([{ id }]);
});

test('filters by hospital', async () => {
  const { code: unitCode, hospitalCode } = await createUnit(server);
  const doctor = await createDoctor(server, { unitCode });
  const user = await createSignedInUser(server);
  const { id } = await createAppointment(server, user, { doctor, startsInMinutes: 60 });
  await createAppointment(server, user, { startsInMinutes: 120 });

  expect(await listDay({ hospitalCode })).toMatchObject([{ id }]);
});

test('reception does not read the reason for a visit', async () => {
  const user = await createSignedInUser(server, { name: 'Private Reason' });
  const slot = await createSlot(server, user, { startsInMinutes: 60 });
  await user.api.callRoute(routes.bookSlot, {
    params: { profileId: user.profileId },
    body: { id: crypto.randomUUID(), slotId: slot.id, reason: 'Chest pain' },
  });

  expect(await listDay({ search: user.name })).toMatchObject([{ reason: '' }]);
});

test('offers a no-show report only from the start', async () => {
  const user = await createSignedInUser(server, { name: 'Late Arrival' });
  await createAppointment(server, user, { startsInMinutes: 10 });
  const [before] = await listDay({ search: user.name });

  await server.clock.advanceTime({ minutes: 10 });

  expect(before).toMatchObject({ canReportAttendance: true, canReportNoShow: false });
  expect(await listDay({ search: user.name })).toMatchObject([{ canReportNoShow: true }]);
});

test('shows the report of a video appointment that is still booked', async () => {
  const user = await createSignedInUser(server, { name: 'Video Report' });
  const { id } = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });

  await api.callRoute(routes.reportAttendance, { params: { appointmentId: id } });

  expect(await listDay({ search: user.name })).toMatchObject([
    { status: 'booked', reportedStatus: 'completed' },
  ]);
});

test('the preview of an absence counts the appointments up to the end of its last day', async () => {
  const doctor = await createDoctor(server);
  const user = await createSignedInUser(server);
  for (const time of ['01-12T23:30', '01-14T23:30', '01-15T00:00'])
    await createAppointment(server, user, { doctor, startsAt: `2027-${time}:00+03:00` });

  const preview = await api.callRoute(routes.previewDoctorAbsence, {
    query: { doctorCode: doctor.code, startDate: '2027-01-13', endDate: '2027-01-14' },
  });

  expect(preview).toEqual({ appointmentCount: 1 });
});

test('pages through the absences that have neither ended nor been withdrawn', async () => {
  const { code: doctorCode } = await createDoctor(server);
  const items = [
    { code: 'future', startDate: '2027-02-01', endDate: '2027-02-03' },
    { code: 'current', startDate: '2027-01-04', endDate: '2027-01-11' },
    { code: 'ended', startDate: '2027-01-04', endDate: '2027-01-10' },
    { code: 'withdrawn', startDate: '2027-02-01', endDate: '2027-02-03', withdrawn: true },
  ].map((absence) => ({ ...absence, doctorCode, reason: 'On leave' }));
  await api.callRoute(routes.importDoctorAbsences, { body: { items } });

  const first = await api.callRoute(routes.listDoctorAbsences, { query: { limit: 1 } });
  const second = await api.callRoute(routes.listDoctorAbsences, {
    query: { cursor: first.nextCursor },
  });

  expect([...first.items, ...second.items]).toMatchObject([
    { code: 'current', endDate: '2027-01-11', doctor: { code: doctorCode } },
    { code: 'future' },
  ]);
});
