import { listDocuments } from '@portal/test-support/documents';
import { createRelative } from '@portal/test-support/family';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import {
  expectNoLocalFiles,
  fillUploadForm,
  listUploadRequests,
  submitUploadForm,
} from '../support/documents';
import { createFakeDevice } from '../support/fake-device';
import { enterText, pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

const PHOTO = { content: Buffer.alloc(5000), name: null, mimeType: 'image/heic' };

let user;
let device;
beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openApp(initialUrl) {
  return renderPortal({ user, device, initialUrl });
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose photos', 'gallery'],
])('"%s" uploads the compressed image from the %s', async (label, source) => {
  await openApp('/documents/upload');

  await fillUploadForm(device, { file: PHOTO, source: label });
  await submitUploadForm();

  expect(device.filePicker.pickFiles).toHaveBeenCalledWith(source, 20);
  expect(await listDocuments(user)).toMatchObject([{ sizeBytes: createPng().length }]);
});

test('a finished upload leaves no file on the phone', async () => {
  await openApp('/documents/upload');

  await fillUploadForm(device, { file: PHOTO });
  await submitUploadForm();

  await expectNoLocalFiles(device);
});

test('a denied camera links to the system settings', async () => {
  device.filePicker.pickFiles.mockResolvedValue('permissionDenied');
  await openApp('/documents/upload');

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(device.externalApps.openSystemSettings).toHaveBeenCalled();
});

describe("a relative's photo that was taken while Android had destroyed the app", () => {
  let father;
  beforeEach(async () => {
    father = await createRelative(server, user);
    device.filePicker.pickFiles.mockReturnValueOnce(new Promise(() => {}));
    await openApp(`/documents/upload?profileId=${father.profileId}`);
    await pressButton('Take a photo');
    await waitFor(() => expect(device.filePicker.pickFiles).toHaveBeenCalled());

    device.filePicker.recoverPickedFiles.mockResolvedValueOnce([
      device.filePicker.createPickedFile(PHOTO),
    ]);
  });

  test("is recovered in that relative's form", async () => {
    await restartPortal(device, `/documents/upload?profileId=${father.profileId}`);

    expect(await screen.findByText('Photo')).toBeOnTheScreen();
  });

  test("is not recovered in the account holder's form", async () => {
    await restartPortal(device, '/documents/upload');

    await screen.findByRole('button', { name: 'Take a photo', disabled: false });
    expect(device.filePicker.recoverPickedFiles).not.toHaveBeenCalled();
  });
});

test('an upload does not start offline', async () => {
  await openApp('/documents/upload');
  await fillUploadForm(device);
  await setConnected(device, false);

  await pressButton('Upload');

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect(listUploadRequests(device)).toEqual([]);
});

test('a prescription keeps a chosen suggestion and free text', async () => {
  await openApp('/documents/upload');
  await fillUploadForm(device, { category: 'Prescription' });

  await enterText('Medicine name', 'ibu 400');
  await pressButton('Add ibuprofen 400 MG Oral Tablet');
  await enterText('Medicine name', 'Parol 500 mg');
  await submitUploadForm();

  expect(await listDocuments(user)).toMatchObject([
    { rxNames: ['ibuprofen 400 MG Oral Tablet', 'Parol 500 mg'] },
  ]);
});
