// The server process of the phone's upgrade test. It sends its address to the parent process, and
// stops when the parent disconnects.
import { once } from 'node:events';
import { startUpgradedServer } from './upgraded-server.ts';

const server = await startUpgradedServer({
  extendServer: (fastify) => {
    // Jest blocks its event loop while it transforms modules, and would then reuse a closed socket.
    fastify.server.keepAliveTimeout = 0;
    fastify.server.timeout = 0;
  },
});

process.send(server.url);
await once(process, 'disconnect');

await server.stop();
