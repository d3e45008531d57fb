import { REPLACED_CLOSE_CODE } from '@portal/contract/video-calls';
import { afterAll, expect, test } from 'vitest';
import { terminateListenConnections } from '../../support/listen-connections.ts';
import { startSecondServer } from '../../support/second-server.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from './call-fixtures.ts';

const server = await getTestServer();
const otherServer = await startSecondServer(server);
afterAll(() => otherServer.stop());

const READY = { type: 'ready' };
const PEER_JOINED = { type: 'peerJoined' };
const HANG_UP = { type: 'hangUp' };

function createOffer(sdp: string) {
  return { type: 'offer', connectionId: 'a', offerNumber: 1, sdp };
}

async function joinRoomOnDifferentServers() {
  const call = await createOpenCall(server);
  const patient = await call.joinRoom('patient', server);
  const clinician = await call.joinRoom('clinician', otherServer);

  return { call, patient, clinician };
}

test('sends peerJoined to the first participant when the second joins on another server', async () => {
  const { patient } = await joinRoomOnDifferentServers();

  await expect.poll(() => patient.messages).toEqual([READY, PEER_JOINED]);
});

test('sends peerJoined to exactly one participant when both join concurrently', async () => {
  const call = await createOpenCall(server);
  const sockets = await Promise.all([
    call.joinRoom('patient', server),
    call.joinRoom('clinician', otherServer),
  ]);

  sockets.forEach((socket) => socket.sendMessage(HANG_UP));

  await expect
    .poll(() => sockets.map((socket) => socket.messages.at(-1)))
    .toEqual([HANG_UP, HANG_UP]);
  const messages = sockets.flatMap((socket) => socket.messages);
  expect(messages.filter((message) => message.type === 'peerJoined')).toHaveLength(1);
});

test.each([
  { description: '40,000 identical characters', sdp: 'a'.repeat(40_000) },
  { description: 'multi-byte and escaped characters', sdp: 'ş"\\\r\n\u0000😀'.repeat(2000) },
])('relays an offer of $description between servers', async ({ sdp }) => {
  const { patient, clinician } = await joinRoomOnDifferentServers();

  patient.sendMessage(createOffer(sdp));

  await expect.poll(() => clinician.messages).toEqual([READY, createOffer(sdp)]);
});

test('relays signals in order while both participants send at once', async () => {
  const { patient, clinician } = await joinRoomOnDifferentServers();
  const offers = Array.from({ length: 30 }, (_value, index) =>
    createOffer(String(index).repeat(index % 2 ? 1 : 9000)),
  );

  offers.forEach(patient.sendMessage);
  offers.forEach(clinician.sendMessage);

  await expect.poll(() => clinician.messages).toEqual([READY, ...offers]);
  await expect.poll(() => patient.messages).toEqual([READY, PEER_JOINED, ...offers]);
});

test('relays no signal to another room', async () => {
  const firstRoom = await joinRoomOnDifferentServers();
  const secondRoom = await joinRoomOnDifferentServers();

  firstRoom.patient.sendMessage(createOffer('first room'));
  await expect.poll(() => firstRoom.clinician.messages).toHaveLength(2);
  secondRoom.patient.sendMessage(HANG_UP);

  await expect.poll(() => secondRoom.clinician.messages).toEqual([READY, HANG_UP]);
});

test('closes the earlier socket of a participant who joins again', async () => {
  const { call, patient } = await joinRoomOnDifferentServers();

  await call.joinRoom('patient', otherServer);

  expect(await patient.closeEvent).toMatchObject({ code: REPLACED_CLOSE_CODE });
});

test.each([PEER_JOINED, { type: 'offer' }, null])(
  'closes a socket that sends %j',
  async (message) => {
    const { patient } = await joinRoomOnDifferentServers();

    patient.sendMessage(message);

    expect(await patient.closeEvent).toEqual({ code: 4401, reason: 'invalid_request' });
  },
);

test('closes a socket that sends 2,000 signals at once', async () => {
  const { patient } = await joinRoomOnDifferentServers();

  for (let index = 0; index < 2000; index += 1) patient.sendMessage(HANG_UP);

  expect(await patient.closeEvent).toEqual({ code: 4401, reason: 'rate_limited' });
});

test('makes a participant reconnect after the LISTEN connection was lost', async () => {
  const call = await createOpenCall(server);
  const socket = await call.joinRoom('patient');

  await terminateListenConnections(server);
  await socket.closeEvent;

  expect((await call.joinRoom('patient')).messages).toEqual([READY]);
});
