import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { fillUploadForm, listUploadRequests } from '../support/documents';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let device;

beforeEach(async () => {
  const user = await createSignedInUser(server);
  device = await renderPortal({ user, initialUrl: '/documents/upload' });

  await fillUploadForm(device, { file: { content: createPdf({ sizeBytes: 25 * 1024 * 1024 }) } });
});

test('shows an error for a 25 MB file', async () => {
  expect(await screen.findByRole('alert', { name: /larger than 20 MB/ })).toBeOnTheScreen();
});

test('uploads nothing after a 25 MB file is picked', async () => {
  await pressButton('Upload');
  await screen.findByText(/Some details are missing/);

  expect(listUploadRequests(device)).toEqual([]);
});
