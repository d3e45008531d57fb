import { routes } from '@portal/contract/route-table';
import { createHospitalCancellation, registerDevice } from '@portal/test-support/notifications';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSession, createSignedInUser, requestSignInCode } from '@portal/test-support/users';
import { describe, expect, test } from 'vitest';
import { credentialCleanupJob } from '../../../src/features/sign-in/sign-in-jobs.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

function getAccount({ api }) {
  return api.callRoute(routes.getAccount, {});
}

test('refuses a token after sign-out', async () => {
  const user = await createSignedInUser(server);

  await user.api.callRoute(routes.deleteSession, {});

  await expect(getAccount(user)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("keeps the account's other sessions after sign-out", async () => {
  const user = await createSignedInUser(server);
  const otherSession = await createSession(server, user);

  await user.api.callRoute(routes.deleteSession, {});

  expect(await getAccount(otherSession)).toMatchObject({ id: user.userId });
});

test('refuses a token with the signature of another token', async () => {
  const [header, payload] = (await createSignedInUser(server)).token.split('.');
  const otherSignature = (await createSignedInUser(server)).token.split('.')[2];

  const api = createTestClient(server.url, [header, payload, otherSignature].join('.'));

  await expect(getAccount({ api })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('ends a session after 30 idle days', async () => {
  const user = await createSignedInUser(server);

  await server.clock.advanceTime({ days: 30 });

  await expect(getAccount(user)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('ends a session in regular use after 90 days', async () => {
  const user = await createSignedInUser(server);
  for (const days of [29, 29, 29]) {
    await server.clock.advanceTime({ days });
    await getAccount(user);
  }

  await server.clock.advanceTime({ days: 3 });

  await expect(getAccount(user)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(['sessions', 'signInChallenges', 'hourlyQuotas'])(
  'the cleanup job deletes the expired rows of %s',
  async (table) => {
    await createSignedInUser(server);

    await server.clock.advanceTime({ days: 120 });
    await server.runJob(credentialCleanupJob);

    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);

describe('signed-in phones', () => {
  async function listSessions({ api }) {
    return (await api.callRoute(routes.listSessions, {})).items;
  }

  async function signOutPhone({ api }, otherPhone) {
    const [{ id: sessionId }] = await listSessions(otherPhone);
    await api.callRoute(routes.deleteSessionById, { params: { sessionId } });
  }

  test('are listed with their names and last use, the current one first', async () => {
    const user = await createSignedInUser(server);
    await server.clock.advanceTime({ minutes: 5 });

    await server.publicApi.callRoute(routes.createSession, {
      body: { ...(await requestSignInCode(server, user)), deviceName: 'Galaxy A54' },
    });

    expect(await listSessions(user)).toMatchObject([
      { isCurrent: true, name: '' },
      { isCurrent: false, name: 'Galaxy A54', lastUsedAt: '2027-01-11T09:05:00+03:00' },
    ]);
  });

  test('do not include an expired session', async () => {
    const user = await createSignedInUser(server);

    await server.clock.advanceTime({ days: 30 });

    expect(await listSessions(await createSession(server, user))).toHaveLength(1);
  });

  test('cannot be signed out by another account', async () => {
    const [user, otherUser] = [await createSignedInUser(server), await createSignedInUser(server)];

    await expect(signOutPhone(otherUser, user)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('lose their token when another phone signs them out', async () => {
    const user = await createSignedInUser(server);
    const lostPhone = await createSession(server, user);

    await signOutPhone(user, lostPhone);

    await expect(getAccount(lostPhone)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('lose their socket when another phone signs them out', async () => {
    const user = await createSignedInUser(server);
    const lostPhone = await createSession(server, user);
    const { closeCode } = await openLiveEventSocket(server, lostPhone.token);

    await signOutPhone(user, lostPhone);

    expect(await closeCode).toBe(4401);
  });

  test('lose their pushes when another phone signs them out', async () => {
    const user = await createSignedInUser(server);
    const lostPhone = await createSession(server, user);
    const devices = [await registerDevice(user), await registerDevice(lostPhone)];
    await signOutPhone(user, lostPhone);

    await createHospitalCancellation(server, user);
    await server.runDueJobs();

    expect(devices.map((device) => server.pushSender.listMessages(device).length)).toEqual([1, 0]);
  });
});
