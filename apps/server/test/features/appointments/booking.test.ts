import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  createAppointment,
  createSlot,
  getAppointment,
} from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function createHalfHourSlot(startTime: string) {
  return createSlot(server, user, {
    startsAt: `2027-01-15T${startTime}:00+03:00`,
    durationMinutes: 30,
  });
}

function createUsers(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createSignedInUser(server)));
}

async function listAppointmentIds(query) {
  const { items } = await user.api.callRoute(routes.listAppointments, {
    params: { profileId: user.profileId },
    query,
  });
  return items.map((appointment) => appointment.id);
}

test('one of 20 concurrent users gets a slot', async () => {
  const slot = await createSlot(server, user);
  const users = await createUsers(20);

  expect(await countOutcomes(users.map((otherUser) => bookSlot(otherUser, slot)))).toEqual({
    success: 1,
    slot_unavailable: 19,
  });
});

test('one of two concurrent overlapping bookings of a profile succeeds', async () => {
  const slots = [await createHalfHourSlot('10:00'), await createHalfHourSlot('10:15')];

  expect(await countOutcomes(slots.map((slot) => bookSlot(user, slot)))).toEqual({
    success: 1,
    appointment_overlap: 1,
  });
});

test('concurrent bookings of overlapping slots by many profiles do not deadlock', async () => {
  const slots = await Promise.all(
    ['10:00', '10:05', '10:10', '10:15', '10:20', '10:25'].map(createHalfHourSlot),
  );
  const users = await createUsers(20);

  const outcomes = await countOutcomes(
    users.flatMap((otherUser) => slots.map((slot) => bookSlot(otherUser, slot))),
  );

  // The order of the requests decides which conflict each of the other 114 gets.
  const conflictCount = (outcomes.slot_unavailable ?? 0) + (outcomes.appointment_overlap ?? 0);
  expect({ successCount: outcomes.success, conflictCount }).toEqual({
    successCount: 6,
    conflictCount: 114,
  });
});

test('books a slot that starts when another appointment ends', async () => {
  await bookSlot(user, await createHalfHourSlot('10:00'));

  expect(await bookSlot(user, await createHalfHourSlot('10:30'))).toMatchObject({
    status: 'booked',
  });
});

test('a repeated request returns the same appointment', async () => {
  const slot = await createSlot(server, user, { kind: 'video' });
  const id = randomUUID();

  const [first, second] = await Promise.all([bookSlot(user, slot, id), bookSlot(user, slot, id)]);

  expect(second).toEqual(first);
});

test('a request repeated after a cancellation does not book again', async () => {
  const slot = await createSlot(server, user);
  const { id } = await bookSlot(user, slot);
  await user.api.callRoute(routes.cancelAppointment, {
    params: { profileId: user.profileId, appointmentId: id },
  });

  expect(await bookSlot(user, slot, id)).toMatchObject({ status: 'cancelled' });
  expect(await bookSlot(user, slot)).toMatchObject({ status: 'booked' });
});

test("refuses the id of another profile's appointment", async () => {
  const otherAppointment = await createAppointment(server, await createSignedInUser(server));

  await expect(
    bookSlot(user, await createSlot(server, user), otherAppointment.id),
  ).rejects.toMatchObject({ code: 'id_conflict' });
});

test('refuses a slot that has started', async () => {
  const slot = await createSlot(server, user, { startsInMinutes: 5 });

  await server.clock.advanceTime({ minutes: 5 });

  await expect(bookSlot(user, slot)).rejects.toMatchObject({ code: 'slot_unavailable' });
});

test("does not return another profile's appointment", async () => {
  const otherAppointment = await createAppointment(server, await createSignedInUser(server));

  await expect(getAppointment(user, otherAppointment)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['10:59', 'upcoming'],
  ['11:00', 'past'],
])('at %s a 10:00-10:30 appointment is %s', async (time, period) => {
  const appointment = await bookSlot(user, await createHalfHourSlot('10:00'));

  await server.clock.setTime(`2027-01-15T${time}:00+03:00`);

  expect(await listAppointmentIds({ period })).toEqual([appointment.id]);
});

test('nextCursor continues the upcoming list in start order', async () => {
  const laterAppointment = await bookSlot(user, await createHalfHourSlot('12:00'));
  await bookSlot(user, await createHalfHourSlot('10:00'));

  const { nextCursor } = await user.api.callRoute(routes.listAppointments, {
    params: { profileId: user.profileId },
    query: { limit: 1 },
  });

  expect(await listAppointmentIds({ cursor: nextCursor })).toEqual([laterAppointment.id]);
});

test('the Home summary has the earliest upcoming appointment', async () => {
  await bookSlot(user, await createHalfHourSlot('12:00'));
  const earliestAppointment = await bookSlot(user, await createHalfHourSlot('10:00'));

  const summary = await user.api.callRoute(routes.getHomeSummary, {
    params: { profileId: user.profileId },
  });

  expect(summary.nextAppointment).toEqual(earliestAppointment);
});

test('the back office reads the patient of an appointment', async () => {
  const { id } = await createAppointment(server, user);

  const { patient } = await server.backOffice.callRoute(routes.getAppointmentAsBackOffice, {
    params: { appointmentId: id },
  });

  expect(patient).toMatchObject({
    name: user.name,
    identityNumber: user.identityNumber,
    accountPhone: user.phone,
  });
});
