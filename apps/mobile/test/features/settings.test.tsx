import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { changeHomeCareStatus, createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { fillUploadForm, listUploadRequests } from '../support/documents';
import { submitEntry } from '../support/indicators';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  setConnected,
} from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function getAccount() {
  return user.api.callRoute(routes.getAccount, {});
}

async function createConfirmedRequest({ daysAhead }) {
  const preferredDate = addDays(new Date().toISOString().slice(0, 10), daysAhead);
  const request = await createPaidHomeCareRequest(server, user, { preferredDate });
  await changeHomeCareStatus(server, request, 'confirmed');

  return request;
}

function getRequestAsStaff({ id: requestId }) {
  return server.backOffice.callRoute(routes.getHomeCareRequestAsBackOffice, {
    params: { requestId },
  });
}

test('shows the new name after the profile is saved', async () => {
  await renderPortal({ user, initialUrl: '/settings' });
  await pressButton(/Your profile/);

  await enterText('Full name', 'Ayşe Yılmaz');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Ayşe Yılmaz/ })).toBeOnTheScreen();
});

test('warns that another identity number disconnects hospital records', async () => {
  await renderPortal({ user, initialUrl: '/edit-profile' });

  await enterText('National ID number', '12345678901');

  expect(await screen.findByRole('alert')).toHaveTextContent(/disconnects your hospital records/);
});

test('changes the language of the app and of the account', async () => {
  await renderPortal({ user, initialUrl: '/settings' });

  await pressControl('radio', 'Türkçe');

  expect(await screen.findByRole('button', { name: 'Çıkış yap' })).toBeOnTheScreen();
  await waitFor(async () => expect(await getAccount()).toMatchObject({ language: 'tr' }));
});

describe('sign-out', () => {
  async function readSignOutMessage(device) {
    await pressTab('More');
    await pressButton(/^Settings/);
    await pressButton('Sign out');
    await screen.findByLabelText('Phone number');

    return device.dialogs.confirmAction.mock.lastCall[0].message;
  }

  test('warns about an unsent entry', async () => {
    const device = await renderPortal({ user, initialUrl: '/indicators/pulse' });
    await screen.findByText('No entries yet');
    await setConnected(device, false);
    await submitEntry({ 'Pulse (bpm)': '72' });
    await screen.findByText('Pending sync');

    expect(await readSignOutMessage(device)).toMatch(/^1 indicator entry has not been sent yet/);
  });

  test('warns about an interrupted upload', async () => {
    const device = await renderPortal({ user, initialUrl: '/records' });
    device.network.injectFault({ method: 'POST', pathPattern: /documents$/, stage: 'requestLost' });
    await pressButton('Upload document');
    await fillUploadForm(device);
    await pressButton('Upload');
    await waitFor(() => expect(listUploadRequests(device)).toHaveLength(1));

    expect(await readSignOutMessage(device)).toMatch(/^1 document has not been uploaded yet/);
  });
});

describe('account deletion', () => {
  let device;
  beforeEach(async () => {
    device = await renderPortal({ user, initialUrl: '/settings' });
    await pressButton('Delete account');
    await screen.findByText('The hospital keeps its own records');
  });

  test('requests the deletion from the server', async () => {
    await pressButton('Delete my account');
    await screen.findByText('Your account has been deleted');

    expect(device.network.requests).toContain('DELETE /v1/account');
  });

  test("erases the phone's credentials", async () => {
    await pressButton('Delete my account');
    await screen.findByText('Your account has been deleted');

    expect(device.secureStorage.values.size).toBe(0);
  });

  test('is confirmed by email', async () => {
    await pressButton('Delete my account');
    await screen.findByText(/We are emailing you a confirmation/);

    await waitFor(async () =>
      expect(await server.listMail(user.email)).toContainEqual(
        expect.objectContaining({ subject: 'Your account has been deleted' }),
      ),
    );
  });

  test('cancels only the confirmed visit that is beyond the stated 21 days', async () => {
    const earlyRequest = await createConfirmedRequest({ daysAhead: 5 });
    const lateRequest = await createConfirmedRequest({ daysAhead: 25 });
    await screen.findByText(/in the next 21 days still go ahead; later ones are cancelled/);

    await pressButton('Delete my account');
    await screen.findByText('Your account has been deleted');

    expect(await getRequestAsStaff(earlyRequest)).toMatchObject({ status: 'confirmed' });
    expect(await getRequestAsStaff(lateRequest)).toMatchObject({ status: 'cancelled' });
  });

  test('leads from its confirmation to Sign-in', async () => {
    await pressButton('Delete my account');

    await pressButton('Done');

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('keeps the account when the user cancels the confirmation', async () => {
    device.dialogs.confirmAction.mockResolvedValue(false);

    await pressButton('Delete my account');
    await screen.findByRole('button', { name: 'Delete my account', disabled: false });

    expect(await getAccount()).toMatchObject({ id: user.userId });
  });

  test('shows an error while offline', async () => {
    await setConnected(device, false);

    await pressButton('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
  });
});
