import { routes } from '@portal/contract/route-table';
import { createContact, createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { enterText, pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { registerAccount, requestCode, signIn, submitCode } from '../support/sign-in';

async function openCodeScreen() {
  const user = await createSignedInUser(server);
  await renderPortal();
  await enterText('Phone number', user.phone);

  return { user, verificationCode: await requestCode(user.email) };
}

async function submitIncorrectCode() {
  const { verificationCode } = await openCodeScreen();
  await submitCode(verificationCode === '000000' ? '000001' : '000000');
}

test('keeps the session after a restart', async () => {
  const device = await renderPortal();
  await signIn(await createSignedInUser(server));
  await screen.findByText('No appointments yet');

  await restartPortal(device);

  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
});

test('opens the linked screen after sign-in', async () => {
  await renderPortal({ initialUrl: '/appointments' });

  await signIn(await createSignedInUser(server));

  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

test('says that sign-in is unavailable when the server cannot be reached', async () => {
  const device = await renderPortal();
  await enterText('Phone number', createContact().phone);
  await setConnected(device, false);

  await pressButton('Email me a code');

  expect(await screen.findByText('Sign-in unavailable, try again')).toBeOnTheScreen();
});

test('shows how to correct a phone number that the server refuses', async () => {
  await renderPortal();
  await enterText('Phone number', '12');

  await pressButton('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your full phone number/);
});

test('reports an incorrect code', async () => {
  await submitIncorrectCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/incorrect or has expired/);
});

test('removes the error of the previous code when a new code is sent', async () => {
  await submitIncorrectCode();
  await screen.findByText(/incorrect or has expired/);

  await pressButton('Send a new code');
  await screen.findByText('We sent a new code. Use the latest email.');

  expect(screen.queryByText(/incorrect or has expired/)).toBeNull();
});

test('keeps the phone number when the user leaves the code screen', async () => {
  const { user } = await openCodeScreen();

  await pressButton('Change details');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(user.phone);
});

test('rejects a birth date that does not exist', async () => {
  await renderPortal();
  await registerAccount(createContact());
  await enterText('Day', '30');
  await enterText('Month', '2');
  await enterText('Year', '1990');

  await pressButton('Continue');

  expect(await screen.findByText(/^Enter a real date/)).toBeOnTheScreen();
});

test('returns to Sign-in when the session ends on the server', async () => {
  const user = await createSignedInUser(server);
  await renderPortal({ user });
  await screen.findByText('No appointments yet');

  await user.api.callRoute(routes.deleteSession, {});

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('starts signed out after a reinstallation that keeps the keychain', async () => {
  const device = await renderPortal({ user: await createSignedInUser(server) });

  await restartPortal({ ...createFakeDevice(), secureStorage: device.secureStorage });

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('uses Turkish on a Turkish phone', async () => {
  await renderPortal({ device: { ...createFakeDevice(), deviceLanguageCode: 'tr' } });

  expect(await screen.findByLabelText('Telefon numarası')).toBeOnTheScreen();
});
