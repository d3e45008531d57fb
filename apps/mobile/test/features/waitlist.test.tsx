import { routes } from '@portal/contract/route-table';
import { bookSlot, createAppointment, createSlot } from '@portal/test-support/appointments';
import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { createChild } from '@portal/test-support/family';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import { listInboxItems } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { waitUntil } from '@portal/test-support/wait-until';
import {
  joinWaitlist,
  listWaitlistEntries,
  requestEarlierTime,
} from '@portal/test-support/waitlist';
import { screen } from '@testing-library/react-native';
import { pressButton, waitForLiveConnection } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, doctor;
beforeEach(async () => {
  user = await createSignedInUser(server);
  doctor = await createDoctor(server);
});

function bookLateAppointment() {
  return createAppointment(server, user, { doctor, startsAt: '2038-03-15T10:00:00+03:00' });
}

test('an appointment joins the waitlist for an earlier time', async () => {
  const { id } = await bookLateAppointment();
  await renderPortal({ user, initialUrl: `/appointments/${id}` });

  await pressButton('Tell me about earlier times');

  await screen.findByText('You are on the waitlist');
  expect(await listWaitlistEntries(user)).toMatchObject([{ appointmentId: id }]);
});

test.each([
  ['row', ({ unit }) => `/book/doctor?kind=video&unitId=${unit.id}`, /^Tell me when a time opens/],
  ['calendar', ({ id }) => `/book/date?kind=video&doctorId=${id}`, 'Tell me when a time opens'],
  ['page', ({ id }) => `/directory/doctors/${id}`, 'Tell me when a time opens: Video call'],
])(
  'the %s of a doctor with no free time joins the waitlist',
  async (_label, buildUrl, buttonName) => {
    await renderPortal({ user, initialUrl: buildUrl(await getDirectoryEntry(user, doctor)) });

    await pressButton(buttonName);

    await screen.findByText('You are on the waitlist');
    expect(await listWaitlistEntries(user)).toMatchObject([{ kind: 'video', appointmentId: null }]);
  },
);

test('an entry under Upcoming can be withdrawn', async () => {
  await joinWaitlist(user, doctor);
  await renderPortal({ user, initialUrl: '/appointments' });

  await pressButton(/Number 1 in line/);
  await pressButton('Leave the waitlist');

  await screen.findByText('The request was withdrawn.');
  expect(await listWaitlistEntries(user)).toEqual([]);
});

test("reception's withdrawal reaches the open entry", async () => {
  const { id } = await joinWaitlist(user, doctor);
  const device = await renderPortal({ user, initialUrl: `/waitlist/${id}` });
  await screen.findByText('You are on the waitlist');
  await waitForLiveConnection(device);

  await server.backOffice.callRoute(routes.withdrawWaitlistEntryAsBackOffice, {
    params: { waitlistEntryId: id },
  });

  expect(await screen.findByText('No longer on the waitlist')).toBeOnTheScreen();
});

test("a child's offer is booked from Home", async () => {
  const child = await createChild(server, user);
  await joinWaitlist(child, doctor);
  const slot = await createSlot(server, user, { doctor });
  await waitUntil(async () => (await listInboxItems(user)).length);
  await renderPortal({ user });

  await pressButton('View: A time is free');
  await pressButton(/^Choose/);
  await pressButton('Confirm booking');

  await screen.findByText('Appointment booked');
  expect(await listAppointments(child)).toMatchObject([{ slotId: slot.id }]);
});

describe('accepting an earlier time', () => {
  let appointment, slot;
  beforeEach(async () => {
    appointment = await bookLateAppointment();
    const entry = await requestEarlierTime(user, appointment);
    slot = await createSlot(server, user, { doctor });
    await renderPortal({ user, initialUrl: `/waitlist/${entry.id}` });
    await pressButton(/^Choose/);
  });

  test('moves the appointment', async () => {
    await pressButton('Confirm new time');

    await screen.findByText('Appointment booked');
    expect(await listAppointments(user)).toMatchObject([{ id: appointment.id, slotId: slot.id }]);
  });

  test('after another patient says that nothing is lost', async () => {
    await bookSlot(await createSignedInUser(server), slot);

    await pressButton('Confirm new time');

    expect(
      await screen.findByText('You keep the appointment and your place on the waitlist.'),
    ).toBeOnTheScreen();
  });
});
