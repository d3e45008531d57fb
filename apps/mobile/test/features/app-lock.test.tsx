import { createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, pressButton, pressControl, setAppStatus } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { signIn } from '../support/sign-in';
import { waitUntilCached } from '../support/stored-values';

let user;
let device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = await renderPortal({ user, initialUrl: '/settings' });
  await screen.findByRole('switch', { name: 'Biometric lock', checked: false });
});

async function lockByTimeout() {
  await setAppStatus(device, 'background');
  device.clock.advanceTime(60_000);
  await setAppStatus(device, 'active');
  await screen.findByText('The app is locked');
}

async function unlockApp() {
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  device.biometrics.outcome = 'authenticated';
  await pressButton('Unlock');
}

test('protects the app switcher even while the lock is off', () => {
  expect(device.screenPrivacy.isProtected).toBe(true);
});

test('explains that the lock needs a passcode on a phone that has none', async () => {
  device.biometrics.outcome = 'unavailable';

  await pressControl('switch', 'Biometric lock');

  expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Biometric lock' })).not.toBeChecked();
});

describe('after sign-out with the lock on, and sign-in', () => {
  beforeEach(async () => {
    await pressControl('switch', 'Biometric lock');
    await screen.findByRole('switch', { name: 'Biometric lock', checked: true });
    await pressButton('Sign out');
    await signIn(user);
  });

  test('accepting the offer turns the lock on again', async () => {
    await pressButton('Turn on the lock');
    await screen.findByLabelText('Home tab');
    device.biometrics.outcome = 'refused';

    await restartPortal(device);

    expect(await screen.findByText('The app is locked')).toBeOnTheScreen();
  });

  test('a declined offer is not repeated', async () => {
    await pressButton('Leave it off');
    await screen.findByLabelText('Home tab');

    await restartPortal(device, '/settings');

    expect(await screen.findByRole('switch', { name: 'Biometric lock' })).not.toBeChecked();
  });
});

describe('with the lock on and authentication refused', () => {
  beforeEach(async () => {
    await pressControl('switch', 'Biometric lock');
    await screen.findByRole('switch', { name: 'Biometric lock', checked: true });
    device.biometrics.outcome = 'refused';
  });

  test('a deep link at launch opens its record only after unlocking', async () => {
    const appointment = await createAppointment(server, user);

    await restartPortal(device, `/appointments/${appointment.id}`);
    await screen.findByText('The app is locked');
    expect(device.network.requests.join()).not.toContain(appointment.id);

    await unlockApp();
    expect(await screen.findByText(`Dr. ${appointment.doctor.name}`)).toBeVisible();
  });

  test('a push that is tapped while locked opens its record only after unlocking', async () => {
    const appointment = await createAppointment(server, user);
    await lockByTimeout();

    await act(async () =>
      device.pushNotifications.tapNotification(`/appointments/${appointment.id}`),
    );
    expect(device.network.requests.join()).not.toContain(appointment.id);

    await unlockApp();
    expect(await screen.findByText(`Dr. ${appointment.doctor.name}`)).toBeVisible();
  });

  test('a link to a video call that arrives while locked joins only after unlocking', async () => {
    const { id } = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });
    await lockByTimeout();

    await act(async () => router.navigate(`/calls/${id}`));
    await waitUntilCached(device, `"appointmentId":"${id}"`);
    expect(device.videoCalls.activeCall).toBeNull();

    await unlockApp();
    expect(await screen.findByText('Connected')).toBeVisible();
  });

  test('hides the content from view and from screen readers after 60 seconds', async () => {
    await lockByTimeout();

    expect(screen.queryByText(user.name)).toBeNull();
    expect(screen.getByText(user.name, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('the lock screen is in the window overlay, which covers system views', async () => {
    await lockByTimeout();

    expect(
      within(screen.getByTestId('window-overlay')).getByText('The app is locked'),
    ).toBeVisible();
  });

  test('the window overlay is mounted only while the unlocked app is in the background', async () => {
    await setAppStatus(device, 'background');
    expect(screen.getByTestId('window-overlay')).toBeOnTheScreen();

    await setAppStatus(device, 'active');
    expect(screen.queryByTestId('window-overlay')).toBeNull();
  });

  test('a timeout lock offers no sign-out, which would remove the window overlay', async () => {
    await lockByTimeout();

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('a timeout lock offers sign-out when the passcode has been removed', async () => {
    device.biometrics.outcome = 'unavailable';

    await lockByTimeout();

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  test('locks again when the app was left just before authentication succeeded', async () => {
    await lockByTimeout();
    await setAppStatus(device, 'background');
    await unlockApp();
    await waitFor(() => expect(screen.queryByText('The app is locked')).toBeNull());
    device.biometrics.outcome = 'refused';

    device.clock.advanceTime(60_000);
    await setAppStatus(device, 'active');

    expect(await screen.findByText('The app is locked')).toBeOnTheScreen();
  });

  test('stays unlocked after a passcode prompt that kept the app in the background', async () => {
    await lockByTimeout();
    await screen.findByRole('button', { name: 'Unlock', disabled: false });
    device.biometrics.authenticateUser.mockImplementationOnce(async () => {
      device.appLifecycle.setStatus('background');
      device.clock.advanceTime(90_000);
      return 'authenticated';
    });
    await pressButton('Unlock');
    await waitFor(() => expect(screen.queryByText('The app is locked')).toBeNull());

    await setAppStatus(device, 'active');

    expect(screen.getByText(user.name)).toBeVisible();
  });

  test('typed input survives a lock', async () => {
    await pressButton(/Your profile/);
    await enterText('Full name', 'Ayşe Yılm');

    await lockByTimeout();
    await unlockApp();

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ayşe Yılm');
  });

  test('the lock cannot be turned off', async () => {
    await pressControl('switch', 'Biometric lock');

    await restartPortal(device);

    expect(await screen.findByText('The app is locked')).toBeOnTheScreen();
  });

  test('the lock at launch offers sign-out', async () => {
    await restartPortal(device);

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });
});
