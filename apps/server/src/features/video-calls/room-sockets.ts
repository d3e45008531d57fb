import type { WebSocket } from '@fastify/websocket';
import { REPLACED_CLOSE_CODE, type CallRoomMessage } from '@portal/contract/video-calls';
import type { RoomEvent, RoomMember } from './room-events.ts';

interface RoomSocket extends RoomMember {
  socket: WebSocket;
  /**
   * True once the socket's own `joined` event has arrived. Earlier events are ignored, so of two
   * sockets that join at the same moment, exactly one sees the other join.
   */
  hasJoined: boolean;
}

function sendMessage({ socket }: RoomSocket, message: CallRoomMessage): void {
  socket.send(JSON.stringify(message));
}

function deliverToSocket(recipient: RoomSocket, event: RoomEvent): void {
  const { sender } = event;

  if (event.type === 'joined' && sender.socketId === recipient.socketId) {
    recipient.hasJoined = true;
    return sendMessage(recipient, { type: 'ready' });
  }
  if (!recipient.hasJoined) return;

  if (sender.role !== recipient.role) {
    sendMessage(recipient, event.type === 'joined' ? { type: 'peerJoined' } : event.signal);
  } else if (event.type === 'joined') {
    recipient.socket.close(REPLACED_CLOSE_CODE);
  }
}

/** The authenticated signalling sockets of this process. */
export class RoomSockets {
  readonly #socketsByRoomId = new Map<string, Set<RoomSocket>>();

  addSocket(member: RoomMember, socket: WebSocket): void {
    const roomSocket = { ...member, socket, hasJoined: false };
    const roomSockets = this.#socketsByRoomId.get(member.callRoomId) ?? new Set();
    this.#socketsByRoomId.set(member.callRoomId, roomSockets.add(roomSocket));

    socket.on('close', () => {
      roomSockets.delete(roomSocket);
      if (roomSockets.size === 0) this.#socketsByRoomId.delete(member.callRoomId);
    });
  }

  deliverEvent(event: RoomEvent): void {
    for (const recipient of this.#socketsByRoomId.get(event.sender.callRoomId) ?? []) {
      deliverToSocket(recipient, event);
    }
  }

  /** Each client reconnects and negotiates again, which replaces any signal that was lost. */
  closeAllSockets(): void {
    for (const roomSockets of this.#socketsByRoomId.values()) {
      for (const { socket } of roomSockets) socket.close();
    }
  }
}
