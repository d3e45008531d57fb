// The entry point gives the clock to the main thread, and `now` cannot wait for a message.
import type { Clock } from '../../ports/clock.ts';

const UPDATE_INTERVAL_MS = 2;

/** For the main thread. Copies the time into `sharedTime` until `stopUpdates` is called. */
export function shareClock(clock: Clock): { sharedTime: BigInt64Array; stopUpdates: () => void } {
  const sharedTime = new BigInt64Array(new SharedArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT));
  const updateTime = (): bigint => Atomics.store(sharedTime, 0, BigInt(clock.now().getTime()));

  updateTime();
  const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
  return { sharedTime, stopUpdates: () => clearInterval(timer) };
}

/** For the import thread. */
export function createRemoteClock(sharedTime: BigInt64Array): Clock {
  return { now: () => new Date(Number(Atomics.load(sharedTime, 0))) };
}
