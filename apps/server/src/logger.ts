import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export type { Logger };

/**
 * Omits `error.message` and driver fields such as `detail`: PostgreSQL and SMTP errors quote the
 * values that caused them, which can be an address, an identity number or a health value.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error as `logger.error({ err }, 'message')`; without a message, pino logs `err.message`. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  // @fastify/websocket logs the URL as `path` when it refuses an upgrade, and a URL can hold a token.
  return pino({ level, serializers: { err: serializeError }, redact: ['path'] }, destination);
}
