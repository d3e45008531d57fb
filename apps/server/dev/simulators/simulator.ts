import { setTimeout as sleep } from 'node:timers/promises';

export interface Simulator {
  stop: () => Promise<void>;
}

/** Calls `runStep` now, and again `intervalMs` after each call ends. */
export function startSimulator(intervalMs: number, runStep: () => Promise<void>): Simulator {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await runStep().catch((error: unknown) =>
        console.warn(`Simulator step failed: ${String(error)}`),
      );
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }
  const loop = runLoop();

  return {
    stop: () => {
      abortController.abort();
      return loop;
    },
  };
}
