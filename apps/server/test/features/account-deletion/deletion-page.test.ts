import { routes } from '@portal/contract/route-table';
import {
  createContact,
  createIncorrectCode,
  createSignedInUser,
  receiveCode,
  requestSignInCode,
} from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const CHALLENGE_ID_PATTERN = /(?<=name="challengeId" value=")[^"]*/;
const INVALID_CODE_TEXT = 'This code is not correct or has expired.';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openPage({ query = '', headers = {} } = {}) {
  return (await fetch(`${server.url}/delete-account${query}`, { headers })).text();
}

/** Sends the form of `page` as a browser without JavaScript does, and returns the next page. */
async function submitForm(page: string, fields) {
  const [challengeId] = CHALLENGE_ID_PATTERN.exec(page) ?? [];
  const body = new URLSearchParams({ ...(challengeId && { challengeId }), ...fields });
  const [, action] = /action="([^"]+)"/.exec(page);

  return (await fetch(server.url + action, { method: 'POST', body })).text();
}

async function submitPhone(phone: string) {
  return submitForm(await openPage(), { phone });
}

async function requestCode() {
  const { result, verificationCode } = await receiveCode(server, user.email, () =>
    submitPhone(user.phone),
  );
  return { codePage: result, verificationCode };
}

test('the emailed code deletes the account', async () => {
  const { codePage, verificationCode } = await requestCode();

  await submitForm(codePage, { verificationCode: ` ${verificationCode} ` });

  await expect(user.api.callRoute(routes.getAccount, {})).rejects.toMatchObject({
    code: 'account_deleted',
  });
});

test('the deletion is confirmed by email', async () => {
  const { codePage, verificationCode } = await requestCode();

  await submitForm(codePage, { verificationCode });
  await server.runDueJobs();

  expect((await server.listMail(user.email)).at(-1).subject).toMatch(/deleted/);
});

test('a mistyped code can be corrected', async () => {
  const { codePage, verificationCode } = await requestCode();
  const errorPage = await submitForm(codePage, {
    verificationCode: createIncorrectCode(verificationCode),
  });

  expect(await submitForm(errorPage, { verificationCode })).toContain(
    'Your account has been deleted',
  );
});

test('known and unknown numbers get the same pages, up to both limits', async () => {
  async function listPages(phone: string) {
    const pages = [await submitPhone(phone)];
    await server.runDueJobs();

    for (let index = 0; index < 6; index += 1)
      pages.push(
        await submitForm(pages[0], { verificationCode: '0000000000' }),
        await submitPhone(phone),
      );
    return pages.map((page) => page.replace(CHALLENGE_ID_PATTERN, '').replace(phone, ''));
  }

  expect(await listPages(createContact().phone)).toEqual(await listPages(user.phone));
});

test('the sixth attempt is refused, also with the correct code', async () => {
  const { codePage, verificationCode } = await requestCode();
  for (let index = 0; index < 5; index += 1)
    await submitForm(codePage, { verificationCode: createIncorrectCode(verificationCode) });

  expect(await submitForm(codePage, { verificationCode })).toContain('Too many incorrect codes');
});

test("the account's address gets a code after others have used up the number's five", async () => {
  for (let index = 0; index < 5; index += 1) await submitPhone(user.phone);
  const emailPage = await submitPhone(user.phone);

  const { result, verificationCode } = await receiveCode(server, user.email, () =>
    submitForm(emailPage, { phone: user.phone, email: user.email }),
  );

  expect(emailPage).toContain('name="email"');
  expect(await submitForm(result, { verificationCode })).toContain('Your account has been deleted');
});

test('a sign-in code does not delete', async () => {
  const { codePage } = await requestCode();

  expect(await submitForm(codePage, await requestSignInCode(server, user))).toContain(
    INVALID_CODE_TEXT,
  );
});

test('a deletion code does not sign in', async () => {
  const { codePage, verificationCode } = await requestCode();
  const body = { challengeId: CHALLENGE_ID_PATTERN.exec(codePage)[0], verificationCode };

  await expect(server.publicApi.callRoute(routes.createSession, { body })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('an invalid number stays in the form, as text', async () => {
  const page = await submitPhone('"><b>1');

  expect(page).toContain('Check the phone number');
  expect(page).toContain('value="&#34;&#62;&#60;b&#62;1"');
});

test.each([{ headers: { 'accept-language': 'tr-TR' } }, { query: '?language=tr' }])(
  'the next page stays in Turkish after %o',
  async (options) => {
    const page = await submitForm(await openPage(options), { phone: user.phone });

    expect(page).toContain('Hesabımı sil');
  },
);

test('a refused request gets a page instead of JSON', async () => {
  expect(await submitPhone('1'.repeat(5000))).toContain('<h1>Something went wrong</h1>');
});
