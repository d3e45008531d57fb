import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { fillUploadForm } from '../support/documents';
import { createFakeDevice } from '../support/fake-device';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached } from '../support/stored-values';

let user, device;

/** Without live events, only a request can reveal the end. */
async function openUrlAndEndSession(initialUrl: string) {
  user = await createSignedInUser(server);
  device = createFakeDevice();
  device.network.muteLiveEvents();
  const fetchSpy = jest.spyOn(device.network, 'fetch');

  await renderPortal({ user, device, initialUrl });
  await waitUntilCached(device, user.profileId);
  await screen.findAllByRole('button');

  // A prefetch that starts later would reveal the end before the transfer does.
  device.network.delayGets(/medication-schedule$|emergency-card$/);
  await Promise.allSettled(fetchSpy.mock.results.map(({ value }) => value));
  await user.api.callRoute(routes.deleteSession, {});
}

test('an upload with an ended session opens Sign-in', async () => {
  await openUrlAndEndSession('/documents/upload');
  await fillUploadForm(device);
  device.network.delayGets(/profiles/);

  await pressButton('Upload');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('an export with an ended session opens Sign-in', async () => {
  await openUrlAndEndSession('/export');

  await pressButton('Export and share');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
