import { uploadDocument } from '@portal/test-support/documents';
import { createRelative } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function exportFile(device) {
  await pressButton('Export and share');
  await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());

  const [{ uri, mimeType }] = device.shareSheet.shareFile.mock.calls[0];
  return { uri, mimeType, text: device.files.get(uri).toString() };
}

test("shares the archive by default, under the patient's name", async () => {
  user = await createSignedInUser(server, { name: 'Işıl Çağ/Örnek' });
  const device = await renderPortal({ user, initialUrl: '/export' });

  expect(await exportFile(device)).toEqual({
    uri: expect.stringContaining('isil-cag-ornek-health-archive.zip'),
    mimeType: 'application/zip',
    text: expect.stringContaining('appointments.json'),
  });
});

test("account deletion offers a relative's archive", async () => {
  const relative = await createRelative(server, user, { name: 'Kemal Örnek' });
  const document = await uploadDocument(server, relative);
  const device = await renderPortal({ user, initialUrl: '/settings/delete-account' });

  await pressButton(/Kemal Örnek/);

  expect((await exportFile(device)).text).toContain(`${document.id}.pdf`);
});

test("shares the selected relative's record as a FHIR Bundle", async () => {
  const relative = await createRelative(server, user);
  const device = await renderPortal({
    user,
    initialUrl: `/export?profileId=${relative.profileId}`,
  });
  await screen.findByText(`Acting for ${relative.name}`);
  await pressControl('radio', /For another hospital or app/);

  const { text } = await exportFile(device);

  expect(JSON.parse(text)).toMatchObject({
    resourceType: 'Bundle',
    entry: [{ resource: { name: [{ text: relative.name }] } }],
  });
});

test('shares the indicators as CSV', async () => {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
  const device = await renderPortal({ user, initialUrl: '/export' });

  await pressControl('radio', /Indicators only/);

  expect(await exportFile(device)).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringMatching(/^Pulse,.*,72,/m),
  });
});

test('reports a failed download and shares nothing', async () => {
  const device = await renderPortal({ user, initialUrl: '/export' });
  device.network.injectFault({
    method: 'GET',
    pathPattern: /record-archive/,
    stage: 'requestLost',
  });

  await pressButton('Export and share');
  await screen.findByText(/The export did not finish/);

  expect(device.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('Cancel stops the download and deletes the partial file', async () => {
  const device = await renderPortal({ user, initialUrl: '/export' });
  device.fileTransfer.downloadFile = ({ fileUri, signal }) => {
    device.files.set(fileUri, Buffer.from('{"resourceType"'));
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };

  await pressButton('Export and share');
  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Export and share' });

  expect(device.files.size).toBe(0);
});
