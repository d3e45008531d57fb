import { routes } from '@portal/contract/route-table';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { fillUploadForm } from '../support/documents';
import { submitEntry } from '../support/indicators';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openAppWithFailedUpload() {
  const device = await renderPortal({ user, initialUrl: '/documents/upload' });
  device.network.injectFault({ method: 'POST', pathPattern: /documents$/, stage: 'requestLost' });
  await fillUploadForm(device);
  await pressButton('Upload');
  await screen.findByText('Not uploaded');

  return device;
}

function waitForSignInScreen() {
  return screen.findByLabelText('Phone number');
}

describe('account deletion on another phone', () => {
  async function deleteAccount() {
    const otherSession = await createSession(server, user);
    await otherSession.api.callRoute(routes.deleteAccount, {});
  }

  test('erases the file of a failed upload while the app is open', async () => {
    const device = await openAppWithFailedUpload();

    await deleteAccount();
    await screen.findByText('Your account has been deleted');

    expect([...device.files.keys()]).toEqual([]);
  });

  test('erases the queued entry and the credentials after a reconnection', async () => {
    const device = await renderPortal({ user, initialUrl: '/indicators/pulse' });
    await screen.findByText('No entries yet');
    await setConnected(device, false);
    await submitEntry({ 'Pulse (bpm)': '72' });
    await screen.findByText('Pending sync');
    await deleteAccount();

    await setConnected(device, true);
    await screen.findByText('Your account has been deleted');

    const remainingKeys = await device.keyValueStorage.getAllKeys();
    expect(['app-configuration', 'installed', 'language']).toEqual(
      expect.arrayContaining(remainingKeys),
    );
    expect(await device.secureStorage.getAllKeys()).toEqual([]);
  });

  test('is reported at the next launch', async () => {
    await deleteAccount();

    await renderPortal({ user });

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });
});

test('an ended session keeps a failed upload for the next sign-in', async () => {
  const device = await openAppWithFailedUpload();
  await user.api.callRoute(routes.deleteSession, {});
  await waitForSignInScreen();
  await screen.unmount();

  await renderPortal({ user: await createSession(server, user), device, initialUrl: '/records' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
