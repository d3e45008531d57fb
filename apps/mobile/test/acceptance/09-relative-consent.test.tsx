import { createPendingRelative } from '@portal/test-support/family';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

beforeEach(async () => {
  const user = await createSignedInUser(server);
  const relative = await createPendingRelative(server, user, { name: 'Kemal Test' });
  await renderPortal({ user, initialUrl: '/family' });

  await pressButton(/Kemal Test.*Pending/);
  await pressButton('Enter consent code');
  await enterText('6-digit code', relative.verificationCode);
  await pressButton('Confirm code');
  await pressButton('Done');
});

test('the correct code makes the link active', async () => {
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('the profile switcher lists the relative after consent', async () => {
  await pressTab('Home');

  expect(await screen.findByRole('radio', { name: 'Kemal Test' })).toBeOnTheScreen();
});
