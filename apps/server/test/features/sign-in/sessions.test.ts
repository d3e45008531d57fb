import { routes } from '@portal/contract/route-table';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { credentialCleanupJob } from '../../../src/features/sign-in/sign-in-jobs.ts';
import { createTestServer } from '../../support/test-server.ts';

const server = await createTestServer();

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
