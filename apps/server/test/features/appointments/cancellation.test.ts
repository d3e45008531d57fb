import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  cancelAppointmentAsBackOffice,
  createAppointment,
} from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function bookSlotAsNewUser({ slotId }) {
  return bookSlot(await createSignedInUser(server), { id: slotId });
}

test('cancels exactly 2 hours before the start', async () => {
  const appointment = await createAppointment(server, user, { startsInMinutes: 120 });

  expect(await cancelAppointment(user, appointment)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'patient',
  });
});

test('refuses a cancellation less than 2 hours before the start', async () => {
  const appointment = await createAppointment(server, user, { startsInMinutes: 119 });

  await expect(cancelAppointment(user, appointment)).rejects.toMatchObject({
    code: 'cancellation_closed',
  });
});

test('a repeated cancellation does not release a slot that was booked again', async () => {
  const appointment = await createAppointment(server, user);
  await cancelAppointment(user, appointment);
  await bookSlotAsNewUser(appointment);

  await cancelAppointment(user, appointment);

  await expect(bookSlotAsNewUser(appointment)).rejects.toMatchObject({ code: 'slot_unavailable' });
});

test('another profile books the slot after the back office cancels', async () => {
  const appointment = await createAppointment(server, user, { startsInMinutes: 30 });

  await cancelAppointmentAsBackOffice(server, appointment);

  expect(await bookSlotAsNewUser(appointment)).toMatchObject({ status: 'booked' });
});

test('a cancelled appointment stays in history with its reason after its slot is booked again', async () => {
  const appointment = await createAppointment(server, user);
  await cancelAppointmentAsBackOffice(server, appointment, { reason: 'At your request' });
  await bookSlotAsNewUser(appointment);

  const { items } = await user.api.callRoute(routes.listAppointments, {
    params: { profileId: user.profileId },
    query: { period: 'past' },
  });

  expect(items).toMatchObject([
    { id: appointment.id, status: 'cancelled', cancellationReason: 'At your request' },
  ]);
});

test('withdrawSlot keeps the slot from being booked again', async () => {
  const appointment = await createAppointment(server, user);

  await cancelAppointmentAsBackOffice(server, appointment, { withdrawSlot: true });

  await expect(bookSlotAsNewUser(appointment)).rejects.toMatchObject({ code: 'slot_unavailable' });
});

test('withdrawSlot withdraws the slot after the patient has cancelled', async () => {
  const appointment = await cancelAppointment(user, await createAppointment(server, user));

  await cancelAppointmentAsBackOffice(server, appointment, { withdrawSlot: true });

  await expect(bookSlotAsNewUser(appointment)).rejects.toMatchObject({ code: 'slot_unavailable' });
});

test('withdrawSlot reports a conflict when the slot has been booked again', async () => {
  const appointment = await cancelAppointment(user, await createAppointment(server, user));
  await bookSlotAsNewUser(appointment);

  await expect(
    cancelAppointmentAsBackOffice(server, appointment, { withdrawSlot: true }),
  ).rejects.toMatchObject({ code: 'slot_unavailable' });
});
