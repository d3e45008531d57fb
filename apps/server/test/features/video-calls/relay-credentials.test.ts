import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTurnMediaRelay } from '../../../src/adapters/turn-media-relay.ts';
import { createDedicatedServer } from '../../support/test-server.ts';
import { createOpenCall } from './call-fixtures.ts';

const TURN_SECRET = 'test-turn-secret';

const server = await createDedicatedServer({
  environment: { TURN_URL: 'turn:127.0.0.1:3478, turns:127.0.0.1:443', TURN_SECRET },
});
const serverWithoutRelay = await createDedicatedServer({
  overrides: { mediaRelay: createTurnMediaRelay({}) },
});

test('restricts media to the servers in TURN_URL', async () => {
  const call = await createOpenCall(server);

  const { iceConfiguration } = await call.requestCredentials('patient');

  expect(iceConfiguration).toMatchObject({
    iceServers: [{ urls: ['turn:127.0.0.1:3478', 'turns:127.0.0.1:443'] }],
    iceTransportPolicy: 'relay',
  });
});

test('signs TURN credentials that expire an hour after the call window', async () => {
  const call = await createOpenCall(server);

  const { iceConfiguration } = await call.requestCredentials('patient');

  const username = `${Date.parse('2027-01-11T11:50:00+03:00') / 1000}:${call.appointment.callRoomId}-patient`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  expect(iceConfiguration.iceServers).toMatchObject([{ username, credential }]);
});

test('reports call_unavailable without TURN_URL', async () => {
  const call = await createOpenCall(serverWithoutRelay);

  await expect(call.requestCredentials('patient')).rejects.toMatchObject({
    code: 'call_unavailable',
  });
});
