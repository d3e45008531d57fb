import { createHospital } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

const HELP_PHONE = '+902125550199';

async function renderWithHelpPhone(helpPhone, initialUrl) {
  const device = createFakeDevice();
  device.network.interceptGets(/app-configuration$/, async (sendRequest) =>
    Response.json({ ...(await (await sendRequest()).json()), helpPhone }),
  );
  return renderPortal({ user: await createSignedInUser(server), device, initialUrl });
}

test.each([
  ['Call: Help line', HELP_PHONE],
  ['Call 112', '112'],
])('"%s" on the Help screen dials %s', async (label, expectedPhone) => {
  const device = await renderWithHelpPhone(HELP_PHONE, '/more');
  await pressButton(/^Help/);

  await pressButton(label);

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(expectedPhone);
});

test('a text that names no hospital offers a call to HELP_PHONE', async () => {
  const device = await renderWithHelpPhone(HELP_PHONE, '/edit-profile');

  await pressButton('Call the hospital');

  expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith(HELP_PHONE);
});

test("without HELP_PHONE, such a text leads to the hospitals' numbers", async () => {
  await createHospital(server);
  await renderWithHelpPhone(null, '/edit-profile');

  await pressButton('Hospital phone numbers');

  expect(await screen.findByRole('heading', { name: 'Our hospitals' })).toBeOnTheScreen();
});
