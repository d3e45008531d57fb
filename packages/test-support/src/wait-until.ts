// The phone tests replace the global `performance`.
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Promise<Value> | Value,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;

  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getValue.toString()}`);
}
