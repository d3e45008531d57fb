import type { WebSocket } from '@fastify/websocket';
import {
  SERVICE_RESTART_CLOSE_CODE,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveMessage,
} from '@portal/contract/live-events';
import type { Session } from '../access/sessions.ts';

/** The authenticated live event sockets of this process. */
export class LiveConnections {
  readonly #sessionIdBySocketByUserId = new Map<string, Map<WebSocket, string>>();

  addSocket(session: Session, socket: WebSocket): void {
    const userSockets = this.#getUserSockets(session.userId).set(socket, session.id);
    this.#sessionIdBySocketByUserId.set(session.userId, userSockets);

    socket.on('close', () => {
      userSockets.delete(socket);
      if (userSockets.size === 0) this.#sessionIdBySocketByUserId.delete(session.userId);
    });
  }

  sendToUser(userId: string, message: LiveMessage): void {
    for (const socket of this.#getUserSockets(userId).keys()) socket.send(JSON.stringify(message));
  }

  closeSession(session: Session): void {
    for (const [socket, sessionId] of this.#getUserSockets(session.userId)) {
      if (sessionId === session.id) socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }

  /** Each client reconnects, which checks its session again and makes it refetch. */
  closeAllSockets(): void {
    for (const userSockets of this.#sessionIdBySocketByUserId.values()) {
      for (const socket of userSockets.keys()) socket.close(SERVICE_RESTART_CLOSE_CODE);
    }
  }

  #getUserSockets(userId: string): Map<WebSocket, string> {
    return this.#sessionIdBySocketByUserId.get(userId) ?? new Map<WebSocket, string>();
  }
}
