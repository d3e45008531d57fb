import { SERVICE_RESTART_CLOSE_CODE } from '@portal/contract/live-events';
import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Session } from '../access/sessions.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addBodyParsers } from './body-parsers.ts';
import { handleError } from './error-handler.ts';
import { compileResponseSerializer } from './response-serializer.ts';

const DEFAULT_MAX_BODY_BYTES = 1024 * 1024;
const MAX_WEBSOCKET_MESSAGE_BYTES = 64 * 1024;
const IDLE_CONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;

// Requests without a session are limited by IP address, which a whole waiting room can share.
const SESSIONS_PER_ADDRESS = 10;

const setSecurityHeaders = helmet({
  // TLS ends at the proxy. This directive would break pages served over HTTP on a local network.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

function findSession(request: FastifyRequest): Session | undefined {
  return request.getDecorator<{ session?: Session } | null>('authorization')?.session;
}

/** Creates a Fastify instance with the plugins and handlers that all routes share. */
export async function createHttpServer({
  configuration,
  logger,
}: Pick<ServerDependencies, 'configuration' | 'logger'>): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const server = Fastify({
    loggerInstance,
    // The default request log has the URL, whose query string can hold personal data.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: configuration.TRUST_PROXY,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    frameworkErrors: handleError,
  });

  server.decorateRequest('authorization', null);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileResponseSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches this path with method=${request.method}`);
  });
  addBodyParsers(server);

  server.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
  server.addHook('preClose', (done) => {
    // A connection that is busy at shutdown would otherwise stay open for the keep-alive timeout.
    server.server.keepAliveTimeout = 1;
    for (const socket of server.websocketServer.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
    done();
  });

  await server.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => findSession(request)?.id ?? request.ip,
    max: (request) =>
      configuration.RATE_LIMIT_PER_MINUTE * (findSession(request) ? 1 : SESSIONS_PER_ADDRESS),
  });
  // Only staff's requests have cookies, so the access check parses them.
  await server.register(cookie, { hook: false });
  await server.register(multipart);
  await server.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hospital Patient Services API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await server.register(swaggerUi, { routePrefix: '/docs' });

  return server;
}
