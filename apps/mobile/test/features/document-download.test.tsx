import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, device, documentId;
beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
  documentId = (await uploadDocument(server, user)).id;
});

function openDocumentLink() {
  return renderPortal({ user, device, initialUrl: `/records/${documentId}` });
}

function listUrlRequests() {
  return device.network.requests.filter((request) => request.endsWith('/download-url'));
}

test('a link requests the download URL without waiting for the metadata', async () => {
  const passRequest = device.network.fetch;
  device.network.fetch = (url, init) =>
    url.endsWith(documentId) ? new Promise(() => {}) : passRequest(url, init);

  await openDocumentLink();

  await waitFor(() => expect(listUrlRequests()).not.toEqual([]));
});

test('a live event does not abort a download in progress', async () => {
  const downloadFile = jest
    .spyOn(device.fileTransfer, 'downloadFile')
    .mockReturnValue(new Promise(() => {}));
  await openDocumentLink();
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());

  await user.api.callRoute(routes.updateDocument, {
    params: { profileId: user.profileId, documentId },
    body: { note: 'Edited on another phone' },
  });
  await screen.findByText('Edited on another phone');

  const [[{ signal }]] = downloadFile.mock.calls;
  expect(signal.aborted).toBe(false);
});

test.each([
  [503, 'The service is unavailable right now. Try again shortly.'],
  [429, /^Too many/],
])('a download with status %i names its cause', async (status, expectedText) => {
  device.network.interceptGets(/document-files/, async () => new Response('', { status }));

  await openDocumentLink();
  await screen.findByText('This could not be loaded');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
