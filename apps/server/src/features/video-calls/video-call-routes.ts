import { routes } from '@portal/contract/route-table';
import { callRoomParamsSchema } from '@portal/contract/video-calls';
import type { Router } from '../../http/router.ts';
import { closeWithError, startHeartbeat } from '../../http/web-sockets.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { acceptSignallingSocket } from './accept-signalling-socket.ts';
import { requireClinicianRoom, requirePatientRoom } from './call-access.ts';
import { getCallDetails } from './call-room-repository.ts';
import { createCallLink } from './create-call-link.ts';
import { issueRoomCredentials } from './issue-room-credentials.ts';
import { subscribeToRoomEvents } from './room-events.ts';
import { RoomSockets } from './room-sockets.ts';
import { serveCallPage } from './serve-call-page.ts';

export function registerVideoCallRoutes(router: Router, dependencies: ServerDependencies): void {
  const roomSockets = new RoomSockets();

  subscribeToRoomEvents(dependencies.databaseListener, {
    onEvent: (event) => roomSockets.deliverEvent(event),
    onEventsLost: () => roomSockets.closeAllSockets(),
  });
  serveCallPage(router.server);

  router.addRoute(routes.createPatientRoomToken, async ({ session, profile, params }) => {
    const room = await requirePatientRoom(dependencies, profile, params.callRoomId);
    return issueRoomCredentials(dependencies, room, { role: 'patient', sessionId: session.id });
  });

  router.addRoute(routes.createCallLink, ({ params }) =>
    createCallLink(dependencies, params.appointmentId),
  );

  router.addRoute(routes.getCallDetails, async ({ request, params }) => {
    const room = await requireClinicianRoom(dependencies, request, params.callRoomId);
    return getCallDetails(dependencies.database, room);
  });

  router.addRoute(routes.createClinicianRoomToken, async ({ request, params }) => {
    const room = await requireClinicianRoom(dependencies, request, params.callRoomId);
    return issueRoomCredentials(dependencies, room, { role: 'clinician' });
  });

  router.addWebSocketRoute(routes.streamCallSignals, (socket, request) => {
    const { callRoomId } = callRoomParamsSchema.parse(request.params);

    startHeartbeat(socket);
    acceptSignallingSocket(dependencies, roomSockets, socket, callRoomId).catch((error: unknown) =>
      closeWithError(socket, error),
    );
  });
}
