import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createSignedInUser } from '@portal/test-support/users';
import { openCallSocket, requestPatientCredentials } from '@portal/test-support/video-calls';
import { act, screen, waitFor } from '@testing-library/react-native';
import { failRefetch, pressButton, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

async function renderVideoAppointment(startsInMinutes = 5) {
  const user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user, { kind: 'video', startsInMinutes });
  const device = await renderPortal({ user, initialUrl: `/appointments/${appointment.id}` });
  await screen.findByRole('button', { name: 'Join' });

  return { user, appointment, device };
}

async function renderConnectedCall() {
  const context = await renderVideoAppointment();
  await pressButton('Join');
  await screen.findByText('Connected');

  return context;
}

test('enables Join 10 minutes before the start without a reload', async () => {
  const { device } = await renderVideoAppointment(15);
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

  device.clock.advanceTime(5 * MINUTE_MS);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled());
});

test('shows "Waiting for the doctor" while the doctor is absent', async () => {
  const { device } = await renderVideoAppointment();
  device.videoCalls.isDoctorPresent = false;

  await pressButton('Join');

  expect(await screen.findByText('Waiting for the doctor')).toBeOnTheScreen();
});

test('shows "You\'re offline" when Join is pressed offline', async () => {
  const { device } = await renderVideoAppointment();
  await setConnected(device, false);

  await pressButton('Join');

  expect(await screen.findByText('Call could not start')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test("offers the hospital's number when the call cannot start", async () => {
  const { device, appointment } = await renderVideoAppointment();
  await setConnected(device, false);
  await pressButton('Join');
  await screen.findByText('Call could not start');

  await pressButton('Call the hospital');

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(appointment.hospital.phone);
});

test.each([
  { control: 'Mute', expectedSettings: { isMuted: true, isCameraOff: false } },
  { control: 'Turn off camera', expectedSettings: { isMuted: false, isCameraOff: true } },
])('applies "$control" to the call', async ({ control, expectedSettings }) => {
  const { device } = await renderConnectedCall();

  await pressButton(control);

  expect(device.videoCalls.activeCall).toEqual(expectedSettings);
});

test('previews the back camera after "Switch camera"', async () => {
  const { device } = await renderConnectedCall();

  await pressButton('Switch camera');

  await waitFor(() => expect(device.videoCalls.LocalVideo.mock.lastCall[0].facing).toBe('back'));
});

test('leaves the call when "End call" is confirmed', async () => {
  const { device } = await renderConnectedCall();

  await pressButton('End call');

  await screen.findByRole('button', { name: 'Join' });
  expect(device.videoCalls.activeCall).toBeNull();
});

test('stays in the call when "End call" is not confirmed', async () => {
  const { device } = await renderConnectedCall();
  device.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('End call');

  await waitFor(() => expect(device.dialogs.confirmAction).toHaveBeenCalled());
  expect(device.videoCalls.activeCall).not.toBeNull();
});

test('reconnects by itself after the network drops', async () => {
  const { device } = await renderConnectedCall();
  await setConnected(device, false);
  await screen.findByText('Connection lost. Reconnecting');

  await setConnected(device, true);

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('keeps the microphone muted after Rejoin', async () => {
  const { user, appointment, device } = await renderConnectedCall();
  await pressButton('Mute');
  const otherDeviceCredentials = await requestPatientCredentials(user, appointment);
  await act(() => openCallSocket(server, appointment, otherDeviceCredentials));

  await pressButton('Rejoin');

  await screen.findByText('Connected');
  expect(device.videoCalls.activeCall).toMatchObject({ isMuted: true });
});

test('ends the call when the hospital cancels the appointment', async () => {
  const { appointment } = await renderConnectedCall();

  await act(() =>
    server.backOffice.callRoute(routes.cancelAppointmentAsBackOffice, {
      params: { appointmentId: appointment.id },
      body: { reason: 'The doctor is in surgery' },
    }),
  );

  expect(await screen.findByText(/This call is not open/)).toBeOnTheScreen();
});

describe("during a relative's call", () => {
  async function renderRelativeCall() {
    const user = await createSignedInUser(server);
    const relative = await createRelative(server, user);
    const { id } = await createAppointment(server, relative, { kind: 'video', startsInMinutes: 5 });
    const device = await renderPortal({
      user,
      initialUrl: `/appointments/${id}?profileId=${relative.profileId}`,
    });
    device.dialogs.confirmAction.mockResolvedValue(false);
    await pressButton('Join');
    await screen.findByText('Connected');

    return { user, relative, device };
  }

  test('stays in the call when the user declines to leave it for a notification', async () => {
    const { user, device } = await renderRelativeCall();

    await act(async () =>
      device.pushNotifications.tapNotification(`/records?profileId=${user.profileId}`),
    );

    await waitFor(() => expect(device.dialogs.confirmAction).toHaveBeenCalled());
    expect(device.videoCalls.activeCall).not.toBeNull();
  });

  test('returns to Home without a question when the consent is revoked', async () => {
    const { relative, device } = await renderRelativeCall();

    await act(() => revokeRelative(relative));

    await screen.findByLabelText('Home tab');
    expect(device.dialogs.confirmAction).not.toHaveBeenCalled();
  });
});

test('a call continues when the appointment cannot be refetched', async () => {
  const { user, device } = await renderConnectedCall();

  await failRefetch(device, { topic: 'appointments', profileId: user.profileId });

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
