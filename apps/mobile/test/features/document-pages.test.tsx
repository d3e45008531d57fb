import { listDocuments } from '@portal/test-support/documents';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { expectNoLocalFiles, submitUploadForm } from '../support/documents';
import { createFakeDevice } from '../support/fake-device';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

const PAGES = [1, 2, 3, 4, 5].map((width) => createPng({ width }));

let user;
let device;
beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openUploadForm() {
  return renderPortal({ user, device, initialUrl: '/documents/upload' });
}

async function pickPages(buttonName, pages) {
  device.filePicker.setNextFiles(
    pages.map((content) => ({ content, name: null, mimeType: 'image/png' })),
  );
  await pressButton(buttonName);
}

async function fillDetails() {
  await pressControl('radio', 'Exam report');
  await enterText('Title (optional)', 'Discharge report');
  await enterText('Facility name', 'City Clinic');
}

/** Returns an array that receives the content of each file that is sent from now on. */
function recordSentFiles() {
  const sentFiles = [];
  const { uploadFile } = device.fileTransfer;
  device.fileTransfer.uploadFile = (transfer) => {
    sentFiles.push(...transfer.fileUris.map((uri) => Buffer.from(device.files.get(uri))));
    return uploadFile(transfer);
  };
  return sentFiles;
}

test('a five-page paper from the gallery becomes one document within 12 taps from Home', async () => {
  await renderPortal({ user, device });
  const presses = jest.spyOn(fireEvent, 'press');
  const textEntries = jest.spyOn(fireEvent, 'changeText');

  await pressButton('Upload');
  await pickPages('Choose photos', PAGES);
  await fillDetails();
  await submitUploadForm();

  // The system's picker takes one tap per photo and one to confirm. A text field takes one to focus.
  const tapCount = presses.mock.calls.length + textEntries.mock.calls.length + PAGES.length + 1;
  expect(tapCount).toBeLessThanOrEqual(12);
  expect(await listDocuments(user)).toMatchObject([{ title: 'Discharge report', pageCount: 5 }]);
});

test.each([
  ['Move page 3 up', [0, 2, 1]],
  ['Move page 1 down', [1, 0, 2]],
  ['Remove page 2', [0, 2]],
])('after "%s" the pages are sent in the order %j', async (buttonName, expectedIndexes) => {
  const sentFiles = recordSentFiles();
  await openUploadForm();
  await pickPages('Choose photos', PAGES.slice(0, 3));
  await fillDetails();

  await pressButton(buttonName);
  await submitUploadForm();

  expect(sentFiles).toEqual(expectedIndexes.map((index) => PAGES[index]));
});

test('the camera adds one page after another', async () => {
  await openUploadForm();
  await pickPages('Take a photo', [PAGES[0]]);

  await pickPages('Next page', [PAGES[1]]);
  await fillDetails();

  expect(await submitUploadForm()).toHaveTextContent(/2 pages/);
});

test('an unreadable photo is reported, and the others are kept', async () => {
  device.imageCompressor.compressImage.mockRejectedValueOnce(new Error('Decoding failed'));
  await openUploadForm();

  await pickPages('Choose photos', PAGES);

  expect(await screen.findByRole('alert')).toHaveTextContent(/1 photo was not added/);
  expect(screen.getAllByText(/^Page \d$/)).toHaveLength(4);
});

test('leaving the form deletes every page', async () => {
  await renderPortal({ user, device, initialUrl: '/records' });
  await pressButton('Upload document');
  await pickPages('Choose photos', PAGES);
  await screen.findByText('Page 5');

  await act(async () => router.back());

  await expectNoLocalFiles(device);
});

test('Retry after a restart sends every page in order and leaves no file', async () => {
  device.network.injectFault({ method: 'POST', pathPattern: /\/documents$/, stage: 'requestLost' });
  await openUploadForm();
  await pickPages('Choose photos', PAGES);
  await fillDetails();
  await pressButton('Upload');
  await screen.findByText('Not uploaded');
  device.localFiles.purgeCacheDirectory();
  await restartPortal(device, '/records');
  const sentFiles = recordSentFiles();

  await pressButton('Retry');
  await expectNoLocalFiles(device);

  expect(sentFiles).toEqual(PAGES);
});
