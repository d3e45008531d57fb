import type { WebSocket } from '@fastify/websocket';
import type { LiveMessage } from '@portal/contract/live-events';
import { routes } from '@portal/contract/route-table';
import { requireSession, requireSessionById, type Session } from '../access/sessions.ts';
import type { Router } from '../http/router.ts';
import { closeWithError, readTokenMessage, startHeartbeat } from '../http/web-sockets.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { LiveConnections } from './live-connections.ts';
import {
  LIVE_EVENT_CHANNEL,
  SESSION_END_CHANNEL,
  type LiveEventPayload,
} from './publish-live-event.ts';

export function registerLiveEventRoutes(router: Router, dependencies: ServerDependencies): void {
  const connections = new LiveConnections();

  dependencies.databaseListener.addSubscription({
    channel: LIVE_EVENT_CHANNEL,
    onNotification: (payload) => {
      const { userId, ...event } = JSON.parse(payload) as LiveEventPayload;
      connections.sendToUser(userId, { type: 'changed', ...event });
    },
    onReconnect: () => connections.closeAllSockets(),
  });

  dependencies.databaseListener.addSubscription({
    channel: SESSION_END_CHANNEL,
    onNotification: (payload) => connections.closeSession(JSON.parse(payload) as Session),
    onReconnect: () => connections.closeAllSockets(),
  });

  async function acceptSocket(socket: WebSocket): Promise<void> {
    const session = await requireSession(dependencies, await readTokenMessage(socket));
    if (socket.readyState !== socket.OPEN) return;
    connections.addSocket(session, socket);

    // A session that ended between the first check and addSocket had no socket to close.
    await requireSessionById(dependencies, session.id);
    socket.send(JSON.stringify({ type: 'ready' } satisfies LiveMessage));
  }

  router.addWebSocketRoute(routes.streamLiveEvents, (socket) => {
    startHeartbeat(socket);
    acceptSocket(socket).catch((error: unknown) => closeWithError(socket, error));
  });
}
