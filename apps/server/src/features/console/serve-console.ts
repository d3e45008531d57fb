import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { CONSOLE_PATH } from '@portal/contract/staff-sessions';
import type { FastifyInstance } from 'fastify';

// The output of `npm run build:console`.
const CONSOLE_DIRECTORY = path.join(import.meta.dirname, '../../../../console/dist');

export function serveConsole(server: FastifyInstance): void {
  server.register(fastifyStatic, {
    root: CONSOLE_DIRECTORY,
    // A prefix without the final slash gets a route that redirects to CONSOLE_PATH.
    prefix: CONSOLE_PATH.slice(0, -1),
    redirect: true,
    decorateReply: false,
  });
}
