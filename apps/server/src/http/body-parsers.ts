import { isUtf8 } from 'node:buffer';
import { ApiError } from '@portal/contract/errors';
import type { FastifyInstance } from 'fastify';

export function addBodyParsers(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');

  // The default parser would replace each invalid byte with U+FFFD and store the damaged text.
  server.addContentTypeParser<Buffer>(
    ['application/json', 'application/fhir+json'],
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else done(new ApiError('invalid_request', 'The request body is not UTF-8 text'));
    },
  );

  server.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}
