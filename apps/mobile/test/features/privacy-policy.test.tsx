import { createSignedInUser } from '@portal/test-support/users';
import { pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

test('opens the privacy policy before sign-in', async () => {
  const device = await renderPortal();

  await pressButton('Read the privacy policy');

  expect(device.externalApps.openWebPage).toHaveBeenCalledWith(device.privacyPolicyUrl);
});

test.each([
  ['/settings', 'Privacy policy'],
  ['/indicators', 'Read the privacy policy'],
])('opens the privacy policy from %s', async (initialUrl, label) => {
  const device = await renderPortal({ user: await createSignedInUser(server), initialUrl });

  await pressButton(label);

  expect(device.externalApps.openWebPage).toHaveBeenCalledWith(device.privacyPolicyUrl);
});

test('explains when the phone has no browser', async () => {
  const device = await renderPortal();
  device.externalApps.openWebPage.mockRejectedValue(new Error('No matching activity'));

  await pressButton('Read the privacy policy');

  expect(device.dialogs.showMessage).toHaveBeenCalledWith('No app on this phone can open that.');
});
