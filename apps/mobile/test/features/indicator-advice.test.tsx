import { DAY_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { submitEntry } from '../support/indicators';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilConfigurationStored, waitUntilRouteCached } from '../support/stored-values';

const ADVICE_TITLE = 'Urgent: get medical help';

let user, device;

beforeEach(async () => {
  user = await createSignedInUser(server);
  device = createFakeDevice();
});

function openIndicator(type: string) {
  return renderPortal({ user, device, initialUrl: `/indicators/${type}` });
}

/** All phone tests share one server, so this changes its response for `device` only. */
function setEmergencyPhone(emergencyPhone: string) {
  const { fetch } = device.network;

  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (!url.endsWith(routes.getAppConfiguration.path)) return response;

    return Response.json({ ...(await response.json()), emergencyPhone });
  };
}

test.each([
  ['22 mmol/L', 'glucose', { 'Blood sugar (mg/dL)': '22' }],
  ['Change to 5.5 mmol/L', 'glucose', { 'Blood sugar (mg/dL)': '5.5' }],
  [
    'Change to 120/80 mmHg',
    'bloodPressure',
    { 'Systolic (mmHg)': '80', 'Diastolic (mmHg)': '120' },
  ],
])('offers "%s" instead of advice', async (offer, type, textByLabel) => {
  await openIndicator(type);

  await submitEntry(textByLabel);
  await screen.findByRole('button', { name: offer });

  expect(screen.queryByText(ADVICE_TITLE)).toBeNull();
});

test('gives advice after the user confirms that 22 is in mg/dL', async () => {
  await openIndicator('glucose');
  await submitEntry({ 'Blood sugar (mg/dL)': '22' });

  await pressButton('22 mg/dL');

  expect(await screen.findByText(/Take sugar now/)).toBeOnTheScreen();
});

test('saves 120/80 after the user accepts the swap', async () => {
  await openIndicator('bloodPressure');
  await submitEntry({ 'Systolic (mmHg)': '80', 'Diastolic (mmHg)': '120' });

  await pressButton('Change to 120/80 mmHg');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^120\/80 mmHg/ })).toBeOnTheScreen();
});

test('marks a ten-month-old 48 mg/dL as very low, with no advice in the list or the form', async () => {
  const measuredAt = new Date(Date.now() - 300 * DAY_MS).toISOString();
  await createIndicatorEntry(server, user, { type: 'glucose', value: 48, measuredAt });
  await openIndicator('glucose');

  await pressButton(/^48 mg\/dL.*Very low/);
  await screen.findByLabelText('Note (optional)');

  expect(screen.queryByText(ADVICE_TITLE, { includeHiddenElements: true })).toBeNull();
});

test("the advice calls the server's emergency number after an offline launch", async () => {
  setEmergencyPhone('999');
  const entry = await createIndicatorEntry(server, user, { type: 'glucose', value: 48 });
  await openIndicator('glucose');
  await waitUntilConfigurationStored(device);
  await waitUntilRouteCached(device, routes.listIndicatorEntries, entry.id);
  await setConnected(device, false);
  await restartPortal(device, '/indicators/glucose');

  await pressButton('Call 999');

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith('999');
});
