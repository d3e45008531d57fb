import { routes } from '@portal/contract/route-table';
import { createIndicatorEntry, listIndicatorValues } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { submitEntry, waitForIndicatorValues } from '../support/indicators';
import { enterText, pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilRouteCached } from '../support/stored-values';

let user;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openWeightEntry() {
  const entry = await createIndicatorEntry(server, user, { type: 'weight', value: 81 });
  const device = await renderPortal({ user, initialUrl: '/indicators/weight' });
  await pressButton(/81 kg/);

  return { device, entry };
}

test('a height typed in feet and inches reads back as typed', async () => {
  await renderPortal({ user, initialUrl: '/indicators/height' });
  await pressButton('Add entry');

  await pressControl('radio', 'ft, in');
  await enterText('Height (ft)', '5');
  await enterText('Height (in)', '11');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^5 ft 11 in/ })).toBeOnTheScreen();
});

test('stores 396 mg/dL when the user answers that 22 is in mmol/L', async () => {
  await renderPortal({ user, initialUrl: '/indicators/glucose' });
  await submitEntry({ 'Blood sugar (mg/dL)': '22' });

  await pressButton('22 mmol/L');
  await pressButton('Save');

  await waitForIndicatorValues(user, 'glucose', [396]);
});

test('the chart adopts a unit that another phone chooses', async () => {
  await createIndicatorEntry(server, user, { type: 'temperature', value: 37.06 });
  await renderPortal({ user, initialUrl: '/indicators/temperature' });
  await screen.findByLabelText('Temperature chart');

  await user.api.callRoute(routes.updateUnitPreferences, { body: { temperature: '°F' } });

  expect(await screen.findByText('Temperature: lowest 98.7, highest 98.7 °F.')).toBeOnTheScreen();
});

test('a unit chosen offline reaches the account after a restart', async () => {
  const { device, entry } = await openWeightEntry();
  await waitUntilRouteCached(device, routes.listIndicatorEntries, entry.id);
  await setConnected(device, false);
  await pressControl('radio', 'lb');
  // The list under the form shows the unit once the change is stored.
  await screen.findByRole('button', { name: /^178\.6 lb/, includeHiddenElements: true });

  await restartPortal(device, '/indicators/weight');
  await screen.findByRole('button', { name: /^178\.6 lb/ });
  await setConnected(device, true);

  await waitFor(async () =>
    expect(await user.api.callRoute(routes.getUnitPreferences, {})).toMatchObject({ weight: 'lb' }),
  );
});

test('switching the unit of a saved entry keeps its stored value', async () => {
  await openWeightEntry();

  await pressControl('radio', 'lb');
  await enterText('Note (optional)', 'Fasting');
  await pressButton('Save');
  await screen.findByRole('button', { name: /^178\.6 lb.*Fasting/ });

  expect(await listIndicatorValues(user, 'weight')).toEqual([81]);
});

test('Home rounds a stored weight of 81.23456', async () => {
  await createIndicatorEntry(server, user, { type: 'weight', value: 81.23456 });

  await renderPortal({ user });

  expect(await screen.findByRole('button', { name: /^Weight\s*81\.23 kg/ })).toBeOnTheScreen();
});
