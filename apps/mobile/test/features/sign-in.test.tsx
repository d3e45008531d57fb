import { routes } from '@portal/contract/route-table';
import { createTestClient } from '@portal/test-support/test-backend';
import { createContact, createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import { enterText, pressButton, setConnected } from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { registerAccount, requestCode, signIn, submitCode } from '../support/sign-in';

const publicApi = createTestClient(server.url);

function requestCodesAsStranger(phone: string, requestCount: number) {
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      publicApi.callRoute(routes.requestSignInCode, { body: { phone } }),
    ),
  );
}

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
  await screen.findByText('We sent another email with a code.');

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

test('accepts the first code after a second one was requested', async () => {
  const { verificationCode } = await openCodeScreen();
  await pressButton('Send a new code');
  await screen.findByText(/^We sent a/);

  await submitCode(verificationCode);

  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
});

test("signs in with the email address after a stranger has used up the number's codes", async () => {
  const user = await createSignedInUser(server);
  await requestCodesAsStranger(user.phone, 5);
  await renderPortal();
  await enterText('Phone number', user.phone);
  await pressButton('Email me a code');

  await enterText('Email address', user.email);
  await submitCode(await requestCode(user.email));

  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
});

test("offers the email address when a resend exceeds the number's quota", async () => {
  const { user } = await openCodeScreen();
  await requestCodesAsStranger(user.phone, 4);

  await pressButton('Send a new code');
  await pressButton('Enter my email address');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('signs in with a 10-digit code after 20 incorrect codes', async () => {
  const user = await createSignedInUser(server);
  for (const { challengeId } of await requestCodesAsStranger(user.phone, 4)) {
    const body = { challengeId, verificationCode: '0000000000' };
    await Promise.allSettled(
      Array.from({ length: 5 }, () => publicApi.callRoute(routes.createSession, { body })),
    );
  }
  await renderPortal();
  await enterText('Phone number', user.phone);

  await enterText('10-digit code', await requestCode(user.email));
  await pressButton('Sign in');

  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
});

test('shows the country code until the number has its own', async () => {
  await renderPortal();
  await enterText('Phone number', '(212) 555-0143');
  expect(await screen.findByLabelText('Country code +90')).toHaveTextContent('+90');

  await enterText('Phone number', '+1 (212) 555-0143');

  expect(screen.queryByLabelText('Country code +90')).toBeNull();
});

test('shows the full number that a registration will store', async () => {
  const { email } = createContact();
  await renderPortal();
  await pressButton('Create an account');
  await enterText('Phone number', '(212) 555-0143');
  await enterText('Email address', email);

  await requestCode(email);

  expect(screen.getByText('+90 212 555 01 43')).toBeOnTheScreen();
});

test('offers registration when an unregistered number gets no code', async () => {
  const { phone, email } = createContact();
  await renderPortal();
  await enterText('Phone number', phone);
  await pressButton('Email me a code');
  await screen.findByText(/If you have not used this app before/);

  await pressButton('Create an account');
  await enterText('Email address', email);
  await submitCode(await requestCode(email));

  expect(await screen.findByLabelText('Year')).toBeOnTheScreen();
});

test('a language that is chosen on Sign-in becomes the language of the account', async () => {
  const user = await createSignedInUser(server);
  await renderPortal();
  await enterText('Phone number', user.phone);
  await enterText('6-digit code', await requestCode(user.email));

  await pressButton('Türkçe');
  await pressButton('Giriş yap');
  await screen.findAllByText('Randevular');

  expect(await user.api.callRoute(routes.getAccount, {})).toMatchObject({ language: 'tr' });
});
