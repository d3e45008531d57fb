import { routes } from '@portal/contract/route-table';
import {
  cancelAppointment,
  createAppointment,
  createSlot,
  getAppointment,
} from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, pressControl, pressTab, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openAppointment() {
  const appointment = await createAppointment(server, user);
  const device = await renderPortal({ user, initialUrl: `/appointments/${appointment.id}` });
  await screen.findByRole('button', { name: 'Cancel appointment' });

  return { appointment, device };
}

function renderInBerlin(initialUrl: string) {
  const device = createFakeDevice();
  device.clock.timeZone = 'Europe/Berlin';
  return renderPortal({ user, device, initialUrl });
}

test('cancels an appointment after confirmation', async () => {
  await openAppointment();

  await pressButton('Cancel appointment');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('sends no request when the user declines the confirmation', async () => {
  const { device } = await openAppointment();
  device.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Cancel appointment');

  expect(device.network.requests).not.toContainEqual(expect.stringContaining('/cancellation'));
});

test('does not queue a cancellation that was attempted offline', async () => {
  const { appointment, device } = await openAppointment();
  await setConnected(device, false);

  await pressButton('Cancel appointment');
  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
  await setConnected(device, true);

  expect(await getAppointment(user, appointment)).toMatchObject({ status: 'booked' });
});

test("shows the hospital's cancellation reason without a reload", async () => {
  const { appointment } = await openAppointment();

  await server.backOffice.callRoute(routes.cancelAppointmentAsBackOffice, {
    params: { appointmentId: appointment.id },
    body: { reason: 'The doctor is ill' },
  });

  expect(await screen.findByText('The doctor is ill')).toBeOnTheScreen();
});

test('lists a cancelled appointment under Past', async () => {
  const appointment = await cancelAppointment(user, await createAppointment(server, user));
  await renderPortal({ user });

  await pressTab('Appointments');
  await pressControl('tab', 'Past');

  expect(await screen.findByText(new RegExp(appointment.unit.name))).toBeOnTheScreen();
});

// The shared server runs on the system clock, so these appointments cannot be created through it.
test.each([
  ['completed with attendance unconfirmed', { status: 'completed', isAttendanceUnconfirmed: true }],
  ['over and awaits its outcome', { endsAt: '2020-01-01T10:00:00+03:00' }],
])('labels an appointment that is %s as Past', async (_case, overrides) => {
  const appointment = await createAppointment(server, user);
  const device = createFakeDevice();
  device.network.interceptGets(new RegExp(appointment.id), async () =>
    Response.json({ ...appointment, ...overrides }),
  );

  await renderPortal({ user, device, initialUrl: `/appointments/${appointment.id}` });

  expect(await screen.findByText('Past')).toBeVisible();
});

test('opens the calendar dialog with the times of the appointment', async () => {
  const { appointment, device } = await openAppointment();

  await pressButton('Add to calendar');

  expect(device.calendar.openEventDialog).toHaveBeenCalledWith(
    expect.objectContaining({ startsAt: appointment.startsAt, endsAt: appointment.endsAt }),
  );
});

test('links to system settings when calendar access is denied', async () => {
  const { device } = await openAppointment();
  device.calendar.openEventDialog.mockRejectedValue(new Error('Calendar permission is required'));
  await pressButton('Add to calendar');

  await pressButton(/^Open settings/i);

  expect(device.externalApps.openSystemSettings).toHaveBeenCalled();
});

// Summer time in Berlin starts on 28 March in 2027 and in 2038. The server refuses past slots.
test.each([
  ['2038-03-26', '/', '08:00'],
  ['2038-03-29', '/appointments', '09:00'],
  ['2038-03-29', '/appointments/{id}', '09:00'],
])(
  'shows a 10:00 video call of %s at %s as %s on a phone in Berlin',
  async (date, path, expectedTime) => {
    const { id } = await createAppointment(server, user, {
      kind: 'video',
      startsAt: `${date}T10:00:00+03:00`,
    });

    await renderInBerlin(path.replace('{id}', id));

    expect(
      await screen.findByText(`10:00 hospital time, ${expectedTime} your time`, { exact: false }),
    ).toBeOnTheScreen();
  },
);

test('the health summary shows both times of a video call on a phone in Berlin', async () => {
  await createAppointment(server, user, { kind: 'video', startsAt: '2038-03-26T10:00:00+03:00' });

  await renderInBerlin('/health-summary');

  expect(await screen.findByText(/10:00 hospital time, 08:00 your time/)).toBeOnTheScreen();
});

test('labels an in-person time as hospital time on a phone in Berlin', async () => {
  await createAppointment(server, user, { startsAt: '2038-03-26T10:00:00+03:00' });

  await renderInBerlin('/');

  expect(await screen.findByText('10:00 hospital time')).toBeOnTheScreen();
});

test('names the time zone of in-person slots on a phone in Berlin', async () => {
  const slot = await createSlot(server, user, { startsAt: '2038-03-26T10:00:00+03:00' });

  await renderInBerlin(`/book/time?doctorId=${slot.doctorId}&date=2038-03-26`);

  expect(await screen.findByText('Times are in the hospital’s time zone.')).toBeOnTheScreen();
});

test('Call dials the hospital when a video appointment can no longer be changed', async () => {
  const { id, hospital } = await createAppointment(server, user, {
    kind: 'video',
    startsInMinutes: 90,
  });
  const device = await renderPortal({ user, initialUrl: `/appointments/${id}` });

  await pressButton('Call the hospital');

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(hospital.phone);
});
