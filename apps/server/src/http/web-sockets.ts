import { once } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '@portal/contract/durations';
import { ApiError, isTransientError } from '@portal/contract/errors';
import {
  authenticationMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@portal/contract/live-events';
import type { Logger } from '../logger.ts';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** Call it in the tick that accepts `socket`; a message that arrives without a listener is lost. */
export async function readTokenMessage(socket: WebSocket): Promise<string> {
  try {
    const signal = AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS);
    const [data] = (await once(socket, 'message', { signal })) as [Buffer];
    return authenticationMessageSchema.parse(JSON.parse(String(data))).token;
  } catch {
    throw new ApiError(
      'unauthenticated',
      `Expected {"token": "..."} within ${AUTHENTICATION_TIMEOUT_MS} ms`,
    );
  }
}

/** The close code tells the client whether reconnecting with the same token can succeed. */
export function closeWithError(logger: Logger, socket: WebSocket, error: unknown): void {
  if (!(error instanceof ApiError)) logger.error({ err: error }, 'WebSocket failed');

  if (error instanceof ApiError && !isTransientError(error)) {
    socket.close(UNAUTHENTICATED_CLOSE_CODE, error.code);
  } else {
    socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
  }
}

/** Terminates `socket` when its peer misses a ping, as a phone that lost its signal does. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;

  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();

    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}
