import { setTimeout as sleep } from 'node:timers/promises';
import { getExpiryCutoffs } from '../../src/access/staff-sessions.ts';
import type { ServerDependencies } from '../../src/server-dependencies.ts';

export interface Simulator {
  stop: () => Promise<void>;
}

export async function isConsoleInUse({ database, clock }: ServerDependencies): Promise<boolean> {
  const session = await database
    .selectFrom('staffSessions')
    .select('staffId')
    .where('lastActiveAt', '>', getExpiryCutoffs(clock.now()).lastActiveAt)
    .executeTakeFirst();
  return session !== undefined;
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
