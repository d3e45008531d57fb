import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { expectNoLocalFiles, fillUploadForm } from '../support/documents';
import { submitEntry } from '../support/indicators';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, device;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function listQueueKeys() {
  return [...device.keyValueStorage.values.keys()].filter((key) => key.includes(user.profileId));
}

function corruptFirstQueuedItem() {
  return device.keyValueStorage.setItem(listQueueKeys()[0], 'corrupt');
}

describe('an unreadable entry', () => {
  const expectedNotice = /1 unsent entry could not be read/;

  beforeEach(async () => {
    device = await renderPortal({ user, initialUrl: '/indicators/pulse' });
    await screen.findByText('No entries yet');
    await setConnected(device, false);
    await submitEntry({ 'Pulse (bpm)': '72' });
    await screen.findByText('Pending sync');
    await screen.unmount();
    await corruptFirstQueuedItem();
    device.network.setConnected(true);
  });

  test.each(['/', '/indicators'])('is reported at %s', async (initialUrl) => {
    await renderPortal({ device, initialUrl });

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedNotice);
  });

  test('is deleted with its notice by Dismiss', async () => {
    await renderPortal({ device });

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(expectedNotice)).toBeNull());
    expect(listQueueKeys()).toEqual([]);
  });
});

describe('an unreadable upload', () => {
  const expectedNotice = /1 unfinished upload could not be read/;

  async function createFailedUpload() {
    device.network.injectFault({ method: 'POST', pathPattern: /documents$/, stage: 'requestLost' });
    await pressButton('Upload document');
    await fillUploadForm(device);
    await pressButton('Upload');
    await screen.findByText('Not uploaded');
  }

  beforeEach(async () => {
    device = await renderPortal({ user, initialUrl: '/records' });
    await createFailedUpload();
    await corruptFirstQueuedItem();
    await restartPortal(device, '/records');
  });

  test('is reported in Records', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedNotice);
  });

  test('is kept apart from a later upload', async () => {
    await createFailedUpload();

    await restartPortal(device, '/records');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('is deleted with its file by Dismiss', async () => {
    await pressButton('Dismiss');

    await expectNoLocalFiles(device);
    expect(listQueueKeys()).toEqual([]);
  });
});
