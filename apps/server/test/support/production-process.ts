import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '@portal/test-support/free-port';
import { waitUntil } from '@portal/test-support/wait-until';
import rootPackage from '../../../../package.json' with { type: 'json' };
import { REPOSITORY_DIRECTORY } from '../../dev/database-server.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';

/** The arguments that `npm start` passes to Node in `REPOSITORY_DIRECTORY`. */
export const START_ARGUMENTS = rootPackage.scripts.start.split(' ').slice(1);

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

  const child = spawn(process.execPath, START_ARGUMENTS, {
    cwd: REPOSITORY_DIRECTORY,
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
