import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createIndicatorEntry, listIndicatorValues } from '@portal/test-support/indicators';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { CACHE_VALUE_NAME } from '../../src/offline/cache-persister';
import { createFakeDevice } from '../support/fake-device';
import { submitEntry, waitForIndicatorValues, waitUntilSynced } from '../support/indicators';
import { pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached, waitUntilRouteCached } from '../support/stored-values';

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openUrl(initialUrl: string) {
  return renderPortal({ user, device, initialUrl });
}

async function queuePulse({ profileId }) {
  await openUrl(`/indicators/pulse?profileId=${profileId}`);
  await waitUntilRouteCached(device, routes.listIndicatorEntries, profileId);
  await setConnected(device, false);
  await submitEntry({ 'Pulse (bpm)': '72', 'Note (optional)': 'Felt dizzy' });
  await screen.findByText('Pending sync');
}

test('opens with the pending entry after a restart without a connection', async () => {
  await queuePulse(user);

  await restartPortal(device, '/indicators');

  expect(await screen.findByRole('button', { name: /72 bpm.*Pending sync/ })).toBeOnTheScreen();
});

test.each([
  ['requestLost', []],
  ['responseLost', [72]],
])('stores one entry when the app is killed with stage=%s', async (stage, committedValues) => {
  const pathPattern = /indicator-entries/;
  device.network.injectFault({ method: 'POST', pathPattern, stage, isPending: true });
  await openUrl('/indicators/pulse');
  await waitUntilCached(device, user.profileId);
  await submitEntry({ 'Pulse (bpm)': '72' });
  await screen.findByText('Pending sync');
  await waitForIndicatorValues(user, 'pulse', committedValues);

  await restartPortal(device, '/indicators/pulse');
  await waitUntilSynced(/72 bpm/);

  expect(await listIndicatorValues(user, 'pulse')).toEqual([72]);
});

test('shows a sent entry when the connection ends before the list is refetched', async () => {
  const passRequest = device.network.fetch;
  device.network.fetch = async (url, init) => {
    const response = passRequest(url, init);
    if (url.endsWith('/indicator-entries')) device.network.setConnected(false);
    return response;
  };
  await openUrl('/indicators/pulse');
  await screen.findByText('No entries yet');

  await submitEntry({ 'Pulse (bpm)': '72' });
  await waitUntilSynced(/72 bpm/);

  expect(screen.getAllByRole('button', { name: /72 bpm/ })).toHaveLength(1);
});

test("sends a relative's queued entry to the relative while self is selected", async () => {
  const relative = await createRelative(server, user);
  await queuePulse(relative);
  await restartPortal(device, `/indicators/pulse?profileId=${user.profileId}`);

  await setConnected(device, true);

  await waitForIndicatorValues(relative, 'pulse', [72]);
  expect(await listIndicatorValues(user, 'pulse')).toEqual([]);
});

test("erases a relative's queued entry after the relative revokes", async () => {
  const relative = await createRelative(server, user);
  await queuePulse(relative);
  await revokeRelative(relative);

  await setConnected(device, true);

  await waitFor(async () =>
    expect((await device.keyValueStorage.getAllKeys()).join()).not.toContain(relative.profileId),
  );
});

test('sends the queued entry when the cache value cannot be read', async () => {
  // The development build of TanStack Query logs the failed restore as an error and a warning.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await queuePulse(user);
  const { getItem } = device.keyValueStorage;
  device.keyValueStorage.getItem = (key) =>
    key.endsWith(CACHE_VALUE_NAME) ? Promise.reject(new Error('Row too big')) : getItem(key);
  await screen.unmount();
  device.network.setConnected(true);

  await renderPortal({ device });

  await waitForIndicatorValues(user, 'pulse', [72]);
});

test('sends the queued entry after the session expires and the user signs in again', async () => {
  await queuePulse(user);
  await user.api.callRoute(routes.deleteSession, {});
  await setConnected(device, true);
  await screen.findByLabelText('Phone number');
  await screen.unmount();

  user = { ...user, ...(await createSession(server, user)) };
  await openUrl('/');

  await waitForIndicatorValues(user, 'pulse', [72]);
});

test('does not queue the cancellation of an appointment', async () => {
  const { id: appointmentId, profileId } = await createAppointment(server, user);
  await openUrl(`/appointments/${appointmentId}`);
  await screen.findByRole('button', { name: 'Cancel appointment' });
  await setConnected(device, false);

  await pressButton('Cancel appointment');
  await screen.findByRole('alert', { name: /You're offline/ });
  device.network.requests.length = 0;
  await setConnected(device, true);
  await waitFor(() => expect(device.network.requests.join()).toContain(appointmentId));

  expect(device.network.requests.join()).not.toContain('cancellation');
  expect(
    await user.api.callRoute(routes.getAppointment, { params: { profileId, appointmentId } }),
  ).toMatchObject({ status: 'booked' });
});

test('stores neither a cached nor a queued entry in readable form', async () => {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 64, note: 'Felt rested' });
  await queuePulse(user);
  await waitUntilCached(device, 'Felt rested');

  const values = [...device.keyValueStorage.values.values()];
  const decodedValues = values.map((value) => Buffer.from(value, 'base64').toString());

  expect([...values, ...decodedValues].join()).not.toMatch(/Felt rested|Felt dizzy|"pulse"/);
});

test('sign-out removes the cache, the queue and the sync checkpoint', async () => {
  await queuePulse(user);
  await restartPortal(device, '/settings');
  await pressControl('switch', 'Sync health store');
  await screen.findByRole('switch', { name: 'Sync health store', checked: true });

  await pressButton('Sign out');
  await screen.findByLabelText('Phone number');

  expect((await device.keyValueStorage.getAllKeys()).join()).not.toContain('account.');
});
