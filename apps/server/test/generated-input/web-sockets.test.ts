import { once } from 'node:events';
import { buildRoutePath } from '@portal/contract/api-client';
import {
  authenticationMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@portal/contract/live-events';
import { routes } from '@portal/contract/route-table';
import { callSignalSchema } from '@portal/contract/video-calls';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createOpenCall } from '../features/video-calls/call-fixtures.ts';
import { getTestServer } from '../support/test-server.ts';
import { corruptSomeBodies } from './arbitrary-bytes.ts';
import { boundaryValue, buildArbitraryInput, mixInFaults } from './arbitrary-input.ts';
import { checkGeneratedInput } from './check-generated-input.ts';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

// An unexpected error closes a socket with 1013, which is the equivalent of a 500.
const EXPECTED_OUTCOMES = ['accepted', UNAUTHENTICATED_CLOSE_CODE, MESSAGE_TOO_BIG_CLOSE_CODE];

const server = await getTestServer();

let call;
let roomToken;
beforeEach(async () => {
  call = await createOpenCall(server);
  ({ roomToken } = await call.requestCredentials('patient'));
});

/** Generates text and binary messages that mostly satisfy `schema`. */
function buildArbitraryMessage(schema, knownValues: string[] = []) {
  const value = mixInFaults(
    buildArbitraryInput(schema, () => knownValues),
    boundaryValue,
    fc.constant('x'.repeat(70_000)),
  );

  return corruptSomeBodies(value.map((json) => Buffer.from(JSON.stringify(json)))).chain((bytes) =>
    fc.constantFrom(bytes.toString(), bytes),
  );
}

async function openSocket(route) {
  const params = { callRoomId: call.appointment.callRoomId };
  const socket = new WebSocket(server.url + buildRoutePath(route, { params }));

  await once(socket, 'open');
  return socket;
}

/** Resolves with `accepted` when `recipient` gets a message, or with the close code of `sender`. */
function sendMessage(sender: WebSocket, message, recipient = sender) {
  sender.send(message);

  return new Promise((resolve) => {
    recipient.onmessage = () => resolve('accepted');
    sender.onclose = ({ code }) => resolve(code);
  });
}

test.each([
  { route: routes.streamLiveEvents, getToken: () => call.user.token },
  { route: routes.streamCallSignals, getToken: () => roomToken },
])('$route.path accepts or refuses a generated first message', async ({ route, getToken }) => {
  const firstMessage = buildArbitraryMessage(authenticationMessageSchema, [getToken()]);

  const countByOutcome = await checkGeneratedInput(firstMessage, 40, async (message) => {
    const socket = await openSocket(route);
    const outcome = await sendMessage(socket, message);
    socket.close();

    expect(EXPECTED_OUTCOMES).toContain(outcome);
    return outcome;
  });

  expect(countByOutcome.accepted).toBeGreaterThan(0);
});

test('relays or refuses a generated call signal', async () => {
  const clinician = await openSocket(routes.streamCallSignals);
  const { roomToken: clinicianToken } = await call.requestCredentials('clinician');
  await sendMessage(clinician, JSON.stringify({ token: clinicianToken }));

  const signal = buildArbitraryMessage(callSignalSchema);
  const countByOutcome = await checkGeneratedInput(signal, 60, async (message) => {
    const patient = await openSocket(routes.streamCallSignals);
    patient.send(JSON.stringify({ token: roomToken }));
    await Promise.all([once(patient, 'message'), once(clinician, 'message')]);

    const outcome = await sendMessage(patient, message, clinician);
    patient.close();

    expect(EXPECTED_OUTCOMES).toContain(outcome);
    return outcome;
  });
  clinician.close();

  expect(countByOutcome.accepted).toBeGreaterThan(0);
});
