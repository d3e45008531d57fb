import type { Language } from '@portal/contract/fields';
import { routes } from '@portal/contract/route-table';
import type { FastifyError, FastifyRequest } from 'fastify';
import { reportError } from '../../http/error-handler.ts';
import { addFormParser, getBrowserLanguage, sendPage } from '../../http/message-page.ts';
import { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { renderContactPage, renderFailurePage } from './deletion-pages.ts';
import { submitCodeForm, submitContactForm } from './submit-deletion-forms.ts';

/** Also accepts a request whose query has failed validation. */
function getPageLanguage(request: FastifyRequest): Language {
  const query = routes.getDeletionPage.query.safeParse(request.query).data;
  return query?.language ?? getBrowserLanguage(request);
}

function addPageRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.getDeletionPage, ({ request, reply }) =>
    sendPage(
      reply,
      renderContactPage(dependencies.configuration, getPageLanguage(request), { phone: '' }),
    ),
  );

  router.addRoute(routes.requestDeletionCode, async ({ body, request, reply }) =>
    sendPage(reply, await submitContactForm(dependencies, getPageLanguage(request), body)),
  );

  router.addRoute(routes.confirmDeletionCode, async ({ body, request, reply }) =>
    sendPage(reply, await submitCodeForm(dependencies, getPageLanguage(request), body)),
  );
}

export function registerDeletionPageRoutes(router: Router, dependencies: ServerDependencies): void {
  router.server.register((scope, _options, onRegistered) => {
    addFormParser(scope);
    scope.setErrorHandler<FastifyError>((error, request, reply) => {
      const { status } = reportError(error, request);
      const page = renderFailurePage(dependencies.configuration, getPageLanguage(request));
      return sendPage(reply.code(status), page);
    });

    addPageRoutes(new Router(scope, dependencies), dependencies);
    onRegistered();
  });
}
