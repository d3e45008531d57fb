import { createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician, openCallSocket } from '@portal/test-support/video-calls';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, setAppStatus } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const LOST_TOKEN_REQUEST = { method: 'POST', pathPattern: /\/call-rooms\//, stage: 'requestLost' };

let appointment;
let device;

beforeEach(async () => {
  const user = await createSignedInUser(server);
  appointment = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });
  device = await renderPortal({ user, initialUrl: `/appointments/${appointment.id}` });
});

test('connects and shows both feeds after Join with the permissions granted', async () => {
  await pressButton('Join');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: "The doctor's video" })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Your video' })).toBeOnTheScreen();
});

test('enters the room in which the clinician waits', async () => {
  const clinician = await createClinician(server, appointment);
  const clinicianSocket = await openCallSocket(
    server,
    appointment,
    await clinician.requestCredentials(),
  );

  await pressButton('Join');

  await waitFor(() => expect(clinicianSocket.messages).toContainEqual({ type: 'peerJoined' }));
  clinicianSocket.close();
});

test('links to the system settings when the permissions are denied', async () => {
  device.videoCalls.isPermissionGranted = false;
  await pressButton('Join');
  await screen.findByText(/The doctor cannot see or hear you without them/);

  await pressButton('Open settings');

  expect(device.externalApps.openSystemSettings).toHaveBeenCalled();
});

test('connects when the user returns from granting the permissions', async () => {
  device.videoCalls.isPermissionGranted = false;
  await pressButton('Join');
  await pressButton('Open settings');

  device.videoCalls.isPermissionGranted = true;
  await setAppStatus(device, 'active');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('connects on Retry after "Call could not start"', async () => {
  device.network.injectFault(LOST_TOKEN_REQUEST);
  await pressButton('Join');
  await screen.findByText('Call could not start');

  await pressButton('Retry');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});
