import { routes } from '@portal/contract/route-table';
import { createRelative } from '@portal/test-support/family';
import { createEmailAddress, createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { createDedicatedServer } from '../../support/test-server.ts';
import { createSignInRequests } from '../sign-in/sign-in-requests.ts';

const server = await createDedicatedServer({ environment: { HELP_PHONE: '0850 000 00 00' } });
const { sendCodeRequest } = createSignInRequests(server);

const EXPECTED_TEXT = 'contact the hospital. Help line: 0850 000 00 00';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('the email about a number that is in use gives HELP_PHONE', async () => {
  const email = createEmailAddress();

  await sendCodeRequest({ phone: user.phone, email });

  const [mail] = await server.listMail(email);
  expect(mail.text).toContain(EXPECTED_TEXT);
});

test('the confirmation of a deletion gives HELP_PHONE', async () => {
  await user.api.callRoute(routes.deleteAccount, {});
  await server.runDueJobs();

  const texts = (await server.listMail(user.email)).map(({ text }) => text);
  expect(texts).toContainEqual(expect.stringContaining(EXPECTED_TEXT));
});

test('the page of an invalid revocation link gives HELP_PHONE', async () => {
  const { revocationUrl } = await createRelative(server, user);

  const response = await fetch(revocationUrl.slice(0, -1));

  expect(await response.text()).toContain(EXPECTED_TEXT);
});
