import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { callSignalSchema, type CallSignal } from '@portal/contract/video-calls';
import { randomUUID } from 'node:crypto';
import { assertCallIsOpen, requireParticipantRoom } from '../../access/call-access.ts';
import type { CallRoom } from '../../access/call-room-repository.ts';
import type { Participant } from '../../access/call-tokens.ts';
import { closeWithError } from '../../http/web-sockets.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { updateAppointment } from '../appointments/appointment-repository.ts';
import { insertAttendanceEvidence } from '../appointments/attendance/attendance-repository.ts';
import { publishRoomEvent, type RoomMember } from './room-events.ts';
import type { RoomSockets } from './room-sockets.ts';

const ACCESS_CHECK_INTERVAL_MS = 2 * SECOND_MS;

// One negotiation takes a few dozen signals.
const MAX_PENDING_SIGNAL_COUNT = 200;

function parseSignal(text: string): CallSignal {
  try {
    return callSignalSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('invalid_request', 'The message is not a call signal');
  }
}

/** Publishes one signal at a time, because a candidate must not overtake its offer. */
function forwardSignals(
  { database, logger }: ServerDependencies,
  socket: WebSocket,
  sender: RoomMember,
): void {
  let queue = Promise.resolve();
  let pendingCount = 0;

  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    if (pendingCount >= MAX_PENDING_SIGNAL_COUNT) {
      return closeWithError(
        logger,
        socket,
        new ApiError('rate_limited', `pendingCount=${pendingCount}`),
      );
    }

    pendingCount += 1;
    queue = queue
      .then(() =>
        publishRoomEvent(database, { type: 'signal', sender, signal: parseSignal(String(data)) }),
      )
      .catch((error: unknown) => closeWithError(logger, socket, error))
      .finally(() => (pendingCount -= 1));
  });
}

/** Closes `socket` once `checkAccess` rejects, as after sign-out, revocation or cancellation. */
function monitorAccess(
  { logger }: ServerDependencies,
  socket: WebSocket,
  checkAccess: () => Promise<unknown>,
): void {
  const timer = setInterval(() => {
    checkAccess().catch((error: unknown) => closeWithError(logger, socket, error));
  }, ACCESS_CHECK_INTERVAL_MS);

  socket.on('close', () => clearInterval(timer));
}

export async function acceptSignallingSocket(
  dependencies: ServerDependencies,
  roomSockets: RoomSockets,
  socket: WebSocket,
  { room, participant }: { room: CallRoom; participant: Participant },
): Promise<void> {
  const { database, clock } = dependencies;

  const callRoomId = room.id;
  assertCallIsOpen(room, clock.now());

  const { role } = participant;
  await insertAttendanceEvidence(database, [room.appointmentId], `${role}Joined`, clock.now());
  if (role === 'patient') {
    await updateAppointment(database, room.appointmentId, {
      callerProfileId: participant.profileId,
    });
  }
  if (socket.readyState !== socket.OPEN) return;

  const member = { callRoomId, role, socketId: randomUUID() };
  roomSockets.addSocket(member, socket);
  monitorAccess(dependencies, socket, () =>
    requireParticipantRoom(dependencies, participant, callRoomId),
  );
  forwardSignals(dependencies, socket, member);
  await publishRoomEvent(database, { type: 'joined', sender: member });
}
