import { ApiError } from '@portal/contract/errors';
import { Semaphore, withTimeout } from 'async-mutex';
import { isLockTimeoutError } from './database-errors.ts';
import { CONNECTION_TIMEOUT_MS } from './database.ts';

// Less than half of the pool, so that two features that read one locked table cannot exhaust it.
const MAX_CONCURRENT_READ_COUNT = 4;

/** Bounds the pool connections that the read requests of one feature hold. Other reads queue. */
export class ReadLimiter {
  readonly #semaphore = withTimeout(
    new Semaphore(
      MAX_CONCURRENT_READ_COUNT,
      new ApiError('service_unavailable', 'A database lock blocks this route; repeat the request'),
    ),
    CONNECTION_TIMEOUT_MS,
    new ApiError(
      'service_unavailable',
      `No database connection was free within ${CONNECTION_TIMEOUT_MS} ms; repeat the request`,
    ),
  );

  runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    return this.#semaphore.runExclusive(async () => {
      try {
        return await read();
      } catch (error) {
        // Each queued read would otherwise wait for the same lock, one timeout after another.
        if (isLockTimeoutError(error)) this.#semaphore.cancel();
        throw error;
      }
    });
  }
}
