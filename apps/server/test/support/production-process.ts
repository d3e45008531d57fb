import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findFreePort } from '@portal/test-support/free-port';
import { waitUntil } from '@portal/test-support/wait-until';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';

export const PRODUCTION_ENTRY_POINT = path.join(import.meta.dirname, '../../src/main.ts');

const STARTUP_TIMEOUT_MS = 90_000;

export interface ProductionProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the production entry point and waits until it is ready. Its log goes to `onOutput`. */
export async function startProductionProcess(
  environment: NodeJS.ProcessEnv,
  onOutput?: (text: string) => void,
): Promise<ProductionProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, [PRODUCTION_ENTRY_POINT], {
    env: { ...LOCAL_ENVIRONMENT, PUBLIC_URL: url, PORT: port, ...environment },
    stdio: ['ignore', onOutput ? 'pipe' : 'ignore', 'inherit'],
  });
  if (onOutput) child.stdout?.setEncoding('utf8').on('data', onOutput);
  const closed = once(child, 'close');

  await waitUntil(async () => {
    if (child.exitCode !== null)
      throw new Error(`The server exited during startup with code=${child.exitCode}`);
    const response = await fetch(`${url}/health`).catch(() => undefined);
    return response?.ok;
  }, STARTUP_TIMEOUT_MS);

  return {
    url,
    child,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
