import { routes } from '@portal/contract/route-table';
import { importAppointments, publishAppointment } from '@portal/test-support/hospital-appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../../support/test-server.ts';
import { createLinkedUser, createSchedule, DATE } from './schedule-fixtures.ts';

const server = await getTestServer();

const user = await createLinkedUser(server);
const unlinkedUser = await createSignedInUser(server, { name: 'Can Demir' });
const schedule = await createSchedule(server, user);
const { code: doctorCode, unitCode } = schedule.doctor;

await importAppointments(server, [
  schedule.buildRow(),
  schedule.buildRow({ startTime: '23:45', endTime: '00:15', status: 'cancelled' }),
  schedule.buildRow({ date: '2027-01-15', startTime: '00:00', endTime: '00:30' }),
  schedule.buildRow({ date: '2027-01-11', startTime: '16:00', endTime: '16:30' }),
]);
await publishAppointment(server, user.patient, {
  date: DATE,
  startTime: '00:00',
  endTime: '00:30',
});
await unlinkedUser.api.callRoute(routes.bookSlot, {
  params: { profileId: unlinkedUser.profileId },
  body: { id: crypto.randomUUID(), slotId: schedule.slots[1].id, reason: 'Chest pain' },
});

function listPage(query) {
  return server.backOffice.callRoute(routes.listAppointmentsAsBackOffice, { query });
}

function listStartTimes({ items }) {
  return items.map(({ startsAt }) => startsAt.slice(11, 16));
}

test.each([
  ['today by default', {}, ['16:00']],
  ['a date', { date: DATE }, ['00:00', '10:00', '10:30', '23:45']],
  ['a unit', { date: DATE, unitCode }, ['10:00', '10:30', '23:45']],
  ['a doctor and a status', { date: DATE, doctorCode, status: 'booked' }, ['10:00', '10:30']],
  ['an unknown doctor', { date: DATE, doctorCode: 'unknown' }, []],
])('lists the appointments of %s', async (_name, query, expectedTimes) => {
  expect(listStartTimes(await listPage(query))).toEqual(expectedTimes);
});

test('continues after a cursor', async () => {
  const { nextCursor } = await listPage({ date: DATE, limit: 3 });

  expect(listStartTimes(await listPage({ date: DATE, cursor: nextCursor }))).toEqual(['23:45']);
});

test("names the hospital's patient, or else the profile that booked", async () => {
  const { items } = await listPage({ date: DATE, doctorCode, status: 'booked' });

  expect(items).toMatchObject([
    {
      profileId: null,
      patient: {
        name: user.name,
        patientNumber: user.patient.patientNumber,
        accountPhone: user.phone,
      },
    },
    {
      reason: 'Chest pain',
      patient: { name: 'Can Demir', patientNumber: null, accountPhone: unlinkedUser.phone },
    },
  ]);
});
