import { randomUUID } from 'node:crypto';
import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointmentAsBackOffice,
  createSlot,
} from '@portal/test-support/appointments';
import { changeHomeCareStatus, createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendDuringRowLock } from '../../support/row-locks.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function deleteAccount() {
  return user.api.callRoute(routes.deleteAccount, {});
}

/** Returns two appointments in ascending order of `slotId` and descending order of `id`. */
async function createTwoAppointments() {
  const slots = [
    await createSlot(server, user, { startsInMinutes: 300 }),
    await createSlot(server, user, { startsInMinutes: 400 }),
  ];
  const [lowSlotId, highSlotId] = slots.map((slot) => slot.id).toSorted();
  const [lowId, highId] = [randomUUID(), randomUUID()].toSorted();

  return [
    await bookSlot(user, { id: lowSlotId }, highId),
    await bookSlot(user, { id: highSlotId }, lowId),
  ];
}

describe('an account deletion does not deadlock with', () => {
  test('an import of its booked slots', async () => {
    const appointments = await createTwoAppointments();
    // An import locks only the slots that it would change. It refuses to change a booked one.
    const items = appointments.map(({ doctor, kind, startsAt }) => ({
      doctorCode: doctor.code,
      kind,
      date: getCalendarDate(startsAt),
      startTime: getClockTime(startsAt),
      endTime: '17:00',
    }));
    const importSlots = () => server.backOffice.callRoute(routes.importSlots, { body: { items } });

    const row = { table: 'slots', id: appointments[0].slotId };
    const outcomes = await sendDuringRowLock(server, row, [importSlots, deleteAccount]);

    expect(outcomes).toEqual({ invalid_import: 1, success: 1 });
  });

  test('an import of the visits of its appointments', async () => {
    const appointments = await createTwoAppointments();
    const { patientNumber } = await createLinkedPatient(server, user);
    const items = appointments.map(({ id, doctor, startsAt }) => ({
      code: id,
      appointmentId: id,
      patientNumber,
      doctorCode: doctor.code,
      date: getCalendarDate(startsAt),
      time: getClockTime(startsAt),
      summary: 'Routine check',
    }));
    const importVisits = () =>
      server.backOffice.callRoute(routes.importVisits, { body: { items } });

    const row = { table: 'appointments', id: appointments[1].id };
    const outcomes = await sendDuringRowLock(server, row, [deleteAccount, importVisits]);

    expect(outcomes).toEqual({ success: 2 });
  });

  test('a cancellation by the hospital', async () => {
    const appointment = await bookSlot(user, await createSlot(server, user));
    const cancelAppointment = () => cancelAppointmentAsBackOffice(server, appointment);

    const row = { table: 'appointments', id: appointment.id };
    const outcomes = await sendDuringRowLock(server, row, [cancelAppointment, deleteAccount]);

    expect(outcomes).toEqual({ success: 2 });
  });

  test('a home care status change', async () => {
    const request = await createPaidHomeCareRequest(server, user);
    const confirmRequest = () => changeHomeCareStatus(server, request, 'confirmed');

    const row = { table: 'homeCareRequests', id: request.id };
    const outcomes = await sendDuringRowLock(server, row, [confirmRequest, deleteAccount]);

    expect(outcomes).toEqual({ success: 2 });
  });
});
