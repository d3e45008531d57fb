import {
  SERVICE_RESTART_CLOSE_CODE,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@portal/contract/live-events';
import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, onTestFinished, test, vi } from 'vitest';
import { terminateListenConnections } from '../support/listen-connections.ts';
import { openLiveEventSocket } from '../support/live-event-socket.ts';
import { startSecondServer } from '../support/second-server.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

function buildExpectedMessages({ id, profileId }) {
  return [{ type: 'ready' }, { type: 'changed', topic: 'appointments', profileId, recordId: id }];
}

test("sends a user's own events only", async () => {
  const user = await createSignedInUser(server);
  const { messages } = await openLiveEventSocket(server, user.token);

  await createAppointment(server, await createSignedInUser(server));
  const appointment = await createAppointment(server, user);

  await expect.poll(() => messages).toEqual(buildExpectedMessages(appointment));
});

test('delivers an event to a socket on another server', async () => {
  const user = await createSignedInUser(server);
  const otherServer = await startSecondServer(server);
  onTestFinished(() => otherServer.stop());
  const { messages } = await openLiveEventSocket(otherServer, user.token);

  const appointment = await createAppointment(server, user);

  await expect.poll(() => messages).toEqual(buildExpectedMessages(appointment));
});

test('closes a socket with an invalid token', async () => {
  const { closeCode } = await openLiveEventSocket(server, 'invalid');

  expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('logs an unexpected error while a socket is authorized', async () => {
  const user = await createSignedInUser(server);
  vi.spyOn(server.dependencies.sessionLoader, 'load').mockRejectedValueOnce(
    new TypeError('Defect'),
  );

  const socket = await openLiveEventSocket(server, user.token);
  await socket.closeCode;

  expect(server.logLines).toContainEqual(expect.stringContaining('WebSocket failed'));
});

test('closes the socket on sign-out', async () => {
  const user = await createSignedInUser(server);
  const { closeCode } = await openLiveEventSocket(server, user.token);

  await user.api.callRoute(routes.deleteSession, {});

  expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('delivers events to a reconnected client after the LISTEN connection was lost', async () => {
  const user = await createSignedInUser(server);
  const firstSocket = await openLiveEventSocket(server, user.token);

  await terminateListenConnections(server);
  await firstSocket.closeCode;
  const { messages } = await openLiveEventSocket(server, user.token);
  const appointment = await createAppointment(server, user);

  await expect.poll(() => messages).toEqual(buildExpectedMessages(appointment));
});

test('each of 50 sockets that connect at once becomes ready', async () => {
  const { token } = await createSignedInUser(server);

  const sockets = await Promise.all(
    Array.from({ length: 50 }, () => openLiveEventSocket(server, token)),
  );

  expect(sockets.flatMap(({ messages }) => messages)).toEqual(Array(50).fill({ type: 'ready' }));
});

test('a shutdown closes each socket with the restart code', async () => {
  const user = await createSignedInUser(server);
  const otherServer = await startSecondServer(server);
  const { closeCode } = await openLiveEventSocket(otherServer, user.token);

  await otherServer.stop();

  expect(await closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
});
