import { routes } from '@portal/contract/route-table';
import { deleteSession } from '../../access/sessions.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { requestSignInCode } from './request-sign-in-code.ts';
import { verifySignInCode } from './verify-sign-in-code.ts';

export function registerSignInRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.requestSignInCode, ({ body }) => requestSignInCode(dependencies, body));
  router.addRoute(routes.createSession, ({ body }) => verifySignInCode(dependencies, body));
  router.addRoute(routes.deleteSession, ({ session }) =>
    deleteSession(dependencies.database, session),
  );
}
