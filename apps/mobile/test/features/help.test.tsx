import { createHospital } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached } from '../support/stored-values';

const HELP_PHONE = '+90 850 000 00 00';

let user;
beforeAll(() => createHospital(server));
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test.each([
  ['Call: Help line', HELP_PHONE],
  ['Call 112', '112'],
])('"%s" on the Help screen dials %s', async (label, expectedPhone) => {
  const device = await renderPortal({ user, initialUrl: '/more' });
  await pressButton(/^Help/);

  await pressButton(label);

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(expectedPhone);
});

test('lists the hospitals after an offline launch', async () => {
  const device = await renderPortal({ user, initialUrl: '/help' });
  await waitUntilCached(device, 'formattedPhone');
  await setConnected(device, false);

  await restartPortal(device, '/help');

  expect(await screen.findByRole('heading', { name: 'Our hospitals' })).toBeOnTheScreen();
});

test.each([
  ['/change-email', 'Call the hospital', HELP_PHONE],
  ['/home-care/services', 'Call 112', '112'],
])('the advice to call on %s has the button "%s"', async (initialUrl, label, expectedPhone) => {
  const device = await renderPortal({ user, initialUrl });

  await pressButton(label);

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(expectedPhone);
});

test("without HELP_PHONE, the advice to call leads to the hospitals' numbers", async () => {
  const device = createFakeDevice();
  device.network.interceptGets(/app-configuration$/, async (sendRequest) =>
    Response.json({ ...(await (await sendRequest()).json()), helpPhone: null }),
  );
  await renderPortal({ user, device, initialUrl: '/change-email' });

  await pressButton('Hospital phone numbers');

  expect(await screen.findByRole('heading', { name: 'Our hospitals' })).toBeOnTheScreen();
});
