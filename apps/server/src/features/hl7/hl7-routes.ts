import { MIMEType } from 'node:util';
import { ApiError } from '@portal/contract/errors';
import { HL7_MEDIA_TYPE } from '@portal/contract/hl7';
import { routes } from '@portal/contract/route-table';
import { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

const ACCEPTED_MEDIA_TYPES = [HL7_MEDIA_TYPE, 'application/hl7-v2+er7', 'application/hl7-v2'];
const MAX_BYTES_IN_PROGRESS = 64 * 1024 * 1024;
const RETRY_AFTER_SECONDS = 5;

function addMessageRoute(router: Router, dependencies: ServerDependencies): void {
  let bytesInProgress = 0;

  router.addRoute(routes.receiveHl7Messages, async ({ actor, query, request, reply }) => {
    const { body, headers } = request;
    if (!Buffer.isBuffer(body) || !headers['content-type'])
      throw new ApiError('invalid_import', `Expected a body with Content-Type=${HL7_MEDIA_TYPE}`);

    if (bytesInProgress + body.length > MAX_BYTES_IN_PROGRESS) {
      reply.header('retry-after', RETRY_AFTER_SECONDS);
      throw new ApiError(
        'service_unavailable',
        `The HL7 requests in progress would exceed ${MAX_BYTES_IN_PROGRESS} bytes; repeat the request`,
      );
    }

    bytesInProgress += body.length;
    try {
      // The parser loads on first use.
      const { receiveMessages } = await import('./receive-messages.ts');
      const charset = new MIMEType(headers['content-type']).params.get('charset') ?? '';
      const responseBody = await receiveMessages(dependencies, { actor, query, body, charset });

      await reply.type(`${HL7_MEDIA_TYPE}; charset=utf-8`).send(responseBody);
    } finally {
      bytesInProgress -= body.length;
    }
  });
}

export function registerHl7Routes(router: Router, dependencies: ServerDependencies): void {
  // This scope accepts HL7 and nothing else.
  router.server.register((scope, _options, onRegistered) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      ACCEPTED_MEDIA_TYPES,
      { parseAs: 'buffer' },
      (_request, body, done) => done(null, body),
    );
    scope.addContentTypeParser('*', (_request, _payload, done) =>
      done(new ApiError('unsupported_media_type', `Expected Content-Type=${HL7_MEDIA_TYPE}`)),
    );

    addMessageRoute(new Router(scope, dependencies), dependencies);
    onRegistered();
  });
}
