import { routes } from '@portal/contract/route-table';
import {
  createContact,
  createEmailAddress,
  createSession,
  createSignedInUser,
} from '@portal/test-support/users';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const DETAILS = {
  name: 'Can Test',
  birthDate: '2009-03-01',
  sex: 'male',
  identityType: 'passport',
  identityNumber: 'U12345678',
};

function saveDetails({ api }, overrides = {}) {
  return api.callRoute(routes.savePersonalDetails, { body: { ...DETAILS, ...overrides } });
}

function updateDetails({ api }, body) {
  return api.callRoute(routes.updatePersonalDetails, { body });
}

test('concurrent changes of different details are both kept', async () => {
  const user = await createSignedInUser(server, DETAILS);

  await Promise.all([
    updateDetails(user, { name: 'Can Yeni' }),
    updateDetails(user, { sex: 'other' }),
  ]);

  const { personalDetails } = await user.api.callRoute(routes.getAccount, {});
  expect(personalDetails).toEqual({ ...DETAILS, name: 'Can Yeni', sex: 'other' });
});

test('refuses a partial change before the details are saved', async () => {
  const user = await createSession(server, createContact());

  await expect(updateDetails(user, { name: 'Can Yeni' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a new account has no personal details', async () => {
  const { api } = await createSession(server, createContact());

  expect(await api.callRoute(routes.getAccount, {})).toMatchObject({ personalDetails: null });
});

test('returns the saved details', async () => {
  const session = await createSession(server, createContact());

  expect(await saveDetails(session)).toMatchObject({ personalDetails: DETAILS });
});

test.each(['America/New_York', 'Pacific/Auckland'])(
  'returns the same birth date from a process in %s',
  async (timeZone) => {
    const session = await createSession(server, createContact());
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());

    const account = await saveDetails(session, { birthDate: '2009-03-01' });

    expect(account.personalDetails.birthDate).toBe('2009-03-01');
  },
);

test('concurrent first saves create one self profile', async () => {
  const session = await createSession(server, createContact());

  await Promise.all(Array.from({ length: 5 }, () => saveDetails(session)));

  expect(await session.api.callRoute(routes.listProfiles, {})).toMatchObject({
    items: [{ relation: 'self', consentStatus: 'active' }],
  });
});

test('normalizes the identity number', async () => {
  const session = await createSession(server, createContact());

  const account = await saveDetails(session, { identityNumber: ' u 123-456.78 ' });

  expect(account.personalDetails.identityNumber).toBe('U12345678');
});

test('rejects a birth date in the future', async () => {
  const session = await createSession(server, createContact());

  await expect(saveDetails(session, { birthDate: '2027-01-12' })).rejects.toMatchObject({
    code: 'invalid_birth_date',
  });
});

test('signs in with the address that the back office has set', async () => {
  const { phone, userId } = await createSignedInUser(server);
  const email = createEmailAddress();

  await server.backOffice.callRoute(routes.changeAccountEmail, { body: { phone, email } });

  expect(await createSession(server, { phone, email })).toMatchObject({ userId });
});

test('a released number registers a new account', async () => {
  const { phone, userId } = await createSignedInUser(server);

  await server.backOffice.callRoute(routes.releasePhoneNumber, { body: { phone } });

  expect((await createSignedInUser(server, { phone })).userId).not.toBe(userId);
});

test('releasing a number ends the sessions of its account', async () => {
  const { phone, api } = await createSignedInUser(server);

  await server.backOffice.callRoute(routes.releasePhoneNumber, { body: { phone } });

  await expect(api.callRoute(routes.getAccount, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
