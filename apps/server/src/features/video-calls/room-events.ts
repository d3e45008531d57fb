import type { CallRole, CallSignal } from '@portal/contract/video-calls';
import type { Database } from '../../database/database.ts';
import { notifyChannel } from '../../events/channel-repository.ts';
import type { DatabaseListener } from '../../events/database-listener.ts';

const ROOM_EVENT_CHANNEL = 'call_room_events';

// A NOTIFY payload must be under 8,000 bytes, which an SDP offer can exceed.
const MAX_CHUNK_LENGTH = 7500;

export interface RoomMember {
  callRoomId: string;
  role: CallRole;
  socketId: string;
}

export type RoomEvent = { sender: RoomMember } & (
  { type: 'joined' } | { type: 'signal'; signal: CallSignal }
);

interface Chunk {
  offset: number;
  isLast: boolean;
  text: string;
}

function splitIntoChunks(event: RoomEvent): Chunk[] {
  // Base64 has one byte per character, whatever the signal contains.
  const encodedEvent = Buffer.from(JSON.stringify(event)).toString('base64');

  const chunks: Chunk[] = [];
  for (let offset = 0; offset < encodedEvent.length; offset += MAX_CHUNK_LENGTH) {
    const end = offset + MAX_CHUNK_LENGTH;
    chunks.push({
      offset,
      isLast: end >= encodedEvent.length,
      text: encodedEvent.slice(offset, end),
    });
  }
  return chunks;
}

/** No table stores the event. */
export async function publishRoomEvent(database: Database, event: RoomEvent): Promise<void> {
  await notifyChannel(database, ROOM_EVENT_CHANNEL, splitIntoChunks(event));
}

/** Every server process receives every event, including its own, in the same order. */
export function subscribeToRoomEvents(
  databaseListener: DatabaseListener,
  listener: { onEvent: (event: RoomEvent) => void; onEventsLost: () => void },
): void {
  let encodedEvent = '';

  databaseListener.addSubscription({
    channel: ROOM_EVENT_CHANNEL,
    onNotification: (payload) => {
      const { offset, isLast, text } = JSON.parse(payload) as Chunk;
      encodedEvent = encodedEvent.slice(0, offset) + text;
      if (!isLast) return;

      listener.onEvent(JSON.parse(Buffer.from(encodedEvent, 'base64').toString()) as RoomEvent);
    },
    onReconnect: listener.onEventsLost,
  });
}
