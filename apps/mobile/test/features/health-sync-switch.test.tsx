import { HOUR_MS } from '@portal/contract/durations';
import { createRelative } from '@portal/test-support/family';
import { listIndicatorValues } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { waitForIndicatorValues } from '../support/indicators';
import { pressButton, pressControl, setAppStatus } from '../support/interactions';
import { setNoticePosition, waitForRevealedNotice } from '../support/notices';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openUrl(initialUrl: string) {
  return renderPortal({ user, device, initialUrl });
}

async function pressSyncSwitch() {
  await openUrl('/indicators');
  await pressControl('switch', 'Sync health store');
}

function writeWeight() {
  const time = new Date(Date.now() - HOUR_MS);
  device.healthStore.writeSample('weight', { externalId: 'scale-1', time, value: 81 });
}

test('shows an imported weight after the switch is turned on', async () => {
  writeWeight();

  await pressSyncSwitch();

  expect(await screen.findByRole('button', { name: /^Weight\s*81 kg/ })).toBeOnTheScreen();
});

test('shows the imported count while the sync runs', async () => {
  writeWeight();
  device.healthStore.readDailySteps = () => new Promise(() => {});

  await pressSyncSwitch();
  await screen.findByRole('progressbar', { name: 'Syncing: Steps' });

  expect(screen.getByText('Readings imported: 1')).toBeOnTheScreen();
});

test('keeps the switch off and explains when permission is denied', async () => {
  device.healthStore.access = 'denied';

  await pressSyncSwitch();
  await screen.findByRole('alert', { name: /Permission was not given/ });

  expect(screen.getByRole('switch', { name: 'Sync health store' })).not.toBeChecked();
});

test('scrolls to a refusal that is below the screen, and announces it', async () => {
  device.healthStore.access = 'denied';
  setNoticePosition(640);

  await pressSyncSwitch();

  expect(await waitForRevealedNotice(/^Permission was not given/)).toBeGreaterThanOrEqual(80);
});

test('links to the access settings when the store returns no data', async () => {
  await pressSyncSwitch();
  await screen.findByText('No readings were found');

  await pressButton('Open settings');

  expect(device.healthStore.openAccessSettings).toHaveBeenCalled();
});

test('syncs to the self profile on return to the foreground with a relative selected', async () => {
  const relative = await createRelative(server, user);
  await pressSyncSwitch();
  await screen.findByText(/^Last synced/);
  await restartPortal(device, `/indicators?profileId=${relative.profileId}`);
  await screen.findByText(`Acting for ${relative.name}`);

  await setAppStatus(device, 'background');
  writeWeight();
  await setAppStatus(device, 'active');

  await waitForIndicatorValues(user, 'weight', [81]);
  expect(await listIndicatorValues(relative, 'weight')).toEqual([]);
});
