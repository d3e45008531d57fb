import { routes } from '@portal/contract/route-table';
import { findFreePort } from '@portal/test-support/free-port';
import { CookieClient, requestCallbackUrl } from '@portal/test-support/staff-sign-in';
import { afterAll, expect, test } from 'vitest';
import { startIdentityProvider } from '../../../dev/identity-provider/start-identity-provider.ts';
import { createDedicatedServer } from '../../support/test-server.ts';

const ACCOUNTS = [
  {
    sub: 'derya',
    name: 'Derya Aydın',
    email: 'Derya@Hospital.example',
    roles: ['payroll', 'homeCare', 'reception'],
  },
  { sub: 'single-role', name: 'Onur Çelik', roles: 'homeCare' },
  { sub: 'no-role', name: 'Can Demir', roles: ['payroll'] },
  {
    sub: 'unverified',
    name: 'Leyla Erkmen',
    email: 'leyla@hospital.example',
    email_verified: false,
    roles: ['clinician'],
  },
];

const port = await findFreePort();
const provider = await startIdentityProvider(`http://127.0.0.1:${port}`, ACCOUNTS);
afterAll(() => provider.stop());

const server = await createDedicatedServer({
  environment: { ...provider.environment, PORT: String(port) },
});
const serverWithoutProvider = await createDedicatedServer({
  environment: {
    ...provider.environment,
    OIDC_ISSUER: `${provider.environment.OIDC_ISSUER}/missing`,
    STAFF_URL: 'https://staff.hospital.example',
  },
});

async function signIn(accountId: string) {
  const client = new CookieClient();
  const resultUrl = await client.getRedirectUrl(
    await requestCallbackUrl(client, server.url, accountId),
  );
  return { client, resultUrl };
}

async function readStaff(client: CookieClient) {
  const response = await client.sendRequest(server.url + routes.getStaffSession.path);
  return (await response.json()).staff;
}

test("a sign-in opens a session with the name, email and known roles of the provider's token", async () => {
  const { client } = await signIn('derya');

  expect(await readStaff(client)).toEqual({
    id: expect.any(String),
    name: 'Derya Aydın',
    email: 'derya@hospital.example',
    roles: ['reception', 'homeCare'],
  });
});

test('a staff member has the same id in every session', async () => {
  const [first, second] = [await signIn('derya'), await signIn('derya')];

  expect((await readStaff(second.client)).id).toBe((await readStaff(first.client)).id);
});

test('the roles claim can be one string', async () => {
  const { client } = await signIn('single-role');

  expect(await readStaff(client)).toMatchObject({ roles: ['homeCare'] });
});

test('an unverified email is ignored', async () => {
  const { client } = await signIn('unverified');

  expect(await readStaff(client)).toMatchObject({ email: null });
});

test('an account without a known role gets no session', async () => {
  const { client, resultUrl } = await signIn('no-role');

  expect(resultUrl).toBe(`${server.url}/console/#/sign-in-result?failure=noRole`);
  expect(await readStaff(client)).toBeUndefined();
});

test('scripts cannot read the session cookie', async () => {
  const client = new CookieClient();

  const response = await client.sendRequest(await requestCallbackUrl(client, server.url, 'derya'));

  expect(response.headers.getSetCookie()).toContainEqual(
    expect.stringMatching(/^staff-session=[\w-]{43}; Path=\/; HttpOnly; SameSite=Lax$/),
  );
});

test('over HTTPS, cookies are secure and bound to the host', async () => {
  const url = serverWithoutProvider.url + routes.startStaffSignIn.path;

  const response = await new CookieClient().sendRequest(url);

  expect(response.headers.get('set-cookie')).toMatch(/^__Host-staff-sign-in=.*; Secure/);
});

test('a browser that started no sign-in cannot use a callback URL', async () => {
  const callbackUrl = await requestCallbackUrl(new CookieClient(), server.url, 'derya');

  expect(await new CookieClient().getRedirectUrl(callbackUrl)).toContain('failure=refused');
});

test("a browser cannot use the callback URL of another browser's sign-in", async () => {
  const callbackUrl = await requestCallbackUrl(new CookieClient(), server.url, 'derya');
  const otherClient = new CookieClient();
  await requestCallbackUrl(otherClient, server.url, 'single-role');

  expect(await otherClient.getRedirectUrl(callbackUrl)).toContain('failure=refused');
  expect(await readStaff(otherClient)).toBeUndefined();
});

test('a failed discovery returns to the console with the cause', async () => {
  const url = serverWithoutProvider.url + routes.startStaffSignIn.path;

  expect(await new CookieClient().getRedirectUrl(url)).toBe(
    'https://staff.hospital.example/console/#/sign-in-result?failure=providerUnavailable',
  );
});
