import { routes } from '@portal/contract/route-table';
import {
  createContact,
  createIncorrectCode,
  createSignedInUser,
  receiveCode,
} from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';
import { signIn } from '../support/sign-in';

let user, newContact;
beforeEach(async () => {
  user = await createSignedInUser(server);
  newContact = createContact();
});

async function requestEmailCodes() {
  await enterText('New email address', newContact.email);
  const { result, verificationCode } = await receiveCode(server, user.email, () =>
    receiveCode(server, newContact.email, async () => {
      await pressButton('Email me the codes');
      await screen.findByText('Check both mailboxes');
    }),
  );
  return { currentAddressCode: verificationCode, newAddressCode: result.verificationCode };
}

async function submitEmailCodes({ currentAddressCode, newAddressCode }) {
  await enterText('Code sent to your current address', currentAddressCode);
  await enterText('Code sent to your new address', newAddressCode);
  await pressButton('Change my address');
}

test('signing another phone out leaves this one, under its name', async () => {
  await renderPortal({ initialUrl: '/settings/phones' });
  await signIn(user);

  await pressButton('Sign out: Unnamed phone');

  await screen.findByText('Unnamed phone has been signed out.');
  expect(screen.getByText('Test phone')).toBeOnTheScreen();
  await expect(user.api.callRoute(routes.getAccount, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('Settings shows the new email address, also after a lost response', async () => {
  const device = await renderPortal({ user, initialUrl: '/settings' });
  device.network.injectFault({ method: 'PUT', pathPattern: /email$/, stage: 'responseLost' });
  await pressButton(/^Email address/);

  await submitEmailCodes(await requestEmailCodes());
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: new RegExp(newContact.email) }),
  ).toBeOnTheScreen();
});

test('the error of an incorrect code is beside its field', async () => {
  await renderPortal({ user, initialUrl: '/change-email' });
  const codes = await requestEmailCodes();

  await submitEmailCodes({ ...codes, newAddressCode: createIncorrectCode(codes.newAddressCode) });

  expect(await screen.findByHintText(/incorrect or has expired/)).toBe(
    screen.getByLabelText('Code sent to your new address'),
  );
});

test('changes the phone number with the emailed code', async () => {
  await renderPortal({ user, initialUrl: '/change-phone' });
  await enterText('New phone number', newContact.phone);
  const { verificationCode } = await receiveCode(server, user.email, async () => {
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
  });

  await enterText('6-digit code', verificationCode);
  await pressButton('Change my number');

  await screen.findByText('Phone number changed');
  expect(await user.api.callRoute(routes.getAccount, {})).toMatchObject({
    phone: newContact.phone,
  });
});

test('a store reviewer signs in with the long code', async () => {
  const { reviewerCode } = await server.backOffice.callRoute(routes.issueReviewerCode, {
    body: {},
  });
  await renderPortal();
  await pressButton('App store review');

  await enterText('Review code', reviewerCode);
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});
