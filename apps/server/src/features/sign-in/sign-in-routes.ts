import { routes } from '@portal/contract/route-table';
import { deleteSession, listSignedInPhones } from '../../access/sessions.ts';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { createChallenge } from './create-challenge.ts';
import { signInMailJob } from './sign-in-jobs.ts';
import { signOutPhone } from './sign-out-phone.ts';
import { verifySignInCode } from './verify-sign-in-code.ts';

export function registerSignInRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.requestSignInCode, ({ body }) =>
    createChallenge(dependencies, { purpose: 'signIn', mailJob: signInMailJob }, body),
  );
  router.addRoute(routes.createSession, ({ body }) => verifySignInCode(dependencies, body));
  router.addRoute(routes.deleteSession, ({ session }) => deleteSession(database, session));

  router.addRoute(routes.listSessions, async ({ session }) =>
    createSinglePage(await listSignedInPhones(database, session, clock.now())),
  );
  router.addRoute(routes.deleteSessionById, ({ session, params }) =>
    signOutPhone(database, session.userId, params.sessionId),
  );
}
