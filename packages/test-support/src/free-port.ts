import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, where an outgoing connection could take the port before its server listens.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT);
  const server = createServer().listen(port, '127.0.0.1');

  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }

  await once(server.close(), 'close');
  return port;
}
