import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export const CALL_PAGE_PATH = '/call/';

// The output of `npm run build:call-page`.
const CALL_PAGE_DIRECTORY = path.join(import.meta.dirname, '../../../../call-page/dist');

export function serveCallPage(server: FastifyInstance): void {
  server.register(fastifyStatic, {
    root: CALL_PAGE_DIRECTORY,
    prefix: CALL_PAGE_PATH,
    decorateReply: false,
  });
}
