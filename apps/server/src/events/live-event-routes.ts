import { setTimeout } from 'node:timers/promises';
import type { LiveMessage } from '@portal/contract/live-events';
import { routes } from '@portal/contract/route-table';
import { Semaphore } from 'async-mutex';
import { requireSessionById, type Session } from '../access/sessions.ts';
import type { Router } from '../http/router.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { LiveConnections } from './live-connections.ts';
import {
  LIVE_EVENT_CHANNEL,
  SESSION_END_CHANNEL,
  type LiveEventPayload,
} from './publish-live-event.ts';

// An app refetches at `ready`. After a crash, these limits spread those requests to about 500 a
// second, or fewer when the event loop or the database is busy.
const MAX_CONCURRENT_READY_COUNT = 2;
const MIN_READY_DURATION_MS = 3;

export function registerLiveEventRoutes(router: Router, dependencies: ServerDependencies): void {
  const connections = new LiveConnections();
  const readySemaphore = new Semaphore(MAX_CONCURRENT_READY_COUNT);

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

  router.addWebSocketRoute(routes.streamLiveEvents, (socket, { session }) =>
    readySemaphore.runExclusive(async () => {
      if (socket.readyState !== socket.OPEN) return;
      connections.addSocket(session, socket);

      // A session that ended between the access check and addSocket had no socket to close.
      await Promise.all([
        requireSessionById(dependencies, session.id),
        setTimeout(MIN_READY_DURATION_MS),
      ]);
      socket.send(JSON.stringify({ type: 'ready' } satisfies LiveMessage));
    }),
  );
}
