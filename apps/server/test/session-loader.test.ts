import { randomUUID } from 'node:crypto';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from './support/test-server.ts';

const server = await getTestServer();
const { sessionLoader, sessionTokens } = server.dependencies;
const owner = await createSignedInUser(server);
const otherUser = await createSignedInUser(server);
const ownerSessionId = sessionTokens.readClaims(owner.token).sessionId;
const otherSessionId = sessionTokens.readClaims(otherUser.token).sessionId;

test('each key of a batch gets its own session', async () => {
  const sessionIds = [otherSessionId, randomUUID(), ownerSessionId, otherSessionId];

  const rows = await sessionLoader.loadMany(sessionIds.map((sessionId) => ({ sessionId })));

  expect(rows.map((row) => row?.id)).toEqual([
    otherSessionId,
    undefined,
    ownerSessionId,
    otherSessionId,
  ]);
});

test('only the owner gets a profile that two sessions of a batch request', async () => {
  const { profileId } = owner;

  const rows = await sessionLoader.loadMany([
    { sessionId: ownerSessionId, profileId },
    { sessionId: otherSessionId, profileId },
  ]);

  expect(rows).toMatchObject([{ profileId }, { profileId: null }]);
});
