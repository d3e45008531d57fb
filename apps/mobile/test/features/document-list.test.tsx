import { publishFacilityDocument, uploadDocument } from '@portal/test-support/documents';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached } from '../support/stored-values';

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
  await waitUntilCached(device, 'City Clinic');
  await setConnected(device, false);
  await restartPortal(device, '/records');

  await pressControl('radio', 'Lab');
  await pressButton(/City Clinic/);

  expect(await screen.findByText('PDF, 1 KB')).toBeOnTheScreen();
});
