import { DAY_MS, HOUR_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createIndicatorEntry, listIndicatorValues } from '@portal/test-support/indicators';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { submitEntry, waitUntilSynced } from '../support/indicators';
import {
  enterText,
  pressButton,
  pressControl,
  setAppStatus,
  setConnected,
} from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached } from '../support/stored-values';

const URGENT_HINT = /Urgent: get medical help.*Nobody monitors/;

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openUrl(initialUrl: string) {
  return renderPortal({ user, device, initialUrl });
}

function waitForValues(profile, type, expectedValues) {
  return waitFor(async () =>
    expect(await listIndicatorValues(profile, type)).toEqual(expectedValues),
  );
}

describe('entries', () => {
  async function openPulseEntry() {
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
    await openUrl('/indicators/pulse');
    await pressButton(/72 bpm/);
  }

  test('the list shows an edited value and note', async () => {
    await openPulseEntry();

    await enterText('Pulse (bpm)', '75');
    await enterText('Note (optional)', 'Resting');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /75 bpm.*Resting/ })).toBeOnTheScreen();
  });

  test('a deleted entry leaves the list', async () => {
    await openPulseEntry();

    await pressButton('Delete entry');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  test('shows the urgent hint for 185/95 that was saved offline', async () => {
    await openUrl('/indicators/bloodPressure');
    await screen.findByText('No entries yet');
    await setConnected(device, false);

    await submitEntry({ 'Systolic (mmHg)': '185', 'Diastolic (mmHg)': '95' });
    await screen.findByText('Pending sync');

    expect(screen.getByRole('alert', { name: URGENT_HINT })).toBeOnTheScreen();
  });

  test('shows the urgent hint beside the error for a glucose of 700', async () => {
    await openUrl('/indicators/glucose');

    await submitEntry({ 'Blood sugar (mg/dL)': '700' });
    await screen.findByText('Enter a number from 20 to 600.');

    expect(screen.getByRole('alert', { name: URGENT_HINT })).toBeOnTheScreen();
  });

  test('an entry that the server refuses stays in the list as not saved', async () => {
    device.clock.advanceTime(HOUR_MS);
    await openUrl('/indicators/pulse');

    await submitEntry({ 'Pulse (bpm)': '72' });

    expect(await screen.findByRole('button', { name: /72 bpm.*Not saved/ })).toBeOnTheScreen();
  });

  test('Home shows the latest value', async () => {
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });

    await openUrl('/');

    expect(await screen.findByRole('button', { name: /^Pulse\s*72 bpm/ })).toBeOnTheScreen();
  });

  test('a touch on the one-year chart reads out the nearest point', async () => {
    const measuredAt = new Date(Date.now() - 300 * DAY_MS).toISOString();
    await createIndicatorEntry(server, user, { type: 'weight', value: 90, measuredAt });
    await createIndicatorEntry(server, user, { type: 'weight', value: 81 });
    await openUrl('/indicators/weight');
    await pressControl('tab', '1 year');
    await screen.findByText('Weight: lowest 81, highest 90 kg.');
    const chart = screen.getByLabelText('Weight chart');

    await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 60 } });

    expect(chart).toHaveAccessibilityValue({ text: /^90 kg/ });
  });
});

describe('offline', () => {
  async function queuePulse({ profileId }) {
    await openUrl(`/indicators/pulse?profileId=${profileId}`);
    await waitUntilCached(device, profileId);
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
    await waitForValues(user, 'pulse', committedValues);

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

    await waitForValues(relative, 'pulse', [72]);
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
    await queuePulse(user);
    const { getItem } = device.keyValueStorage;
    device.keyValueStorage.getItem = (key) =>
      key.endsWith('query-cache') ? Promise.reject(new Error('Row too big')) : getItem(key);
    await screen.unmount();
    device.network.setConnected(true);

    await renderPortal({ device });

    await waitForValues(user, 'pulse', [72]);
  });

  test('sends the queued entry after the session expires and the user signs in again', async () => {
    await queuePulse(user);
    await user.api.callRoute(routes.deleteSession, {});
    await setConnected(device, true);
    await screen.findByLabelText('Phone number');
    await screen.unmount();

    user = { ...user, ...(await createSession(server, user)) };
    await openUrl('/');

    await waitForValues(user, 'pulse', [72]);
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
});

describe('health store', () => {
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

  test('keeps the switch off and explains when permission is denied', async () => {
    device.healthStore.access = 'denied';

    await pressSyncSwitch();
    await screen.findByRole('alert', { name: /Permission was not given/ });

    expect(screen.getByRole('switch', { name: 'Sync health store' })).not.toBeChecked();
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

    await waitForValues(user, 'weight', [81]);
    expect(await listIndicatorValues(relative, 'weight')).toEqual([]);
  });
});
