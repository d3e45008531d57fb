import { buildRoutePath } from '@portal/contract/api-client';
import type { Appointment } from '@portal/contract/appointments';
import { routes } from '@portal/contract/route-table';
import type { CallRoomMessage, RoomCredentials } from '@portal/contract/video-calls';
import { createTestClient, type TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

export function requestPatientCredentials(user: TestProfile, appointment: Appointment) {
  return user.api.callRoute(routes.createPatientRoomToken, {
    params: { profileId: user.profileId, callRoomId: appointment.callRoomId! },
  });
}

/** Requests the call link of `appointment`, and returns a client that uses the link's token. */
export async function createClinician(server: TestBackend, appointment: Appointment) {
  const link = await server.backOffice.callRoute(routes.createCallLink, {
    params: { appointmentId: appointment.id },
  });
  const linkToken = new URLSearchParams(link.url.split('#')[1]).get('token')!;
  const api = createTestClient(server.url, linkToken);
  const params = { callRoomId: appointment.callRoomId! };

  return {
    link,
    linkToken,
    api,
    params,
    listSharedItems: () => api.callRoute(routes.listSharedItems, { params }),
    requestCredentials: () => api.callRoute(routes.createClinicianRoomToken, { params }),
  };
}

/** Opens the signalling socket of `appointment`, and resolves on its first message or its close. */
export async function openCallSocket(
  server: Pick<TestBackend, 'url'>,
  appointment: Appointment,
  { roomToken }: Pick<RoomCredentials, 'roomToken'>,
) {
  const params = { callRoomId: appointment.callRoomId! };
  const socket = new WebSocket(server.url + buildRoutePath(routes.streamCallSignals, { params }));
  const sendMessage = (message: object) => socket.send(JSON.stringify(message));

  const messages: CallRoomMessage[] = [];
  socket.addEventListener('open', () => sendMessage({ token: roomToken }));
  socket.addEventListener('message', (event) => messages.push(JSON.parse(event.data)));

  const firstMessage = new Promise((resolve) => socket.addEventListener('message', resolve));
  const closeEvent = new Promise((resolve) =>
    socket.addEventListener('close', ({ code, reason }) => resolve({ code, reason })),
  );
  await Promise.race([firstMessage, closeEvent]);

  return { messages, closeEvent, sendMessage, close: () => socket.close() };
}
