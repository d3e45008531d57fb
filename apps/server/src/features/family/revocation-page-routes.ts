import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { handleError } from '../../http/error-handler.ts';
import { addFormParser, getBrowserLanguage, sendPage } from '../../http/message-page.ts';
import { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import {
  renderConfirmationPage,
  renderInvalidLinkPage,
  renderRevokedPage,
} from './revocation-pages.ts';
import { revokeConsent } from './revoke-consent.ts';

async function handlePageError(
  { configuration }: ServerDependencies,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (!hasErrorCode(error, 'not_found')) return handleError(error, request, reply);

  const page = renderInvalidLinkPage(getBrowserLanguage(request), configuration.HELP_PHONE);
  await sendPage(reply.code(404), page);
}

function addPageRoutes(router: Router, dependencies: ServerDependencies): void {
  // Mail scanners open links, so GET only asks.
  router.addRoute(routes.getRevocationPage, ({ parties, reply }) => {
    const isRevoked = parties.consentStatus === 'revoked';
    return sendPage(
      reply,
      isRevoked ? renderRevokedPage(parties) : renderConfirmationPage(parties),
    );
  });

  router.addRoute(routes.revokeConsentAsRelative, async ({ actor, parties, reply }) => {
    await revokeConsent(dependencies, parties.profileId, { cause: 'relative', actor });
    return sendPage(reply, renderRevokedPage(parties));
  });
}

export function registerRevocationPageRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  router.server.register((scope, _options, onRegistered) => {
    addFormParser(scope);
    scope.setErrorHandler<FastifyError>((error, request, reply) =>
      handlePageError(dependencies, error, request, reply),
    );
    addPageRoutes(new Router(scope, dependencies), dependencies);
    onRegistered();
  });
}
