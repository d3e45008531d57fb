import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectNoLocalFiles, fillUploadForm, submitUploadForm } from '../support/documents';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, pressTab } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
let device;
beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openApp(initialUrl) {
  return renderPortal({ user, device, initialUrl });
}

async function startFaultyUpload(fault, { profileId } = user) {
  device.network.injectFault({ method: 'POST', pathPattern: /\/documents$/, ...fault });
  await openApp(`/records?profileId=${profileId}`);
  await pressButton('Upload document');
  await fillUploadForm(device);
  await pressButton('Upload');
}

test('shows the progress of an upload', async () => {
  await startFaultyUpload({ stage: 'requestLost', isPending: true });

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading', value: { now: 50 } }),
  ).toBeOnTheScreen();
});

test('Retry sends an upload that a restart interrupted', async () => {
  await startFaultyUpload({ stage: 'requestLost', isPending: true });
  await screen.findByText('Uploading');
  await restartPortal(device, '/records');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /City Clinic/ })).toBeOnTheScreen();
});

test('Retry sends an upload after the system has purged the cache directory', async () => {
  await startFaultyUpload({ stage: 'requestLost' });
  await screen.findByText('Not uploaded');
  device.localFiles.purgeCacheDirectory();
  await restartPortal(device, '/records');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /City Clinic/ })).toBeOnTheScreen();
});

test('the only file of a failed upload is encrypted', async () => {
  await startFaultyUpload({ stage: 'requestLost' });
  await screen.findByText('Not uploaded');

  expect([...device.files.values()].map((content) => content.includes('%PDF'))).toEqual([false]);
});

test('an upload whose file is missing says so instead of offering Retry', async () => {
  await startFaultyUpload({ stage: 'requestLost' });
  await screen.findByText('Not uploaded');
  device.files.clear();

  await restartPortal(device, '/records');

  expect(await screen.findByText(/The phone removed the file/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an upload whose response was lost leaves the queue when the server lists it', async () => {
  await startFaultyUpload({ stage: 'responseLost' });
  await screen.findByRole('button', { name: /City Clinic/ });

  await expectNoLocalFiles(device);
});

test('Discard deletes the file of a failed upload', async () => {
  await startFaultyUpload({ stage: 'requestLost' });
  await screen.findByText('Not uploaded');

  await pressButton('Discard');

  await expectNoLocalFiles(device);
});

test('sign-out deletes the file of a failed upload', async () => {
  await startFaultyUpload({ stage: 'requestLost' });
  await screen.findByText('Not uploaded');
  await pressTab('More');
  await pressButton(/Settings/);

  await pressButton('Sign out');

  await expectNoLocalFiles(device);
});

test("revocation deletes the file of a relative's failed upload", async () => {
  const relative = await createRelative(server, user);
  await startFaultyUpload({ stage: 'requestLost' }, relative);
  await screen.findByText('Not uploaded');

  await revokeRelative(relative);

  await expectNoLocalFiles(device);
});

describe('a file whose type the server refuses', () => {
  beforeEach(async () => {
    await openApp('/documents/upload');
    await fillUploadForm(device, { file: { content: Buffer.from('<html></html>') } });
    await pressButton('Upload');
    await screen.findByText('Not uploaded');
  });

  test('offers no Retry, also after a restart', async () => {
    await restartPortal(device, '/records');
    await screen.findByText('Not uploaded');

    expect(screen.getByText(/Choose a PDF, JPEG, PNG or HEIC file/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('is replaced by another file without typing the details again', async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Choose another file' }));
    device.filePicker.setNextFile({ content: createPdf() });
    await pressButton('Choose a file');

    await submitUploadForm();

    expect(screen.queryByText('Not uploaded')).toBeNull();
  });
});
