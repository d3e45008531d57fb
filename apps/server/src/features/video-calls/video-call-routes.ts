import { routes } from '@portal/contract/route-table';
import { getCallRoom } from '../../access/call-room-repository.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { acceptSignallingSocket } from './accept-signalling-socket.ts';
import { getCallDetails } from './call-details-repository.ts';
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
    const room = await getCallRoom(dependencies, params.callRoomId, profile.id);
    return issueRoomCredentials(dependencies, room, {
      role: 'patient',
      sessionId: session.id,
      profileId: profile.id,
    });
  });

  router.addRoute(routes.createCallLink, (request) =>
    createCallLink(dependencies, request, request.params.appointmentId),
  );

  router.addRoute(routes.getCallDetails, ({ room }) => getCallDetails(dependencies, room));

  router.addRoute(routes.createClinicianRoomToken, ({ room }) =>
    Promise.resolve(issueRoomCredentials(dependencies, room, { role: 'clinician' })),
  );

  router.addWebSocketRoute(routes.streamCallSignals, (socket, { room, participant }) =>
    acceptSignallingSocket(dependencies, roomSockets, socket, { room, participant }),
  );
}
