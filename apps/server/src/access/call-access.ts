import { ApiError } from '@portal/contract/errors';
import { getCallWindow, getCallWindowState } from '@portal/contract/video-calls';
import type { ServerDependencies } from '../server-dependencies.ts';
import { getCallRoom, type CallRoom } from './call-room-repository.ts';
import { verifyLinkToken, type Participant } from './call-tokens.ts';
import { requireSessionById } from './sessions.ts';
import { requireStaffMember } from './staff-sessions.ts';

export function assertCallIsOpen(room: CallRoom, now: Date): void {
  const windowState = getCallWindowState(room, now);
  if (room.status === 'booked' && windowState === 'open') return;

  throw new ApiError(
    'call_not_open',
    `callRoomId=${room.id} has status=${room.status} and windowState=${windowState}`,
  );
}

/** Checks the access of `profileId`, or else the clinician's, and that the appointment is not cancelled. */
export async function requireActiveRoom(
  dependencies: ServerDependencies,
  callRoomId: string,
  profileId?: string,
): Promise<CallRoom> {
  const room = await getCallRoom(dependencies, callRoomId, profileId);
  if (room.status === 'cancelled') {
    throw new ApiError('call_not_open', `callRoomId=${callRoomId} has status=cancelled`);
  }
  return room;
}

/** Also checks that the call window has not closed. */
export async function requireCurrentRoom(
  dependencies: ServerDependencies,
  callRoomId: string,
): Promise<CallRoom> {
  const room = await requireActiveRoom(dependencies, callRoomId);
  if (getCallWindowState(room, dependencies.clock.now()) === 'closed') {
    throw new ApiError('call_not_open', `callRoomId=${callRoomId} has windowState=closed`);
  }
  return room;
}

/** A link from the console ends with its staff session, because it stays in the browser's history. */
export async function requireLinkRoom(
  dependencies: ServerDependencies,
  callRoomId: string,
  linkToken: string,
): Promise<CallRoom> {
  const { staffTokenHash } = verifyLinkToken(dependencies, callRoomId, linkToken);
  // After a move to an earlier slot, the window closes before the token expires.
  const room = await requireCurrentRoom(dependencies, callRoomId);

  if (staffTokenHash) {
    // A clinician in a call is idle in the console, so no timeout applies once the window has opened.
    const { opensAt } = getCallWindow(room);
    const now = dependencies.clock.now();
    await requireStaffMember(dependencies.database, staffTokenHash, now < opensAt ? now : opensAt);
  }
  return room;
}

/** Does not check the call window, so a consultation that overruns it continues. */
export async function requireParticipantRoom(
  dependencies: ServerDependencies,
  participant: Participant,
  callRoomId: string,
): Promise<CallRoom> {
  if (participant.role === 'clinician') return requireActiveRoom(dependencies, callRoomId);

  await requireSessionById(dependencies, participant.sessionId);
  return requireActiveRoom(dependencies, callRoomId, participant.profileId);
}
