import type { WebSocket } from '@fastify/websocket';
import { ApiError, errorResponseSchema } from '@portal/contract/errors';
import type {
  RouteAccess,
  RouteDefinition,
  RouteOutput,
  ValidatedInput,
} from '@portal/contract/route';
import { CONSOLE_PATH } from '@portal/contract/staff-sessions';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { authorizeRequest, type AuthorizationByAccess } from '../access/authorize-request.ts';
import {
  runLoggedHandler,
  type LogAccess,
  type LoggedRequest,
} from '../access/log/run-logged-handler.ts';
import { ReadLimiter } from '../database/read-limiter.ts';
import type { ImportRequest } from '../imports/importer.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import type { BodyLimiter } from './body-limiter.ts';
import { closeWithError, readTokenMessage, startHeartbeat } from './web-sockets.ts';

const BEARER_TOKEN_ACCESS: RouteAccess[] = [
  'session',
  'profile',
  'profileLink',
  'callLink',
  'backOffice',
];

type RouteContext<Route extends RouteDefinition> = ValidatedInput<Route> &
  AuthorizationByAccess[Route['access']] & {
    /** For a route whose body or response is not JSON. */
    request: FastifyRequest;
    reply: FastifyReply;
    /** A route with a `recordKind` must call it when its path names no patient. */
    logAccess: LogAccess;
  };

function readBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

function getTag({ access, path }: RouteDefinition): string {
  if (access === 'backOffice') return 'Back office';
  return access === 'staffSession' || path.startsWith(CONSOLE_PATH) ? 'Console' : 'Patient app';
}

function requiresBearerToken({ access, isWebSocket }: RouteDefinition): boolean {
  return BEARER_TOKEN_ACCESS.includes(access) && !isWebSocket;
}

function buildSchema(route: RouteDefinition): FastifySchema {
  return {
    summary: route.summary,
    ...(route.roles && { description: `Staff roles: ${route.roles.join(', ')}.` }),
    tags: [getTag(route)],
    security: requiresBearerToken(route) ? [{ bearerToken: [] }] : [],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.response && { 200: route.response }), default: errorResponseSchema },
  };
}

/** Skips the body, because the handler of an import validates it. */
const compileImportValidator: typeof validatorCompiler = (definition) =>
  definition.httpPart === 'body' ? () => true : validatorCompiler(definition);

function readImportRequest(request: FastifyRequest, mediaTypes: string[]): ImportRequest {
  const { body, query, headers } = request;
  const contentType = headers['content-type'];
  if (!contentType || !Buffer.isBuffer(body))
    throw new ApiError(
      'invalid_import',
      `Expected a body with one of the content types ${mediaTypes.join(', ')}`,
    );

  const { actor } = request.getDecorator<AuthorizationByAccess['backOffice']>('authorization');
  return { actor, query: query as ImportRequest['query'], contentType, body };
}

/** Binds the routes of one feature to handlers, with their access check and validation. */
export class Router {
  readonly server: FastifyInstance;
  readonly #dependencies: ServerDependencies;
  readonly #readLimiter = new ReadLimiter();

  constructor(server: FastifyInstance, dependencies: ServerDependencies) {
    this.server = server;
    this.#dependencies = dependencies;
  }

  /** A route without `response` returns 204, unless its handler awaits `reply.send`. */
  addRoute<Route extends RouteDefinition>(
    route: Route,
    handler: (context: RouteContext<Route>) => Promise<RouteOutput<Route>>,
  ): void {
    this.server.route({
      ...this.#buildRouteOptions(route),
      handler: async (request, reply) => {
        const { params, query, body } = request;
        const authorization = request.getDecorator<object>('authorization');
        const context = { ...authorization, params, query, body, request, reply };

        const runHandler = (): Promise<RouteOutput<Route>> =>
          runLoggedHandler(this.#dependencies, route, context as LoggedRequest, (logAccess) =>
            handler({ ...context, logAccess } as unknown as RouteContext<Route>),
          );

        if (!route.response) {
          await runHandler();
          return reply.raw.headersSent ? reply : reply.code(204).send();
        }
        if (route.method === 'GET') return this.#readLimiter.runRead(runHandler);
        return runHandler();
      },
    });
  }

  /** `handler` parses the body itself. `bodyLimiter` refuses a request before its body is read. */
  addImportRoute(
    route: RouteDefinition,
    { mediaTypes, bodyLimiter }: { mediaTypes: string[]; bodyLimiter: BodyLimiter },
    handler: (request: ImportRequest, reply: FastifyReply) => Promise<unknown>,
  ): void {
    const options = this.#buildRouteOptions(route);

    this.server.route({
      ...options,
      config: { ...options.config, hasRawBody: true },
      schema: { ...options.schema, consumes: mediaTypes },
      validatorCompiler: compileImportValidator as RouteOptions['validatorCompiler'],
      preParsing: (request, reply, _payload, done) => {
        bodyLimiter.admitRequest(request, reply);
        done();
      },
      handler: (request, reply) => {
        // The connection is idle until the import ends. Node restores the timeout for the next request.
        request.socket.setTimeout(0);

        const importRequest = readImportRequest(request, mediaTypes);
        return bodyLimiter.holdBody(request, importRequest.body, () =>
          handler(importRequest, reply),
        );
      },
    });
  }

  /** An error of the access check or of `handleSocket` closes the socket. */
  addWebSocketRoute<Route extends RouteDefinition & { isWebSocket: true }>(
    route: Route,
    handleSocket: (
      socket: WebSocket,
      authorization: AuthorizationByAccess[Route['access']],
    ) => Promise<void>,
  ): void {
    const acceptSocket = async (socket: WebSocket, request: FastifyRequest): Promise<void> => {
      const token = await readTokenMessage(socket);
      const authorization = await authorizeRequest(this.#dependencies, route, request, token);
      await handleSocket(socket, authorization as AuthorizationByAccess[Route['access']]);
    };

    this.server.route({
      ...this.#buildRouteOptions(route),
      wsHandler: (socket, request) => {
        startHeartbeat(socket);
        acceptSocket(socket, request).catch((error: unknown) =>
          closeWithError(this.#dependencies.logger, socket, error),
        );
      },
      handler: (_request, reply) =>
        reply
          .code(426)
          .send({ code: 'invalid_request', message: `${route.path} requires a WebSocket upgrade` }),
    });
  }

  #buildRouteOptions(route: RouteDefinition): Omit<RouteOptions, 'handler'> {
    return {
      method: route.method,
      url: route.path,
      schema: buildSchema(route),
      bodyLimit: route.maxBodyBytes,
      config: route.access === 'backOffice' ? { rateLimit: false } : {},
      // onRequest runs before the body is read, so a refused request costs no parsing.
      onRequest: async (request) => {
        if (route.isWebSocket) return;

        const token = readBearerToken(request);
        const authorization = await authorizeRequest(this.#dependencies, route, request, token);
        request.setDecorator('authorization', authorization);
      },
    };
  }
}
