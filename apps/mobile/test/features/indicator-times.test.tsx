import { MINUTE_MS } from '@portal/contract/durations';
import { createIndicatorEntry, listIndicatorEntries } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { submitEntry, waitForIndicatorValues, waitUntilSynced } from '../support/indicators';
import { enterText, pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached, waitUntilConfigurationStored } from '../support/stored-values';

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

test('saves an entry from a phone whose clock is 10 minutes fast', async () => {
  device.clock.advanceTime(10 * MINUTE_MS);
  await renderPortal({ user, device, initialUrl: '/indicators/pulse' });
  await waitUntilConfigurationStored(device);

  await submitEntry({ 'Pulse (bpm)': '72' });

  await waitForIndicatorValues(user, 'pulse', [72]);
});

test('corrects a fast clock after an offline launch', async () => {
  device.clock.advanceTime(10 * MINUTE_MS);
  await renderPortal({ user, device, initialUrl: '/indicators/pulse' });
  await waitUntilConfigurationStored(device);
  await waitUntilCached(device, user.profileId);
  await setConnected(device, false);
  await restartPortal(device, '/indicators/pulse');

  await submitEntry({ 'Pulse (bpm)': '72' });
  await screen.findByText('Pending sync');
  await setConnected(device, true);

  await waitForIndicatorValues(user, 'pulse', [72]);
});

test('editing a note in another time zone keeps the time and the day', async () => {
  const measuredAt = '2025-01-10T22:30:42-05:00';
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72, measuredAt });
  device.clock.timeZone = 'Asia/Tokyo';
  await renderPortal({ user, device, initialUrl: '/indicators/pulse' });
  await pressButton(/72 bpm/);

  await enterText('Note (optional)', 'Resting');
  await pressButton('Save');
  await waitUntilSynced(/72 bpm.*Resting/);

  expect(await listIndicatorEntries(user, 'pulse')).toMatchObject([
    { measuredAt, note: 'Resting' },
  ]);
});
