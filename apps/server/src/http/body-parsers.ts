import { IMPORT_MEDIA_TYPES } from '@portal/contract/import-route';
import type { FastifyInstance } from 'fastify';
import { parseJson } from './parse-json.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The handler receives a JSON body as a `Buffer`, and passes it to `parseJson` itself. */
    hasRawBody?: boolean;
  }
}

export function addBodyParsers(server: FastifyInstance): void {
  server.addContentTypeParser<Buffer>(
    ['application/json', 'application/fhir+json'],
    { parseAs: 'buffer' },
    (request, body, done) => {
      let value: unknown;
      try {
        value = request.routeOptions.config.hasRawBody ? body : parseJson(body);
      } catch (error) {
        return done(error as Error);
      }
      done(null, value);
    },
  );

  server.addContentTypeParser(
    [IMPORT_MEDIA_TYPES.csv, IMPORT_MEDIA_TYPES.xlsx],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
}
