import { ApiError } from '@portal/contract/errors';
import { HL7_MEDIA_TYPE } from '@portal/contract/hl7';
import { routes } from '@portal/contract/route-table';
import { BodyLimiter } from '../../http/body-limiter.ts';
import { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

const ACCEPTED_MEDIA_TYPES = [HL7_MEDIA_TYPE, 'application/hl7-v2+er7', 'application/hl7-v2'];

function addMessageRoute(router: Router, dependencies: ServerDependencies): void {
  // The limiter is separate from that of the other imports, which therefore cannot fill it.
  const options = { mediaTypes: ACCEPTED_MEDIA_TYPES, bodyLimiter: new BodyLimiter() };
  const importDependencies = { ...dependencies, database: dependencies.importDatabase };

  router.addImportRoute(routes.receiveHl7Messages, options, async (request, reply) => {
    // The parser loads on first use.
    const { receiveMessages } = await import('./receive-messages.ts');
    const responseBody = await receiveMessages(importDependencies, request);

    reply.type(`${HL7_MEDIA_TYPE}; charset=utf-8`);
    return responseBody;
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
