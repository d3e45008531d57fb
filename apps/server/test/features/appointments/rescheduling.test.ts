import {
  bookSlot,
  createAppointment,
  createSlot,
  getAppointment,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let otherUser;
let appointment;
let newSlot;

beforeEach(async () => {
  const doctor = await createDoctor(server);
  user = await createSignedInUser(server);
  otherUser = await createSignedInUser(server);
  appointment = await createAppointment(server, user, {
    doctor,
    startsAt: '2027-01-15T10:00:00+03:00',
  });
  newSlot = await createSlot(server, user, { doctor, startsAt: '2027-01-16T10:00:00+03:00' });
});

test('moves the appointment to the new slot', async () => {
  expect(await rescheduleAppointment(user, appointment, newSlot.id)).toMatchObject({
    id: appointment.id,
    startsAt: newSlot.startsAt,
  });
});

test('releases the previous slot', async () => {
  await rescheduleAppointment(user, appointment, newSlot.id);

  expect(await bookSlot(otherUser, { id: appointment.slotId })).toMatchObject({ status: 'booked' });
});

test('a repeated request returns the moved appointment', async () => {
  const movedAppointment = await rescheduleAppointment(user, appointment, newSlot.id);

  expect(await rescheduleAppointment(user, appointment, newSlot.id)).toEqual(movedAppointment);
});

test('keeps the appointment when the new slot is taken', async () => {
  await bookSlot(otherUser, newSlot);

  await expect(rescheduleAppointment(user, appointment, newSlot.id)).rejects.toMatchObject({
    code: 'slot_unavailable',
  });
  expect(await getAppointment(user, appointment)).toEqual(appointment);
});

test('refuses a move less than 2 hours before the start', async () => {
  await server.clock.setTime('2027-01-15T08:01:00+03:00');

  await expect(rescheduleAppointment(user, appointment, newSlot.id)).rejects.toMatchObject({
    code: 'cancellation_closed',
  });
});

test('refuses a slot that overlaps another appointment of the profile', async () => {
  await createAppointment(server, user, { startsAt: newSlot.startsAt });

  await expect(rescheduleAppointment(user, appointment, newSlot.id)).rejects.toMatchObject({
    code: 'appointment_overlap',
  });
});

test("refuses another doctor's slot", async () => {
  const otherDoctorSlot = await createSlot(server, user);

  await expect(rescheduleAppointment(user, appointment, otherDoctorSlot.id)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test("two profiles that request each other's slot do not deadlock", async () => {
  const otherAppointment = await bookSlot(otherUser, newSlot);

  const requests = [
    rescheduleAppointment(user, appointment, newSlot.id),
    rescheduleAppointment(otherUser, otherAppointment, appointment.slotId),
  ];

  expect(await countOutcomes(requests)).toEqual({ slot_unavailable: 2 });
});
