import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  expectNoLocalFiles,
  fillUploadForm,
  listUploadRequests,
  submitUploadForm,
} from '../support/documents';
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
import { waitUntilCached } from '../support/stored-values';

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

describe('upload form', () => {
  test.each([
    ['Take a photo', 'camera'],
    ['Choose a photo', 'gallery'],
  ])('"%s" uploads the compressed image from the %s', async (label, source) => {
    await openApp('/documents/upload');

    await fillUploadForm(device, { file: PHOTO, source: label });
    await submitUploadForm();

    expect(device.filePicker.pickFile).toHaveBeenCalledWith(source);
    expect(await listDocuments(user)).toMatchObject([{ sizeBytes: createPng().length }]);
  });

  test('a finished upload leaves no file on the phone', async () => {
    await openApp('/documents/upload');

    await fillUploadForm(device, { file: PHOTO });
    await submitUploadForm();

    await expectNoLocalFiles(device);
  });

  test('a denied camera links to the system settings', async () => {
    device.filePicker.pickFile.mockResolvedValue('permissionDenied');
    await openApp('/documents/upload');

    await pressButton('Take a photo');
    await pressButton('Open settings');

    expect(device.externalApps.openSystemSettings).toHaveBeenCalled();
  });

  test('recovers a photo that was taken while Android had destroyed the app', async () => {
    device.filePicker.recoverPickedFile.mockResolvedValueOnce(
      device.filePicker.createPickedFile(PHOTO),
    );

    await openApp('/documents/upload');

    expect(await screen.findByText('Photo')).toBeOnTheScreen();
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
});

describe('upload queue', () => {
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

  test('an upload whose file the system purged says so instead of offering Retry', async () => {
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
});

describe('list', () => {
  test('a category hides the documents of other categories', async () => {
    await uploadDocument(server, user, { category: 'lab' });
    await openApp('/records');

    await pressControl('radio', 'Radiology');

    expect(await screen.findByText('No documents in this category')).toBeOnTheScreen();
  });

  test('shows a document that the hospital publishes while the list is open', async () => {
    const patient = await createLinkedPatient(server, user);
    await openApp('/records');
    await screen.findByText('No documents yet');

    await publishFacilityDocument(server, patient);

    expect(await screen.findByText('From the hospital')).toBeOnTheScreen();
  });

  test("a listed document's metadata is readable offline after a restart", async () => {
    await uploadDocument(server, user, { category: 'lab', facility: 'City Clinic' });
    await openApp('/records');
    await waitUntilCached(device, 'City Clinic');
    await setConnected(device, false);
    await restartPortal(device, '/records');

    await pressControl('radio', 'Lab');
    await pressButton(/City Clinic/);

    expect(await screen.findByText('PDF, 1 KB')).toBeOnTheScreen();
  });
});

describe('document', () => {
  async function openFirstDocument() {
    await openApp('/records');
    await pressButton(/Lab, 1 December 2026/);
  }

  function expectViewedContent(testId, content) {
    return waitFor(() =>
      expect(device.files.get(screen.getByTestId(testId).props.uri)).toEqual(content),
    );
  }

  test.each([
    ['pdf-view', createPdf()],
    ['image-view', createPng()],
  ])('shows the downloaded file in the full-screen %s', async (testId, content) => {
    await uploadDocument(server, user, { content });
    await openFirstDocument();

    await pressButton(/View full screen/);
    await waitFor(() => expect(screen.queryByText('View full screen')).toBeNull());

    await expectViewedContent(testId, content);
  });

  test('a file that the viewer cannot show opens in another app', async () => {
    await uploadDocument(server, user);
    await openFirstDocument();
    const pdfView = await screen.findByTestId('pdf-view');
    const { uri } = pdfView.props;
    await fireEvent(pdfView, 'error');
    await screen.findByText('This file cannot be shown here');

    await pressButton('Open in another app');

    expect(device.shareSheet.openFile).toHaveBeenCalledWith({ uri, mimeType: 'application/pdf' });
  });

  test('Retry repeats a failed download', async () => {
    await uploadDocument(server, user);
    await openApp('/records');
    await screen.findByText('Test Laboratory');
    const downloadFile = jest
      .spyOn(device.fileTransfer, 'downloadFile')
      .mockRejectedValue(new Error());
    await pressButton(/Test Laboratory/);
    await screen.findByText('This could not be loaded');
    downloadFile.mockRestore();

    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await expectViewedContent('pdf-view', createPdf());
  });

  test('leaving a document deletes its downloaded file', async () => {
    await uploadDocument(server, user);
    await openFirstDocument();
    await screen.findByTestId('pdf-view');

    await act(async () => router.back());

    await expectNoLocalFiles(device);
  });

  test('a facility document offers neither Edit nor Delete', async () => {
    await publishFacilityDocument(server, await createLinkedPatient(server, user));
    await openFirstDocument();
    await screen.findByText('Documents from the hospital cannot be changed or deleted.');

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  test('an open document shows the file that the hospital corrects', async () => {
    const patient = await createLinkedPatient(server, user);
    const { code } = await publishFacilityDocument(server, patient);
    await openFirstDocument();
    await screen.findByTestId('pdf-view');
    const correctedPdf = createPdf({ lines: ['Corrected'] });

    await publishFacilityDocument(server, patient, {
      code,
      contentBase64: correctedPdf.toString('base64'),
    });

    await expectViewedContent('pdf-view', correctedPdf);
  });
});
