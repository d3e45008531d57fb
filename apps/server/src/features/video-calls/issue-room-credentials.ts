import { HOUR_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { getCallWindow, type RoomCredentials } from '@portal/contract/video-calls';
import { assertCallIsOpen } from '../../access/call-access.ts';
import type { CallRoom } from '../../access/call-room-repository.ts';
import { signRoomToken, type Participant } from '../../access/call-tokens.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

// A call in progress continues after its window has closed, and still needs the relay.
const RELAY_OVERRUN_MS = HOUR_MS;

export function issueRoomCredentials(
  dependencies: ServerDependencies,
  room: CallRoom,
  participant: Participant,
): RoomCredentials {
  const { mediaRelay, clock } = dependencies;

  assertCallIsOpen(room, clock.now());
  if (!mediaRelay) throw new ApiError('call_unavailable', 'TURN_URL is not configured');

  const relayExpiresAt = new Date(getCallWindow(room).closesAt.getTime() + RELAY_OVERRUN_MS);
  return {
    roomToken: signRoomToken(dependencies, room.id, participant),
    iceConfiguration: mediaRelay.createIceConfiguration(
      `${room.id}-${participant.role}`,
      relayExpiresAt,
    ),
  };
}
