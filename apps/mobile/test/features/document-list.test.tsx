import { routes } from '@portal/contract/route-table';
import { publishFacilityDocument, uploadDocument } from '@portal/test-support/documents';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { enterText, pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilRouteCached } from '../support/stored-values';

let user;
let device;
beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openApp(initialUrl) {
  return renderPortal({ user, device, initialUrl });
}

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
  await waitUntilRouteCached(device, routes.listDocuments, 'City Clinic');
  await setConnected(device, false);
  await restartPortal(device, '/records');

  await pressControl('radio', 'Lab');
  await pressButton(/City Clinic/);

  expect(await screen.findByText('PDF, 1 KB')).toBeOnTheScreen();
});

describe('documents of two months', () => {
  beforeEach(async () => {
    await uploadDocument(server, user, { title: 'Göğüs filmi', date: '2026-11-30' });
    await uploadDocument(server, user, { title: 'Discharge report', date: '2026-12-01' });
    await openApp('/records');
    await screen.findByText('Discharge report');
  });

  test('have a heading for each month', () => {
    const headings = screen.getAllByRole('heading', { name: /2026/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['December 2026', 'November 2026']);
  });

  test.each([true, false])('are searched by title when isConnected=%s', async (isConnected) => {
    await setConnected(device, isConnected);

    await enterText('Search documents', 'gogus');
    await waitFor(() => expect(screen.queryByText('Discharge report')).toBeNull());

    expect(await screen.findByText('Göğüs filmi')).toBeOnTheScreen();
  });

  test('are replaced by a message when the search matches neither', async () => {
    await enterText('Search documents', 'knee');

    expect(await screen.findByText('No documents found')).toBeOnTheScreen();
  });
});

test("shows an image's thumbnail without writing a file to the phone", async () => {
  await uploadDocument(server, user, { content: createPng() });

  await openApp('/records');
  await screen.findByTestId('thumbnail', { includeHiddenElements: true });

  expect(device.files.size).toBe(0);
});
