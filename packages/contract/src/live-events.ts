import { z } from 'zod';
import { SECOND_MS } from './durations.ts';
import { defineRoute } from './route.ts';

/** WebSocket close code for a missing, invalid or ended session. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** WebSocket close code when a server closes all of its sockets at once. */
export const SERVICE_RESTART_CLOSE_CODE = 1012;

/** The first message that a client sends. A token in the URL would reach proxy logs. */
export const authenticationMessageSchema = z.object({ token: z.string() });

export type LiveEventTopic =
  | 'account'
  | 'appointments'
  | 'clinicalItems'
  | 'conversations'
  | 'documents'
  | 'doses'
  | 'homeCare'
  | 'indicators'
  | 'labResults'
  | 'notifications'
  | 'profiles'
  | 'visits'
  | 'waitlist';

/** Tells the app what to refetch. It carries identifiers only. */
export interface LiveEvent {
  topic: LiveEventTopic;
  profileId?: string;
  recordId?: string;
}

/** `ready` follows authentication. Earlier events are lost, so the app refetches everything on it. */
export type LiveMessage = { type: 'ready' } | ({ type: 'changed' } & LiveEvent);

export const liveEventRoutes = {
  streamLiveEvents: defineRoute({
    method: 'GET',
    path: '/v1/live-events',
    summary: 'WebSocket of change events; the first client message must be {"token": "..."}',
    access: 'session',
    isWebSocket: true,
  }),
};

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const MIN_RESTART_DELAY_MS = 4 * SECOND_MS;
const RESTART_DELAY_RANGE_MS = 20 * SECOND_MS;

/** The delay is random, because simultaneous reconnections would fill the server's accept queue. */
export function getReconnectDelayMs(failureCount: number, closeCode: number | undefined): number {
  if (closeCode === SERVICE_RESTART_CLOSE_CODE)
    return MIN_RESTART_DELAY_MS + RESTART_DELAY_RANGE_MS * Math.random();

  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random());
}
