import { listIndicatorValues } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { submitEntry, waitUntilSynced } from '../support/indicators';
import { setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = await renderPortal({ user, initialUrl: '/indicators/pulse' });
  await screen.findByText('No entries yet');
  await setConnected(device, false);

  await submitEntry({ 'Pulse (bpm)': '72' });
});

test('marks a pulse that was added offline as pending sync', async () => {
  expect(await screen.findByRole('button', { name: /72 bpm/ })).toHaveTextContent(/Pending sync/);
});

test('syncs the pending pulse when the phone is back online', async () => {
  await screen.findByText('Pending sync');

  await setConnected(device, true);
  await waitUntilSynced(/72 bpm/);

  expect(await listIndicatorValues(user, 'pulse')).toEqual([72]);
});
