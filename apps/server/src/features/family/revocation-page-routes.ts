import { routes } from '@portal/contract/route-table';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { verifyRevocationLink } from './revocation-link.ts';
import {
  renderConfirmationPage,
  renderInvalidLinkPage,
  renderRevokedPage,
} from './revocation-pages.ts';
import { revokeConsent } from './revoke-consent.ts';

async function sendPage(reply: FastifyReply, html: string): Promise<void> {
  await reply.type('text/html; charset=utf-8').send(html);
}

function sendInvalidLinkPage(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const language = request.headers['accept-language']?.startsWith('tr') ? 'tr' : 'en';
  return sendPage(reply.code(404), renderInvalidLinkPage(language));
}

function addPageRoutes(router: Router, dependencies: ServerDependencies): void {
  // Mail scanners open links, so GET only asks.
  router.addRoute(routes.getRevocationPage, async ({ params, request, reply }) => {
    const parties = await verifyRevocationLink(dependencies, params);
    if (!parties) return sendInvalidLinkPage(request, reply);

    const isRevoked = parties.consentStatus === 'revoked';
    return sendPage(
      reply,
      isRevoked ? renderRevokedPage(parties) : renderConfirmationPage(parties),
    );
  });

  router.addRoute(routes.revokeConsentAsRelative, async ({ params, request, reply }) => {
    const parties = await verifyRevocationLink(dependencies, params);
    if (!parties) return sendInvalidLinkPage(request, reply);

    await revokeConsent(dependencies, parties.profileId, 'relative');
    return sendPage(reply, renderRevokedPage(parties));
  });
}

export function registerRevocationPageRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  // Only this scope accepts a form body. The form has no fields, so its body is discarded.
  router.server.register((scope, _options, onRegistered) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, _body, done) => done(null),
    );
    addPageRoutes(new Router(scope, dependencies), dependencies);
    onRegistered();
  });
}
