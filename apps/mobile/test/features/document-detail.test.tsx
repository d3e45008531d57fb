import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { expectNoLocalFiles } from '../support/documents';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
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

async function openFirstDocument() {
  await openApp('/records');
  await pressButton(/1 December/);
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

test('a prescription keeps its medicines when its category is changed and changed back', async () => {
  await uploadDocument(server, user, { category: 'prescription', rxNames: ['ramipril'] });
  await openApp('/records');
  await pressButton(/Test Laboratory/);

  for (const category of ['Other', 'Prescription']) {
    await pressButton('Edit details');
    await pressControl('radio', category);
    await pressButton('Save');
  }
  await screen.findByRole('button', { name: 'Edit details' });

  expect(await listDocuments(user)).toMatchObject([
    { category: 'prescription', rxNames: ['ramipril'] },
  ]);
});
