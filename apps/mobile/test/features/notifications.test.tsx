import { routes } from '@portal/contract/route-table';
import {
  cancelAppointmentAsBackOffice,
  createAppointment,
} from '@portal/test-support/appointments';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createHospitalCancellation, listInboxItems } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  setConnected,
} from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { signIn } from '../support/sign-in';

const CANCELLATION_TITLE = /The hospital cancelled your appointment/;

let user;
let device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
  jest.spyOn(device.network, 'fetch');
});

/** Creates a notification for `profile` and taps its push. Returns the doctor's name. */
async function tapPush(profile = user) {
  const { doctor } = await createHospitalCancellation(server, profile);
  const [{ link }] = await listInboxItems(user);

  await act(async () => device.pushNotifications.tapNotification(link));
  return `Dr. ${doctor.name}`;
}

function expectTokenRequest(route) {
  const { token } = device.pushNotifications.deviceToken;

  return waitFor(() =>
    expect(device.network.fetch).toHaveBeenCalledWith(
      server.url + route.path,
      expect.objectContaining({ body: expect.stringContaining(token) }),
    ),
  );
}

describe('inbox', () => {
  test("a relative's item opens the record and selects the relative", async () => {
    const relative = await createRelative(server, user);
    const { doctor } = await createHospitalCancellation(server, relative);
    await renderPortal({ user, device, initialUrl: '/notifications' });

    await pressButton(CANCELLATION_TITLE);

    expect(await screen.findByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
    expect(screen.getByText(`Acting for ${relative.name}`)).toBeOnTheScreen();
  });

  test("a video call's item adds the time of a phone in New York", async () => {
    const startsAt = `${new Date().getFullYear() + 1}-01-20T10:00:00+03:00`;
    const appointment = await createAppointment(server, user, { kind: 'video', startsAt });
    await cancelAppointmentAsBackOffice(server, appointment);
    device.clock.timeZone = 'America/New_York';

    await renderPortal({ user, device, initialUrl: '/notifications' });

    expect(await screen.findByText('02:00 your time')).toBeOnTheScreen();
  });

  test('counts an item that arrives while it is open', async () => {
    await renderPortal({ user, device, initialUrl: '/notifications' });
    await screen.findByText('No notifications yet');

    await createHospitalCancellation(server, user);

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  test('Mark all as read removes the unread marker', async () => {
    await createHospitalCancellation(server, user);
    await renderPortal({ user, device, initialUrl: '/notifications' });
    await screen.findByLabelText('New');

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByLabelText('New')).not.toBeOnTheScreen());
  });

  test("a relative's items disappear on revocation", async () => {
    const relative = await createRelative(server, user);
    await createHospitalCancellation(server, relative);
    await renderPortal({ user, device, initialUrl: '/notifications' });
    await screen.findByText(CANCELLATION_TITLE);

    await revokeRelative(relative);

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('a tapped push', () => {
  test("opens a relative's record from a cold start", async () => {
    const doctorName = await tapPush(await createRelative(server, user));

    await renderPortal({ user, device });

    expect(await screen.findByText(doctorName)).toBeOnTheScreen();
  });

  test('selects the relative again after the user has switched back', async () => {
    const relative = await createRelative(server, user);
    await renderPortal({ user, device });
    await screen.findByText('No appointments yet');
    await screen.findByText(await tapPush(relative));
    await pressTab('Home');
    await pressControl('radio', user.name);

    const doctorName = await tapPush(relative);

    expect(await screen.findByText(doctorName)).toBeOnTheScreen();
  });

  test('opens the record after sign-in', async () => {
    const doctorName = await tapPush();
    await renderPortal({ device });

    await signIn(user);

    expect(await screen.findByText(doctorName)).toBeOnTheScreen();
  });

  test('marks its inbox item as read', async () => {
    await renderPortal({ user, device });
    await screen.findByText('No appointments yet');

    await tapPush();

    await waitFor(async () => expect((await listInboxItems(user))[0].readAt).not.toBeNull());
  });

  test('asks before it closes a form with typed input', async () => {
    await renderPortal({ user, device, initialUrl: '/edit-profile' });
    await enterText('Full name', 'Ayşe Yılm');

    await screen.findByText(await tapPush());

    expect(device.dialogs.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Discard your changes?' }),
    );
  });
});

describe('push registration', () => {
  test('gives the reason before it shows the system prompt', async () => {
    await renderPortal({ user, device, initialUrl: '/notifications' });

    await screen.findByText(/^We remind you before each appointment/);

    expect(device.pushNotifications.requestPermission).not.toHaveBeenCalled();
  });

  test('registers the token once permission is granted', async () => {
    await renderPortal({ user, device, initialUrl: '/notifications' });

    await pressButton('Turn on notifications');

    await expectTokenRequest(routes.saveDeviceToken);
  });

  test('registers a rotated token', async () => {
    device.pushNotifications.permission = 'granted';
    await renderPortal({ user, device });
    await expectTokenRequest(routes.saveDeviceToken);

    device.pushNotifications.rotateToken();

    await expectTokenRequest(routes.saveDeviceToken);
  });

  test('links to system settings after a denial', async () => {
    device.pushNotifications.promptResult = 'blocked';
    await renderPortal({ user, device, initialUrl: '/settings/notifications' });
    await pressButton('Turn on notifications');

    await pressButton('Open settings');

    expect(device.externalApps.openSystemSettings).toHaveBeenCalled();
  });
});

describe('after an offline sign-out', () => {
  beforeEach(async () => {
    device.pushNotifications.permission = 'granted';
    await renderPortal({ user, device, initialUrl: '/settings' });
    await expectTokenRequest(routes.saveDeviceToken);
    await setConnected(device, false);
    await pressButton('Sign out');
    await screen.findByLabelText('Phone number');
  });

  test('the phone unregisters from the push service', async () => {
    await waitFor(() => expect(device.pushNotifications.unregisterDevice).toHaveBeenCalled());
  });

  test('the next connection removes the token from the server, also after a restart', async () => {
    await restartPortal(device);
    await screen.findByLabelText('Phone number');
    device.network.fetch.mockClear();

    await setConnected(device, true);

    await expectTokenRequest(routes.removeDeviceToken);
  });
});

describe('preferences', () => {
  beforeEach(() => renderPortal({ user, device, initialUrl: '/settings/notifications' }));

  test('saves consecutive changes', async () => {
    await pressControl('switch', 'New results');
    await pressControl('switch', 'Show details on the lock screen');
    await screen.findByRole('switch', { name: 'Show details on the lock screen', checked: true });

    expect(await user.api.callRoute(routes.getNotificationPreferences, {})).toEqual({
      mutedTypes: ['result-ready'],
      showsDetails: true,
    });
  });

  test('a change that fails leaves the switch as it was and shows the error', async () => {
    device.network.injectFault({
      method: 'PATCH',
      pathPattern: /preferences$/,
      stage: 'requestLost',
    });

    await pressControl('switch', 'New results');

    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.getByRole('switch', { name: 'New results' })).toBeChecked();
  });
});
